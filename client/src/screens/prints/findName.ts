import { placeOnGarment } from "@yearbook/common/rules/prints/positions";
import type { NameBox } from "@yearbook/common/schemas/artwork";
import type { Garment } from "@yearbook/common/schemas/clothing";
import type { Drawing } from "@yearbook/common/schemas/prints";
import { focusOn } from "../../components/clothing/focus";
import type { DrawnPrint } from "../../hooks/prints/useDrawings";

/** So many rows of names are in sight around the one that was looked for. */
const ROWS_AROUND = 16;

export const boxesOf = (name: string | null, { artwork, names }: Partial<Drawing>): NameBox[] =>
  artwork?.names.filter(([index]) => names?.[index] === name) ?? [];

export function focusOnName(garment: Garment, print: DrawnPrint, box: NameBox) {
  const matrix = print.artwork && placeOnGarment(garment, print, print.artwork.width);
  if (!matrix) return undefined;
  const [a, b, c, d, e, f] = matrix;
  const [, left, top, width, height] = box;
  const [x, y] = [left + width / 2, top + height / 2];
  const span = Math.hypot(a, b) * Math.max(width * 1.5, height * ROWS_AROUND);
  return focusOn(a * x + c * y + e, b * x + d * y + f, span);
}
