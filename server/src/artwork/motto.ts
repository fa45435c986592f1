import { UNITS_PER_MM } from "@yearbook/common/rules/prints/artwork";
import type { Artwork } from "@yearbook/common/schemas/artwork";
import type { Lettering } from "@yearbook/common/schemas/prints";
import { letterMotto } from "./lettering";
import type { Motto } from "./recipe";
import { Sheet } from "./sheet";

/** The motto, exactly this wide and as tall as its style makes it. */
export function layOutMotto(motto: Motto, lettering: Lettering, widthMm: number): Artwork {
  const width = widthMm * UNITS_PER_MM;
  const figure = letterMotto(motto, lettering, width);
  const { height } = figure.bounds;
  const sheet = new Sheet();
  sheet.addFigure(figure.moved(width / 2, height / 2));
  return sheet.finish(width, height);
}
