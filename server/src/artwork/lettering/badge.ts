import { FACES } from "../faces";
import { Figure } from "../figure";
import { arched, circle, disc, flanked, polar, stack, star } from "../shapes";
import type { Style } from "./style";
import { letter, paragraph, SMALL_CAPITALS, WIDTH } from "./type";

const RADIUS = WIDTH / 2;
/** Of the middle of the band that holds the text. */
const BAND = RADIUS * 0.745;
const ROUND = 2 * Math.PI * BAND;

/** A round seal: the motto over the top, its second line under the bottom, the year within. */
export const badge: Style = {
  pen: {
    face: FACES.slab,
    capitals: true,
    spacing: 0.05,
    accent: (letters) => letters.scaled(1.25),
  },
  compose({ title, secondLine, year }, pen, hairline) {
    const fine = Math.max(RADIUS * 0.012, hairline);
    const over = paragraph(title, pen, 19, 0.2).fitted(ROUND * 0.47, RADIUS * 0.235);
    const room = Math.min(ROUND * 0.48, ROUND * 0.87 - over.bounds.width);
    const under = secondLine
      ? paragraph(secondLine, SMALL_CAPITALS, 30, 0.25).fitted(room, RADIUS * 0.2)
      : flanked(star(RADIUS * 0.09), star(RADIUS * 0.07), RADIUS * 0.1);
    // Halfway between the ends of the two texts.
    const turns = 0.25 + (over.bounds.width - under.bounds.width) / ROUND / 4;
    const { x, y } = polar(BAND, turns);
    const digits = (text: string) => letter(text, { face: FACES.slab, spacing: 0.02 });
    const century = flanked(
      digits(year.slice(0, -2)).fitted(RADIUS * 0.22),
      star(RADIUS * 0.04),
      RADIUS * 0.04,
    );
    const number = stack(
      RADIUS * 0.04,
      century,
      digits(year.slice(-2)).fitted(RADIUS * 0.66, RADIUS * 0.44),
    );
    return Figure.of(
      circle(RADIUS, RADIUS * 0.036),
      circle(RADIUS * 0.942, fine),
      arched(over, BAND),
      arched(under, -BAND),
      star(RADIUS * 0.06)
        .moved(x, y)
        .paired(),
      circle(RADIUS * 0.565, fine),
      disc(RADIUS * 0.525).minus(number.centred().moved(0, -RADIUS * 0.05)),
    );
  },
};
