import { BOARD } from "@yearbook/common/rules/prints/garmentShapes";

/** A square of the garment's board: its upper left corner and its side. */
export interface Focus {
  x: number;
  y: number;
  span: number;
}

export const WHOLE: Focus = { x: 0, y: 0, span: BOARD };
/** About six centimetres of a hoodie, where a name at 8 pt is easy to read. */
export const CLOSEST = 10;

const within = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Puts a point of the board at these shares of the width and height, as far as the board reaches. */
export function focusOn(x: number, y: number, wanted: number, across = 0.5, down = 0.5): Focus {
  const span = within(wanted, CLOSEST, BOARD);
  const corner = (at: number, share: number) => within(at - span * share, 0, BOARD - span);
  return { x: corner(x, across), y: corner(y, down), span };
}
