import { sumOf } from "@yearbook/common/rules/arrays";
import { setLine, type SetLine } from "../../typesetting/glyphs";
import { FACES } from "../faces";
import type { Sheet } from "../sheet";

/** From one row to the next, in ems. */
export const ROW_HEIGHT = 1.17;
/** The least room between two names, with a dot in its middle, in ems. */
export const GAP = 0.62;

const BASELINE = 0.92;
/** Keeps the names of neighbouring rows apart. */
const CLEARANCE = 0.01;
const MOST_SPACING = 0.16;
const MOST_EXTRA_GAP = 1.2;

/** A name, measured in ems of its row. */
export interface Tag {
  /** Its place in the list. */
  index: number;
  line: SetLine;
  /** Below 1 for a name that is taller than a row, as with stacked accents. */
  scale: number;
  left: number;
  width: number;
  /** Below the top of its row. */
  baseline: number;
}

/** A stretch of a row that names fill from end to end. */
export interface Slot {
  x: number;
  y: number;
  width: number;
  tags: Tag[];
}

export function tagOf(name: string, index: number): Tag {
  const line = setLine(name, FACES.narrow);
  let [left, right, top, bottom] = [0, line.advance, 0, 0];
  for (const { outline, x, y } of line.glyphs) {
    left = Math.min(left, x + outline.left);
    right = Math.max(right, x + outline.right);
    top = Math.min(top, y + outline.top);
    bottom = Math.max(bottom, y + outline.bottom);
  }
  // In steps, so that such names share their glyphs too.
  const scale = Math.min(1, Math.floor(((ROW_HEIGHT - 2 * CLEARANCE) / (bottom - top)) * 25) / 25);
  const lowest = ROW_HEIGHT - CLEARANCE - bottom * scale;
  const baseline = Math.min(lowest, Math.max(BASELINE, CLEARANCE - top * scale));
  return { index, line, scale, left: left * scale, width: (right - left) * scale, baseline };
}

/** The least that these names need side by side, in ems. */
export const widthOf = (tags: readonly Tag[]): number =>
  sumOf(tags, ({ width }) => width + GAP) - GAP;

/** Spreads a slot's names over it: by spacing letters and names, and centred where that is not enough. */
export function drawSlot(sheet: Sheet, { x, y, width, tags }: Slot, size: number): void {
  const between = tags.length - 1;
  const letterGaps = sumOf(tags, ({ line }) => line.gaps);
  let spare = width / size - widthOf(tags);
  const spacing = Math.min(MOST_SPACING, spare / (letterGaps + between * 5 || 1));
  spare -= spacing * letterGaps;
  const extra = between && Math.min(MOST_EXTRA_GAP, spare / between);
  let left = x + ((spare - extra * between) / 2) * size;

  const dot = setLine("•", FACES.narrow).glyphs[0]!.outline;
  tags.forEach((tag, at) => {
    if (at > 0) {
      const middle = left - ((GAP + extra) / 2) * size;
      sheet.addGlyph(dot, size, middle - ((dot.left + dot.right) / 2) * size, y + BASELINE * size);
    }
    const own = size * tag.scale;
    for (const glyph of tag.line.glyphs) {
      const across = left + (glyph.gapsBefore * spacing - tag.left) * size + glyph.x * own;
      sheet.addGlyph(glyph.outline, own, across, y + tag.baseline * size + glyph.y * own);
    }
    const right = left + (tag.width + tag.line.gaps * spacing) * size;
    const [boxLeft, boxTop] = [Math.round(left), Math.round(y)];
    const boxBottom = Math.round(y + ROW_HEIGHT * size);
    sheet.names.push([tag.index, boxLeft, boxTop, Math.round(right) - boxLeft, boxBottom - boxTop]);
    left = right + (GAP + extra) * size;
  });
}
