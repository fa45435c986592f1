import type { Garment } from "../../schemas/clothing";
import type { Side } from "./garmentShapes";

export const POSITIONS = ["front", "back", "chest", "leftSleeve", "rightSleeve"] as const;
export type Position = (typeof POSITIONS)[number];

const SLEEVE = { widthMm: 80, mostWidthMm: 100, mostHeightMm: 100 };

/** The usual width, and what an ordinary press can print there. */
export const USUAL_SIZES: Record<Position, typeof SLEEVE> = {
  front: { widthMm: 250, mostWidthMm: 300, mostHeightMm: 350 },
  back: { widthMm: 280, mostWidthMm: 300, mostHeightMm: 350 },
  chest: { widthMm: 90, mostWidthMm: 120, mostHeightMm: 120 },
  leftSleeve: SLEEVE,
  rightSleeve: SLEEVE,
};

export const sideOf = (position: Position): Side => (position === "back" ? "back" : "front");

/** The middle of a print's top edge on the board, and its turn clockwise in degrees. */
type Anchor = [x: number, y: number, turn?: number];

interface Layout extends Partial<Record<Position, Anchor>> {
  /** Board units for a millimetre, for a garment in size M. */
  scale: number;
}

// Left and right are the wearer's.
const LONG = {
  scale: 0.168,
  leftSleeve: [155.5, 84, -11],
  rightSleeve: [44.5, 84, 11],
} satisfies Layout;
const SHORT = {
  scale: 0.174,
  leftSleeve: [159, 60, -30],
  rightSleeve: [41, 60, 30],
} satisfies Layout;
const HOODED: Layout = { ...LONG, front: [100, 85], back: [100, 74], chest: [125, 76] };

const LAYOUTS: Record<Garment, Layout> = {
  hoodie: HOODED,
  zipHoodie: HOODED,
  sweatshirt: { ...LONG, front: [100, 73], back: [100, 60], chest: [122, 71] },
  tShirt: { ...SHORT, front: [100, 61], back: [100, 49], chest: [122, 60] },
  polo: { ...SHORT, front: [100, 85], back: [100, 49], chest: [124, 61] },
  bag: { scale: 0.27, front: [100, 90], back: [100, 90], chest: [130, 92] },
  other: { scale: 0.26, front: [100, 70], back: [100, 55], chest: [128, 84] },
};

/** The places that a garment has. */
export const positionsOf = (garment: Garment): Position[] =>
  POSITIONS.filter((position) => LAYOUTS[garment][position]);

/** As SVG's `matrix()` and PDF's `cm` take it. */
export type Matrix = [number, number, number, number, number, number];

/**
 * Puts a print on the garment's board at scale. `width` is the print's in its own units, such as an
 * artwork's or a picture's pixels. Gives nothing for a place that the garment lacks.
 */
export function placeOnGarment(
  garment: Garment,
  { position, widthMm }: { position: Position; widthMm: number },
  width: number,
): Matrix | undefined {
  const anchor = LAYOUTS[garment][position];
  if (!anchor) return;
  const [x, y, turn = 0] = anchor;
  const scale = (LAYOUTS[garment].scale * widthMm) / width;
  const cos = scale * Math.cos((turn * Math.PI) / 180);
  const sin = scale * Math.sin((turn * Math.PI) / 180);
  return [cos, sin, -sin, cos, x - (cos * width) / 2, y - (sin * width) / 2];
}
