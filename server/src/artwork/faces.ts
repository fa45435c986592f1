import { displayFace } from "../typesetting/fonts";

/** The varsity face has a dot in its zero. */
export const withOpenZero = (year: string): string => year.replaceAll("0", "O");

export const FACES = {
  varsity: displayFace("graduate"),
  poster: displayFace("anton"),
  script: displayFace("lobster"),
  groovy: displayFace("shrikhand"),
  marker: displayFace("permanent-marker"),
  slab: displayFace("alfa-slab-one"),
  serif: displayFace("playfair-display", "700-normal"),
  italic: displayFace("playfair-display", "600-italic"),
  pixel: displayFace("press-start-2p"),
  /** Narrow, with Greek and Cyrillic, and with stems of about 1 pt at 8 pt. */
  narrow: displayFace("fira-sans-extra-condensed", "600-normal"),
};
