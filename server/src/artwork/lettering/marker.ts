import { FACES } from "../faces";
import { Figure } from "../figure";
import { curve, pointsOf, polar, stack, tucked } from "../shapes";
import { larger, type Style } from "./style";
import { caption, letter, paragraph, WIDTH } from "./type";

const PEN_WIDTH = WIDTH * 0.012;
const inHundredths = (...numbers: number[]) =>
  pointsOf(numbers.map((number) => (number * WIDTH) / 100));

const crown = () =>
  Figure.stroked(
    [inHundredths(-7.5, 0.6, -10, -11, -4, -5.5, 0, -14, 4, -5.8, 10.5, -11.5, 7, 0, -9, -0.6)],
    PEN_WIDTH,
  );

/** A stroke that starts broad and runs dry. */
function swipe(from: number, to: number, y: number): Figure {
  const edge = (side: number) =>
    curve((share) => ({
      x: WIDTH * (from + (to - from) * share + side * 0.004),
      y: WIDTH * (y - 0.016 * Math.sin(share * 2.4) + side * (0.01 * (1 - share ** 2) + 0.002)),
    }));
  return Figure.filled([[...edge(-1), ...edge(1).reverse()]]);
}

function circled(year: Figure): Figure {
  const loop = curve((share) => {
    const { x, y } = polar(WIDTH * (0.145 + 0.03 * share), 0.1 - share * 1.16);
    return { x, y: y * 0.46 };
  }, 120);
  return Figure.of(year.fitted(WIDTH * 0.22), Figure.stroked([loop], PEN_WIDTH * 0.7));
}

/** Written on a wall with a felt pen. */
export const marker: Style = {
  pen: { face: FACES.marker, capitals: true, accent: larger },
  compose({ title, secondLine, year }, pen) {
    const words = paragraph(title, pen, 7, 0.1).fitted(WIDTH, WIDTH * 0.45);
    const crowned = tucked(
      crown()
        .turned(-10)
        .moved(-words.bounds.width * 0.3, 0),
      words,
      WIDTH * 0.02,
    );
    const underlined = tucked(
      crowned,
      Figure.of(swipe(-0.47, 0.48, 0), swipe(-0.3, 0.34, 0.032)),
      WIDTH * 0.015,
    );
    const below = caption(secondLine, { face: FACES.marker }, 0.058);
    return stack(WIDTH * 0.025, underlined, below, circled(letter(year, pen))).turned(-4);
  },
};
