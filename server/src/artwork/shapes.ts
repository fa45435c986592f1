import { Figure, type Point } from "./figure";

/** From x and y in turn. */
export const pointsOf = (numbers: readonly number[]): Point[] =>
  numbers.flatMap((x, index) => (index % 2 ? [] : { x, y: numbers[index + 1]! }));

/** Points along a curve, whose parameter runs from 0 to 1. */
export const curve = (at: (share: number) => Point, steps = 48): Point[] =>
  Array.from({ length: steps + 1 }, (_, step) => at(step / steps));

/** Clockwise from the top, in whole turns. */
export const polar = (radius: number, turns: number): Point => ({
  x: radius * Math.sin(turns * 2 * Math.PI),
  y: -radius * Math.cos(turns * 2 * Math.PI),
});

export const rectangle = (left: number, top: number, right: number, bottom: number): Figure =>
  Figure.filled([pointsOf([left, top, right, top, right, bottom, left, bottom])]);

export const bar = (width: number, height: number): Figure =>
  rectangle(-width / 2, -height / 2, width / 2, height / 2);

export const disc = (radius: number): Figure =>
  Figure.filled([curve((share) => polar(radius, share), 240)]);

export const circle = (radius: number, thickness: number): Figure =>
  disc(radius).minus(disc(radius - thickness));

export const star = (radius: number): Figure =>
  Figure.filled([
    curve((share) => polar(Math.round(share * 10) % 2 ? radius * 0.4 : radius, share), 10),
  ]);

export const sparkle = (radius: number): Figure =>
  Figure.filled([
    curve((share) => {
      const { x, y } = polar(1, share);
      return { x: radius * 0.8 * x ** 3, y: radius * y ** 3 };
    }),
  ]);

/** One below the other, each centred. Empty figures take no room. */
export function stack(gap: number, ...figures: Figure[]): Figure {
  let y = 0;
  const rows = figures
    .filter(({ isEmpty }) => !isEmpty)
    .map((figure) => {
      const { left, right, top, height } = figure.bounds;
      const row = figure.moved(-(left + right) / 2, y - top);
      y += height + gap;
      return row;
    });
  return Figure.of(...rows);
}

/** The figure with the same ornament on either side. */
export function flanked(figure: Figure, ornament: Figure, gap: number): Figure {
  const distance = (figure.bounds.width + ornament.bounds.width) / 2 + gap;
  return Figure.of(figure.centred(), ornament.centred().moved(distance, 0).paired());
}

/** The figure in the middle of a rule that is this wide in all. */
export function ruled(figure: Figure, width: number, thickness: number): Figure {
  const gap = figure.bounds.height * 0.6;
  return flanked(figure, bar((width - figure.bounds.width) / 2 - gap, thickness), gap);
}

/** Puts `lower` as close under `upper` as their edges allow, such as into the hollow of an arch. */
export function tucked(upper: Figure, lower: Figure, gap: number): Figure {
  if (upper.isEmpty || lower.isEmpty) return Figure.of(upper, lower);
  const columnsOf = (figure: Figure, pick: (a: number, b: number) => number) => {
    const edge = new Map<number, number>();
    for (const { x, y } of figure.bent((point) => point).contours.flat()) {
      const column = Math.round(x / gap);
      edge.set(column, pick(edge.get(column) ?? y, y));
    }
    return edge;
  };
  const underside = columnsOf(upper, Math.max);
  let down = upper.bounds.top - lower.bounds.top;
  for (const [column, top] of columnsOf(lower, Math.min)) {
    for (const near of [column - 1, column, column + 1]) {
      down = Math.max(down, (underside.get(near) ?? -Infinity) + gap - top);
    }
  }
  return Figure.of(upper, lower.moved(0, down));
}

/** Bends the line y = 0 round the origin: over the top, or for a negative radius under the bottom. */
export const arched = (figure: Figure, radius: number): Figure =>
  figure.bent(({ x, y }) => polar(radius - y, x / radius / (2 * Math.PI)));
