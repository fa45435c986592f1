import { FACES, withOpenZero } from "../faces";
import { Figure } from "../figure";
import { curve, polar, ruled, sparkle, stack } from "../shapes";
import { larger, type Style } from "./style";
import { caption, EM, letter, paragraph, WIDTH } from "./type";

// The face's hairlines would be too fine to print.
const finish = (letters: Figure, hairline: number) =>
  letters.grown(Math.min(hairline * 0.4, letters.typeSize * 0.016));

function wreath(radius: number): Figure {
  const length = radius * 0.36;
  const side = (sign: number) =>
    curve(
      (share) => ({ x: sign * length * 0.19 * Math.sin(share * Math.PI), y: -length * share }),
      12,
    );
  const leaf = Figure.filled([[...side(1), ...side(-1).reverse()]]);
  const leafAt = (turns: number, lean: number) => {
    const { x, y } = polar(radius, turns);
    return leaf.turned(turns * 360 - 90 + lean).moved(x, y);
  };
  const pairs = Array.from({ length: 7 }, (_, index) => 0.45 - index * 0.047).flatMap((turns) => [
    leafAt(turns, 30),
    leafAt(turns, -44),
  ]);
  const stem = Figure.stroked(
    [curve((share) => polar(radius, 0.53 - share * 0.4))],
    radius * 0.028,
  );
  return Figure.of(stem, leafAt(0.135, -8), ...pairs).paired();
}

/** A club's crest: a serif under a laurel wreath. */
export const classic: Style = {
  pen: { face: FACES.serif, capitals: true, spacing: 0.06, accent: larger },
  finish,
  compose({ title, secondLine, year }, pen, hairline) {
    const number = letter(withOpenZero(year), { face: FACES.varsity, spacing: 0.03 })
      .grown(EM * 0.02, "sharp")
      .fitted(WIDTH * 0.19);
    const crest = Figure.of(
      wreath(WIDTH * 0.15),
      number,
      sparkle(WIDTH * 0.035).moved(0, -WIDTH * 0.115),
    );
    const words = finish(paragraph(title, pen, 10, 0.24).fitted(WIDTH, WIDTH * 0.4), hairline);
    const rule = ruled(sparkle(WIDTH * 0.018), WIDTH, Math.max(WIDTH * 0.004, hairline));
    const below = finish(caption(secondLine, { face: FACES.italic }, 0.056), hairline);
    return stack(WIDTH * 0.028, crest, words, rule, below);
  },
};
