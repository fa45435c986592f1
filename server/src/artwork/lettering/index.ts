import { mottoLines } from "@yearbook/common/rules/prints/mottoParts";
import type { LetteringStyle } from "@yearbook/common/schemas/artwork";
import type { Lettering } from "@yearbook/common/schemas/prints";
import type { Motto } from "../recipe";
import type { Figure } from "../figure";
import { HAIRLINE } from "../sheet";
import { arcade } from "./arcade";
import { badge } from "./badge";
import { block } from "./block";
import { classic } from "./classic";
import { college } from "./college";
import { marker } from "./marker";
import { retro } from "./retro";
import { script } from "./script";
import type { Style } from "./style";
import { paragraph, WIDTH } from "./type";

const STYLES: Record<LetteringStyle, Style> = {
  college,
  block,
  script,
  retro,
  marker,
  badge,
  classic,
  arcade,
};

const penOf = ({ style, accent }: Lettering) => ({
  ...STYLES[style].pen,
  ...(!accent && { accent: undefined }),
});

export function letterMotto(motto: Motto, lettering: Lettering, width: number): Figure {
  const wording = { ...mottoLines(motto), year: String(motto.year) };
  return STYLES[lettering.style]
    .compose(wording, penOf(lettering), (HAIRLINE * WIDTH) / width)
    .fitted(width);
}

export function letterHeading(
  text: string,
  lettering: Lettering,
  width: number,
  height: number,
): Figure {
  const letters = paragraph(text, penOf(lettering), 20, 0.25).fitted(width, height);
  const { finish } = STYLES[lettering.style];
  return finish && !letters.isEmpty ? finish(letters, HAIRLINE).fitted(width, height) : letters;
}
