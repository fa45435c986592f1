import type { Glyph, PathCommand } from "fontkit";
import { LRUCache } from "lru-cache";
import type { Typeface } from "./fonts";
import { featuresFor, runsOf } from "./runs";

/** A glyph's contours in ems, with y growing downwards from the baseline. */
export interface Outline {
  commands: PathCommand[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface SetGlyph {
  outline: Outline;
  x: number;
  y: number;
  /** How many places to its left may be spaced out. Joined scripts have them only between words. */
  gapsBefore: number;
}

/** One line of text as shapes, in ems. */
export interface SetLine {
  glyphs: SetGlyph[];
  advance: number;
  gaps: number;
}

const JOINED =
  /[\p{Script=Arabic}\p{Script=Devanagari}\p{Script=Bengali}\p{Script=Tamil}\p{Script=Khmer}\p{Script=Thai}]/u;
// A ligature would stay tight among spaced letters.
const NO_LIGATURES = { liga: false };

const outlines = new WeakMap<Glyph, Outline>();

function outlineOf(glyph: Glyph, unitsPerEm: number): Outline {
  let outline = outlines.get(glyph);
  if (!outline) {
    const { commands, bbox } = glyph.path.scale(1 / unitsPerEm, -1 / unitsPerEm);
    outline = { commands, left: bbox.minX, right: bbox.maxX, top: bbox.minY, bottom: bbox.maxY };
    outlines.set(glyph, outline);
  }
  return outline;
}

function shape(text: string, face: Typeface): SetLine {
  const line: SetLine = { glyphs: [], advance: 0, gaps: 0 };
  for (const run of runsOf(text, face)) {
    const { unitsPerEm } = run.font;
    const joined = JOINED.test(run.text);
    const features = { ...(!joined && NO_LIGATURES), ...featuresFor(run) };
    const { glyphs, positions } = run.font.layout(run.text, features);
    glyphs.forEach((glyph, index) => {
      const { xAdvance, xOffset, yOffset } = positions[index]!;
      if (line.advance > 0 && xAdvance > 0 && (index === 0 || !joined)) line.gaps++;
      const outline = outlineOf(glyph, unitsPerEm);
      if (outline.commands.length > 0) {
        const x = line.advance + xOffset / unitsPerEm;
        line.glyphs.push({ outline, x, y: -yOffset / unitsPerEm, gapsBefore: line.gaps });
      }
      line.advance += xAdvance / unitsPerEm;
    });
  }
  return line;
}

const lines = new LRUCache<string, SetLine>({ max: 3000 });

/** Shapes a line in any script. The result is shared, and must not be changed. */
export function setLine(text: string, face: Typeface): SetLine {
  const key = `${face.files[0]} ${text}`;
  let line = lines.get(key);
  if (!line) lines.set(key, (line = shape(text, face)));
  return line;
}
