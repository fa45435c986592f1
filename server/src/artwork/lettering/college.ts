import { FACES, withOpenZero } from "../faces";
import { Figure } from "../figure";
import { arched, flanked, ruled, stack, star, tucked } from "../shapes";
import { larger, type Style } from "./style";
import { caption, letter, paragraph, WIDTH } from "./type";

function finish(letters: Figure, hairline: number): Figure {
  const em = letters.typeSize;
  const bold = letters.grown(em * 0.028, "sharp");
  if (em * 0.027 < hairline) return letters.grown(em * 0.04, "sharp");
  const line = Math.max(em * 0.02, hairline);
  // Inside a letter there is no room for a line.
  return Figure.of(bold, letters.withoutHoles().ring(em * 0.028 + line, line, "sharp"));
}

/** Outlined varsity letters in an arch over the year. */
export const college: Style = {
  pen: { face: FACES.varsity, capitals: true, spacing: 0.085, accent: larger },
  finish,
  compose({ title, secondLine, year }, pen, hairline) {
    const flat = finish(paragraph(title, pen, 9, 0.27).fitted(WIDTH * 1.05, WIDTH * 0.5), hairline);
    const arch = arched(flat, WIDTH * 0.62 + flat.bounds.height).fitted(WIDTH, WIDTH * 0.55);
    const number = finish(letter(withOpenZero(year), pen).fitted(WIDTH * 0.35), hairline);
    const crest = tucked(arch, flanked(number, star(WIDTH * 0.036), WIDTH * 0.03), WIDTH * 0.035);
    const rule = ruled(star(WIDTH * 0.016), WIDTH * 0.7, Math.max(WIDTH * 0.005, hairline));
    return stack(WIDTH * 0.035, crest, ...(secondLine ? [caption(secondLine), rule] : []));
  },
};
