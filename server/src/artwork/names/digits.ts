import type { Point } from "../figure";
import { pointsOf } from "../shapes";

/**
 * Varsity digits, 100 wide and 200 tall, with strokes broad enough to hold a whole name.
 * A second contour is a hole.
 */
const DIGITS = [
  ["18 0 82 0 100 18 100 182 82 200 18 200 0 182 0 18", "40 42 40 158 60 158 60 42"],
  ["34 0 74 0 74 158 96 158 96 200 0 200 0 158 26 158 26 62 0 62 0 30"],
  [
    "18 0 82 0 100 18 100 88 88 106 42 142 42 158 100 158 100 200 0 200 0 124 12 106 59 70 59 42 40 42 40 64 0 64 0 18",
  ],
  [
    "18 0 82 0 100 18 100 82 86 99 100 116 100 182 82 200 18 200 0 182 0 140 40 140 40 160 59 160 59 118 28 118 28 80 59 80 59 40 40 40 40 60 0 60 0 18",
  ],
  ["0 0 40 0 40 98 59 98 59 0 100 0 100 200 59 200 59 144 0 144"],
  [
    "0 0 96 0 96 42 41 42 41 72 82 72 100 90 100 182 82 200 18 200 0 182 0 138 40 138 40 159 59 159 59 114 0 114",
  ],
  [
    "18 0 82 0 100 18 100 56 60 56 60 40 40 40 40 78 82 78 100 96 100 182 82 200 18 200 0 182 0 18",
    "40 118 40 160 60 160 60 118",
  ],
  ["0 0 100 0 100 46 68 200 18 200 53 44 0 44"],
  [
    "18 0 82 0 100 18 100 82 87 99 100 116 100 182 82 200 18 200 0 182 0 116 13 99 0 82 0 18",
    "40 38 40 80 60 80 60 38",
    "40 118 40 162 60 162 60 118",
  ],
  [
    "82 200 18 200 0 182 0 144 40 144 40 160 60 160 60 122 18 122 0 104 0 18 18 0 82 0 100 18 100 182",
    "60 82 60 40 40 40 40 82",
  ],
].map((contours) => contours.map((contour) => pointsOf(contour.split(" ").map(Number))));

const BETWEEN = 13;

/** The last two digits of a year, this wide, and with every corner on the edge of a row. y counts rows. */
export function digitContours(year: number, width: number, rows: number): Point[][] {
  let right = -BETWEEN;
  const contours = [Math.floor(year / 10) % 10, year % 10].flatMap((digit) => {
    const left = right + BETWEEN;
    right = left + Math.max(...DIGITS[digit]!.flat().map(({ x }) => x));
    return DIGITS[digit]!.map((points) => points.map(({ x, y }) => ({ x: left + x, y })));
  });
  return contours.map((points) =>
    points.map(({ x, y }) => ({ x: (x * width) / right, y: Math.round((y * rows) / 200) })),
  );
}

/** The stretches of a row that lie inside the contours over its whole height. */
export function stretchesOf(contours: Point[][], row: number): { x: number; width: number }[] {
  const crossings = contours
    .flatMap((points) =>
      points.flatMap((from, index) => {
        const to = points[(index + 1) % points.length]!;
        if (Math.min(from.y, to.y) > row || Math.max(from.y, to.y) <= row) return [];
        const xAt = (y: number) => from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
        return { least: Math.min(xAt(row), xAt(row + 1)), most: Math.max(xAt(row), xAt(row + 1)) };
      }),
    )
    .sort((a, b) => a.least - b.least);
  return crossings.flatMap(({ most }, index) =>
    index % 2 ? [] : { x: most, width: crossings[index + 1]!.least - most },
  );
}
