import type { Garment } from "@yearbook/common/schemas/clothing";

/** Where a motto goes: the centre and size of a box. */
export interface PrintArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

const CHEST = { x: 100, y: 88, width: 70, height: 44 };
const LEFT_CHEST = { x: 123, y: 98, width: 34, height: 24 };

export const MOTTO_AREAS: Record<Garment, PrintArea> = {
  hoodie: { ...CHEST, y: 105, height: 36 },
  zipHoodie: LEFT_CHEST,
  sweatshirt: { ...CHEST, y: 98 },
  tShirt: CHEST,
  polo: { ...LEFT_CHEST, x: 125, y: 74, width: 30 },
  bag: { x: 100, y: 128, width: 82, height: 56 },
  other: { x: 100, y: 116, width: 86, height: 56 },
};

const MAX_LINES = 6;
const MAX_FONT_SIZE = 16;
export const LINE_HEIGHT = 1.15;

/** In ems of a heavy sans-serif, erring on the wide side: SVG text cannot be measured beforehand. */
function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) {
    if (/[ .,:;!'’iIjlft]/.test(letter)) width += 0.38;
    else if (/[mwMW]|[^\0-\u052f\u2010-\u201f]/u.test(letter)) width += 1.05;
    else width += /\p{Lu}/u.test(letter) ? 0.76 : 0.66;
  }
  return width;
}

function wrap(words: string[], maxWidth: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOf(joined) <= maxWidth) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}

/** Breaks a motto into the lines that let it be printed largest. */
export function fitMotto(motto: string, { width, height }: PrintArea) {
  const words = motto.split(/\s+/).filter(Boolean);
  const fullWidth = widthOf(words.join(" "));
  let best = { lines: [] as string[], fontSize: 0 };
  for (let parts = 1; parts <= MAX_LINES; parts += 0.5) {
    const lines = wrap(words, fullWidth / parts);
    const fontSize = Math.min(
      MAX_FONT_SIZE,
      width / Math.max(1, ...lines.map(widthOf)),
      height / (lines.length * LINE_HEIGHT),
    );
    if (fontSize > best.fontSize) best = { lines, fontSize };
  }
  return best;
}
