import type { Artwork } from "@yearbook/common/schemas/artwork";
import { pathsOf } from "@yearbook/common/rules/prints/artwork";

type Point = { x: number; y: number };

/** What an artwork draws, read back from its path data: for each thing, its contours' corners. */
export function drawnContours(artwork: Artwork): Point[][][] {
  return pathsOf(artwork).map((path) => {
    const contours: Point[][] = [];
    let pen = { x: 0, y: 0 };
    for (const [, letter, rest] of path.matchAll(/([Mmlqcz])([-\d ]*)/g)) {
      const numbers = (rest.match(/-?\d+/g) ?? []).map(Number);
      if (letter === "z") pen = contours.at(-1)![0];
      if (letter === "m") contours.push([]);
      while (numbers.length > 0) {
        const [x, y] = numbers.splice(0, { q: 4, c: 6 }[letter] ?? 2).slice(-2);
        pen = { x: pen.x + x, y: pen.y + y };
        if (letter !== "M") contours.at(-1)!.push(pen);
      }
    }
    return contours;
  });
}

export function boundsOf(points: Point[]) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}
