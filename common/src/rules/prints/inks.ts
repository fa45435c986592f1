import { paletteSwatch } from "../clothing/options";
import { PALETTE } from "../clothing/palette";
import { inkOn, isDark, luminanceOf, UNDYED } from "./clothPaints";

const SAME_AS_CLOTH = ["Navy", "Burgundy", "Bottle green", "Sky blue", "Pink", "Red", "Yellow"];

/** Inks that most shops stock. Any other can be typed. */
export const INKS = [
  { swatch: "#ffffff", en: "White", de: "Weiß" },
  { swatch: "#111114", en: "Black", de: "Schwarz" },
  { swatch: "#f3ead3", en: "Cream", de: "Creme" },
  { swatch: "#d4af37", en: "Gold", de: "Gold" },
  { swatch: "#c4c8cf", en: "Silver", de: "Silber" },
  ...PALETTE.filter(({ en }) => SAME_AS_CLOTH.includes(en)),
] as const;

export interface Inks {
  ink: string;
  inkOnLight: string | null;
}

/** Nothing for a name such as "Pantone 1235 C". */
function inkSwatch(ink: string): string | undefined {
  const typed = ink.toLowerCase();
  if (/^#[0-9a-f]{6}$/.test(typed)) return typed;
  const stocked = INKS.find(({ en, de }) => [en, de].some((name) => name.toLowerCase() === typed));
  return stocked?.swatch ?? paletteSwatch(ink);
}

/** The ink on cloth of this shade, and the colour to draw it in. Cloth of no known shade counts as dark. */
export function inkFor({ ink, inkOnLight }: Inks, cloth: string | null) {
  const name = inkOnLight && cloth && !isDark(cloth) ? inkOnLight : ink;
  return { name, swatch: inkSwatch(name) ?? inkOn(cloth ?? UNDYED) };
}

/** As WCAG counts it: from 1 to 21. */
export function contrastOf(a: string, b: string): number {
  const ratio = (luminanceOf(a) + 0.05) / (luminanceOf(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
