import bidiFactory from "bidi-js";
import type { Font } from "fontkit";
import { fontFor, hasAll, mainFont, type Typeface } from "./fonts";

/** A stretch of a line that one font draws in one direction. */
export interface Run {
  text: string;
  font: Font;
}

const PLAIN = /^[ -~\u00a0-\u00ac\u00ae-\u024f\u2010-\u2027€−]*$/;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter();

export const lettersOf = (text: string): Intl.Segments => segmenter.segment(text);

const codePointsOf = (text: string) => Array.from(text, (character) => character.codePointAt(0)!);

/** A letter with its accents. One that no font has is spelt out, so that it cannot go unnoticed. */
function runsOfLetter(letter: string, face: Typeface): Run[] {
  const codePoints = codePointsOf(letter.replace(INVISIBLE, ""));
  if (codePoints.length === 0) return [];
  const font = fontFor(codePoints, face);
  if (font) return [{ text: letter, font }];
  if (codePoints.length > 1) {
    return codePoints.flatMap((part) => runsOfLetter(String.fromCodePoint(part), face));
  }
  return [{ text: `[U+${codePoints[0]!.toString(16).toUpperCase()}]`, font: mainFont(face) }];
}

/** Splits one line by font and direction. The runs are in the order drawn, from left to right. */
export function runsOf(line: string, face: Typeface): Run[] {
  const main = mainFont(face);
  if (PLAIN.test(line) && hasAll(main, codePointsOf(line))) return [{ text: line, font: main }];
  const embedding = bidi.getEmbeddingLevels(line, "ltr");
  const position: number[] = [];
  bidi.getReorderedIndices(line, embedding).forEach((index, at) => (position[index] = at));

  const runs: (Run & { at: number; level: number; joins: boolean })[] = [];
  for (const { segment, index } of lettersOf(line)) {
    const level = embedding.levels[index]!;
    const backwards = level % 2 === 1;
    const letter = (backwards && bidi.getMirroredCharacter(segment)) || segment;
    // The font reverses a run by its script, so anything that goes against its script stands alone.
    const joins = backwards === RIGHT_TO_LEFT.test(letter);
    for (const { text, font } of runsOfLetter(letter, face)) {
      const last = runs.at(-1);
      if (joins && last?.joins && last.font === font && last.level === level) last.text += text;
      else runs.push({ text, font, level, joins, at: position[index]! });
    }
  }
  return runs.sort((a, b) => a.at - b.at);
}

/** The font features to turn off for a run, if any. */
export function featuresFor({ text }: Run): Record<string, boolean> | undefined {
  // fontkit would give vowel signs inside a word the form that belongs at its start.
  if (/\p{Script=Bengali}/u.test(text)) return { init: false };
  // Noto would draw "ị" as "i" and a dot, and a PDF knows only one meaning for the shape "i".
  if (/[\u0100-\u024f\u1e00-\u1eff]/.test(text)) return { ccmp: false };
}
