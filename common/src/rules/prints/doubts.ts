import { PRINT_LIMITS } from "../../limits/prints";
import type { Artwork } from "../../schemas/artwork";
import type { Garment, ItemOption } from "../../schemas/clothing";
import type { Finding, Print } from "../../schemas/prints";
import { UNITS_PER_MM } from "./artwork";
import { contrastOf, inkFor } from "./inks";
import { positionsOf, USUAL_SIZES, type Position } from "./positions";

const MM_PER_INCH = 25.4;
const LEAST_CONTRAST = 1.6;
/** Between a hoodie's neck and its pocket. */
const HOODIE_FRONT_MM = 250;

type Doubted = Pick<Print, "position" | "source" | "widthMm" | "ink" | "inkOnLight" | "picture">;

export interface Printed {
  garment: Garment;
  colours: readonly ItemOption[];
  /** Where the item has prints. */
  positions: readonly Position[];
}

export const dpiOf = (picture: { width: number }, widthMm: number): number =>
  Math.floor((picture.width * MM_PER_INCH) / widthMm);

/** 0 where there is nothing to measure. */
export function heightMmOf({ picture, widthMm }: Doubted, artwork?: Artwork | null): number {
  if (picture) return Math.round((widthMm * picture.height) / picture.width);
  return Math.round((artwork?.height ?? 0) / UNITS_PER_MM);
}

/** What an ordinary press can print there. */
function usualRoom(garment: Garment, position: Position) {
  const { mostWidthMm, mostHeightMm } = USUAL_SIZES[position];
  const hasPocket = position === "front" && garment === "hoodie";
  return { widthMm: mostWidthMm, heightMm: hasPocket ? HOODIE_FRONT_MM : mostHeightMm };
}

/** What may go wrong with a print, saved or not. With its artwork, that is looked at too. */
export function doubtsAbout(print: Doubted, item: Printed, artwork?: Artwork | null): Finding[] {
  const { position, widthMm, picture } = print;
  const doubts: Finding[] = [];
  const doubt = (applies: unknown, code: Finding["code"], details = {}) =>
    applies && doubts.push({ code, details });
  const namesOf = (matches: (swatch: string | null) => unknown) =>
    item.colours.flatMap(({ name, swatch }) => (matches(swatch) ? name : [])).join(", ");

  if (picture) {
    const dpi = dpiOf(picture, widthMm);
    const sharpUpTo = Math.floor((picture.width * MM_PER_INCH) / PRINT_LIMITS.leastDpi);
    doubt(dpi < PRINT_LIMITS.leastDpi, "picture_coarse", { dpi, widthMm: sharpUpTo });
  }
  const faint = namesOf(
    (cloth) => cloth && contrastOf(cloth, inkFor(print, cloth).swatch) < LEAST_CONTRAST,
  );
  doubt(faint, "ink_faint", { colours: faint });
  const unknown = namesOf((cloth) => !cloth);
  doubt(unknown && print.inkOnLight, "shade_unknown", { colours: unknown });
  const leastPt = PRINT_LIMITS.leastTypePt;
  doubt(artwork && artwork.smallestPt < leastPt, "type_small", { leastPt });
  const room = usualRoom(item.garment, position);
  doubt(
    widthMm > room.widthMm || heightMmOf(print, artwork) > room.heightMm,
    "print_oversize",
    room,
  );
  doubt(position === "front" && item.garment === "zipHoodie", "print_crosses_zip");
  doubt(position === "chest" && item.positions.includes("front"), "prints_collide");
  doubt(!positionsOf(item.garment).includes(position), "position_missing");
  return doubts;
}
