import { FACES } from "../faces";
import type { Figure } from "../figure";
import { rectangle, ruled, stack } from "../shapes";
import type { Style } from "./style";
import { breakEvenly, caption, EM, letter, SMALL_CAPITALS, WIDTH } from "./type";

/** Cut out of a box that is as tall as the letters were. */
export function boxed(letters: Figure): Figure {
  const { left, width, top, bottom, height } = letters.bounds;
  const inner = letters.fitted(width, height * 0.8);
  const boxWidth = inner.bounds.width + height * 0.22;
  const box = rectangle(left, top, left + boxWidth, bottom);
  return box.minus(inner.moved(left + boxWidth / 2, top + height / 2));
}

/** A poster: every line fills the width. */
export const block: Style = {
  pen: { face: FACES.poster, capitals: true, spacing: 0.015, accent: boxed },
  compose({ title, secondLine, year }, pen) {
    const lines = breakEvenly(title, pen, 4.6).map((line) =>
      letter(line, pen).fitted(WIDTH, WIDTH * 0.42),
    );
    const poster = stack(WIDTH * 0.022, ...lines).fitted(WIDTH, WIDTH * 0.72);
    const number = letter(year, { ...pen, spacing: 0.25 }).scaled((WIDTH * 0.085) / EM);
    const below = caption(secondLine, { ...SMALL_CAPITALS, spacing: 0.05 }, 0.066);
    return stack(WIDTH * 0.036, poster, below, ruled(number, WIDTH, WIDTH * 0.018));
  },
};
