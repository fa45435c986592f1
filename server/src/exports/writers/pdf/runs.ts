import bidiFactory from "bidi-js";
import type { Font } from "fontkit";
import { fontFor, mainFont, type Weight } from "./fonts";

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
function runsOfLetter(letter: string, weight: Weight): Run[] {
  const codePoints = codePointsOf(letter.replace(INVISIBLE, ""));
  if (codePoints.length === 0) return [];
  const font = fontFor(codePoints, weight);
  if (font) return [{ text: letter, font }];
  if (codePoints.length > 1) {
    return codePoints.flatMap((part) => runsOfLetter(String.fromCodePoint(part), weight));
  }
  return [{ text: `[U+${codePoints[0]!.toString(16).toUpperCase()}]`, font: mainFont(weight) }];
}

/** Splits one line by font and direction. The runs are in the order drawn, from left to right. */
export function runsOf(line: string, weight: Weight): Run[] {
  if (PLAIN.test(line)) return [{ text: line, font: mainFont(weight) }];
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
    for (const { text, font } of runsOfLetter(letter, weight)) {
      const last = runs.at(-1);
      if (joins && last?.joins && last.font === font && last.level === level) last.text += text;
      else runs.push({ text, font, level, joins, at: position[index]! });
    }
  }
  return runs.sort((a, b) => a.at - b.at);
}
