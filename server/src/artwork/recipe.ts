import type { NamesLayout } from "@yearbook/common/schemas/artwork";
import type { Lettering } from "@yearbook/common/schemas/prints";
import type { Position } from "@yearbook/common/rules/prints/positions";

export interface Motto {
  text: string;
  subline: string;
  year: number;
}

export interface NamesRecipe extends Lettering {
  source: "names";
  names: string[];
  layout: NamesLayout;
  heading: string;
  year: number;
  position: Position;
  widthMm: number;
}

/** All that a drawing depends on. */
export type Recipe = NamesRecipe | (Lettering & Motto & { source: "motto"; widthMm: number });
