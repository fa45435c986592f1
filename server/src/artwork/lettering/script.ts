import { FACES } from "../faces";
import { Figure } from "../figure";
import { curve, stack, tucked } from "../shapes";
import { type Style } from "./style";
import { caption, EM, letter, paragraph, WIDTH } from "./type";

/** A stroke that swells from right to left and ends in a notch, with the year cut out. */
function tail(year: Figure): Figure {
  const edge = (thickness: number) =>
    curve((share) => ({
      x: WIDTH * (share * 0.94 - 0.46),
      y: WIDTH * (0.03 * (1 - share) ** 2 + thickness * (0.12 * (1 - share ** 1.3) + 0.005)),
    }));
  const notch = { x: -WIDTH * 0.415, y: WIDTH * 0.088 };
  const stroke = Figure.filled([[...edge(0), ...edge(1).reverse(), notch]]);
  return stroke.minus(
    year
      .fitted(WIDTH * 0.2, WIDTH * 0.054)
      .turned(-5.5)
      .moved(-WIDTH * 0.28, WIDTH * 0.075),
  );
}

/** A baseball shirt: rising script over a tail. */
export const script: Style = {
  pen: { face: FACES.script, accent: (letters) => letters.scaled(1.18).grown(EM * 0.004) },
  compose({ title, secondLine, year }, pen) {
    const words = paragraph(title, pen, 6.5, 0.02).fitted(WIDTH, WIDTH * 0.55);
    const number = letter(year, { face: FACES.slab, spacing: 0.08 });
    const logo = tucked(words, tail(number), WIDTH * 0.012).turned(-7);
    return stack(WIDTH * 0.035, logo, caption(secondLine));
  },
};
