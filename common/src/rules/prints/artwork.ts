import type { Artwork } from "../../schemas/artwork";

export const UNITS_PER_MM = 100;

/** Everything that is drawn, each as what `draw` makes of a shape's number and its place. */
export function mapPlaces<Drawn>(
  { places }: Pick<Artwork, "places">,
  draw: (shape: number, x: number, y: number) => Drawn,
): Drawn[] {
  return Array.from({ length: places.length / 3 }, (_, index) =>
    draw(places[index * 3]!, places[index * 3 + 1]!, places[index * 3 + 2]!),
  );
}

/** SVG path data for each thing drawn. Joined, they are one path for the whole print. */
export const pathsOf = (artwork: Pick<Artwork, "shapes" | "places">): string[] =>
  mapPlaces(artwork, (shape, x, y) => `M${x} ${y}${artwork.shapes[shape]}`);
