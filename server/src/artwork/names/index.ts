import { PRINT_LIMITS } from "@yearbook/common/limits/prints";
import { UNITS_PER_MM } from "@yearbook/common/rules/prints/artwork";
import type { Artwork, NamesLayout } from "@yearbook/common/schemas/artwork";
import type { Lettering } from "@yearbook/common/schemas/prints";
import { letterHeading } from "../lettering";
import { Sheet, UNITS_PER_POINT } from "../sheet";
import { fillBlock } from "./block";
import { drawSlot, tagOf } from "./tags";
import { fillYear } from "./year";

export interface NamesDesign extends Lettering {
  layout: NamesLayout;
  /** May be empty. */
  heading: string;
  year: number;
  widthMm: number;
  mostHeightMm: number;
}

const FILLERS = { year: fillYear, block: fillBlock };

/** At least one name. Gives nothing if they would have to be smaller than a shop can print. */
export function layOutNames(names: readonly string[], design: NamesDesign): Artwork | undefined {
  const width = design.widthMm * UNITS_PER_MM;
  const mostHeight = design.mostHeightMm * UNITS_PER_MM;
  const heading = letterHeading(design.heading, design, width, Math.min(width, mostHeight) * 0.15);
  const top = heading.isEmpty ? 0 : heading.bounds.height + width * 0.03;

  const tags = names.map(tagOf);
  const leastScale = tags.reduce((least, { scale }) => Math.min(least, scale), 1);
  const leastSize = Math.ceil((PRINT_LIMITS.leastTypePt * UNITS_PER_POINT) / leastScale);
  const area = { width, top, mostHeight: mostHeight - top - 1, leastSize };
  const filling = FILLERS[design.layout](tags, design.year, area);
  if (!filling) return;

  const sheet = new Sheet();
  sheet.addFigure(heading.moved(width / 2, heading.bounds.height / 2));
  sheet.addFigure(filling.frame);
  for (const slot of filling.slots) drawSlot(sheet, slot, filling.size);
  return sheet.finish(width, filling.bottom);
}
