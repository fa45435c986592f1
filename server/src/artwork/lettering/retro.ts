import { FACES } from "../faces";
import { Figure } from "../figure";
import { disc, flanked, rectangle, sparkle, stack, tucked } from "../shapes";
import type { Style } from "./style";
import { caption, letter, paragraph, WIDTH } from "./type";

function finish(letters: Figure, hairline: number): Figure {
  const gap = letters.typeSize * 0.025;
  if (gap < hairline * 0.7) return letters;
  const halo = letters.withoutHoles().grown(gap);
  const shadow = halo.moved(gap * 1.3, gap * 1.7).minus(halo);
  // Shrinking and growing again takes off slivers that would not print.
  return Figure.of(letters, shadow.grown(-hairline / 2).grown(hairline / 2));
}

function sunset(year: Figure): Figure {
  const radius = WIDTH * 0.27;
  const stripes = [0, 1, 2].map((index) => {
    const y = -radius * (0.05 + index * 0.115);
    return rectangle(-radius, y - radius * (0.055 - index * 0.014), radius, y);
  });
  const sea = rectangle(-radius, 0, radius, radius);
  const number = year.fitted(radius * 1.1).moved(0, -radius * 0.57);
  const sun = disc(radius).minus(Figure.of(sea, number, ...stripes));
  return flanked(sun, sparkle(WIDTH * 0.06), WIDTH * 0.03);
}

/** The seventies: soft letters with a shadow, on a wave under a setting sun. */
export const retro: Style = {
  pen: { face: FACES.groovy, spacing: 0.02, accent: (letters) => letters.scaled(1.2) },
  finish,
  compose({ title, secondLine, year }, pen, hairline) {
    const words = finish(paragraph(title, pen, 7, 0.12).fitted(WIDTH, WIDTH * 0.5), hairline);
    const wave = words.bent(({ x, y }) => ({
      x,
      y: y - WIDTH * 0.014 * Math.sin((x / WIDTH) * 2 * Math.PI),
    }));
    const picture = tucked(sunset(letter(year, pen)), wave, WIDTH * 0.018);
    return stack(WIDTH * 0.03, picture, caption(secondLine));
  },
};
