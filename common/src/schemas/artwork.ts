import { z } from "zod";

export const LETTERING_STYLES = [
  "college",
  "block",
  "script",
  "retro",
  "marker",
  "badge",
  "classic",
  "arcade",
] as const;
export const letteringStyleSchema = z.enum(LETTERING_STYLES);
export type LetteringStyle = z.infer<typeof letteringStyleSchema>;

export const NAMES_LAYOUTS = ["year", "block"] as const;
export const namesLayoutSchema = z.enum(NAMES_LAYOUTS);
export type NamesLayout = z.infer<typeof namesLayoutSchema>;

/** The name's place in the list, then x, y, width and height. */
const nameBoxSchema = z.tuple([z.int(), z.int(), z.int(), z.int(), z.int()]);
export type NameBox = z.infer<typeof nameBoxSchema>;

/** A print in one colour, as outlines. Lengths are in hundredths of a millimetre. */
export const artworkSchema = z.object({
  width: z.int(),
  height: z.int(),
  /** SVG path data that starts at the pen's place. */
  shapes: z.array(z.string()),
  /** Three numbers for each thing drawn: its place in `shapes`, x and y. */
  places: z.array(z.int()),
  /** One for each time that a name appears. */
  names: z.array(nameBoxSchema),
  smallestPt: z.number(),
});
export type Artwork = z.infer<typeof artworkSchema>;
