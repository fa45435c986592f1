import { splitAtAbi } from "@yearbook/common/rules/prints/mottoParts";
import type { Typeface } from "../../typesetting/fonts";
import { setLine, type Outline } from "../../typesetting/glyphs";
import { wrapLines } from "../../typesetting/wrap";
import { FACES } from "../faces";
import { Figure, type Point } from "../figure";
import { curve, pointsOf, stack } from "../shapes";

/** The width that a design is drawn at. */
export const WIDTH = 30_000;
/** The size that type is drawn at, before it is fitted. */
export const EM = 4000;

/** How a design letters its text. */
export interface Pen {
  face: Typeface;
  capitals?: boolean;
  /** Added between letters, in ems. */
  spacing?: number;
  /** Makes "ABI" stand out. It stands on y = 0, and is `EM` in size. */
  accent?: (letters: Figure) => Figure;
}

function onBezier(points: Point[], share: number): Point {
  if (points.length === 1) return points[0]!;
  const between = points.slice(1).map((to, index) => ({
    x: points[index]!.x * (1 - share) + to.x * share,
    y: points[index]!.y * (1 - share) + to.y * share,
  }));
  return onBezier(between, share);
}

function contoursOf({ commands }: Outline, at: Point): Point[][] {
  const contours: Point[][] = [];
  for (const { command, args } of commands) {
    const points = pointsOf(args).map(({ x, y }) => ({ x: (at.x + x) * EM, y: (at.y + y) * EM }));
    if (command === "moveTo") contours.push([]);
    const contour = contours.at(-1)!;
    if (points.length < 2) contour.push(...points);
    else {
      const [from, to] = [contour.at(-1)!, points.at(-1)!];
      const steps = Math.ceil(Math.sqrt(Math.hypot(to.x - from.x, to.y - from.y)) / 3.5) || 1;
      contour.push(...curve((share) => onBezier([from, ...points], share), steps).slice(1));
    }
  }
  return contours;
}

const shaped = (text: string, { face, capitals }: Pen) =>
  setLine(capitals ? text.toUpperCase() : text, face);

function emsOf(text: string, pen: Pen): number {
  const { advance, gaps } = shaped(text, pen);
  return advance + gaps * (pen.spacing ?? 0);
}

/** One line, which stands on y = 0. */
export function letter(text: string, pen: Pen): Figure {
  const { spacing = 0, accent } = pen;
  let x = 0;
  const parts = (accent ? splitAtAbi(text) : [{ text, marked: false }]).map((part) => {
    const contours = shaped(part.text, pen).glyphs.flatMap(({ outline, x, y, gapsBefore }) =>
      contoursOf(outline, { x: x + gapsBefore * spacing, y }),
    );
    const plain = Figure.filled(contours, contours.length > 0 ? EM : Infinity);
    const figure = part.marked && accent ? accent(plain) : plain;
    const placed = figure.moved(x + plain.bounds.left - figure.bounds.left, 0);
    x += (emsOf(part.text, pen) + spacing) * EM + figure.bounds.width - plain.bounds.width;
    return placed;
  });
  return Figure.of(...parts);
}

/** Lines of similar length. A text of up to `ems` stays whole, and longer ones grow both ways. */
export function breakEvenly(text: string, pen: Pen, ems: number): string[] {
  const total = emsOf(text, pen);
  const count = total <= ems ? 1 : Math.max(2, Math.round((total / ems) ** 0.7 + 0.25));
  const longestWord = Math.max(...text.split(" ").map((word) => emsOf(word, pen)));
  // Only a word that is far too long is broken, as in scripts without spaces.
  for (let limit = Math.max(total / count, Math.min(longestWord, ems * 3)); ; limit *= 1.05) {
    const lines = wrapLines(text, (line) => emsOf(line, pen) <= limit);
    if (lines.length <= count) return lines;
  }
}

/** Centred lines of one size, with `gap` ems of air between them. */
export function paragraph(text: string, pen: Pen, ems: number, gap: number): Figure {
  return stack(gap * EM, ...breakEvenly(text, pen, ems).map((line) => letter(line, pen)));
}

export const SMALL_CAPITALS: Pen = { face: FACES.narrow, capitals: true, spacing: 0.09 };

/** A second line: in type of this share of the design's width, or smaller if it has to be. */
export function caption(text: string, pen = SMALL_CAPITALS, share = 0.058): Figure {
  const ems = 0.9 / share;
  const lines = breakEvenly(text, pen, ems * 1.15).map((line, index) => {
    const figure = letter(line, pen);
    return figure.moved(-(figure.bounds.left + figure.bounds.right) / 2, index * EM * 1.25);
  });
  const all = Figure.of(...lines);
  return all.fitted(Math.min(all.bounds.width / EM, ems) * share * WIDTH);
}
