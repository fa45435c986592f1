import type { Language } from "@yearbook/common/schemas/basics";
import type { PrinterList } from "@yearbook/common/schemas/printer";
import type { Drawing } from "@yearbook/common/schemas/prints";
import type { ClassRow } from "../../models/classes";
import type { Snapshot } from "./snapshot";
import { WORDS } from "./words";

/** A snapshot that has become a numbered list. */
export interface PrintJob extends Snapshot {
  list: PrinterList;
  /** Newest first. */
  earlierLists: PrinterList[];
  language: Language;
}

export interface DrawnJob extends PrintJob {
  /** By each print's `drawingKey`. */
  drawings: Map<string, Drawing>;
}

export const classTitle = ({ label, year }: ClassRow): string =>
  label.includes(String(year)) ? label : `${label} ${year}`;

export const orderedGrids = ({ grids }: Pick<Snapshot, "grids">) =>
  grids.filter(({ pieces }) => pieces > 0);

/** Each round counts its lists from 1, so a named round says whose list it is. */
export const listTitle = ({ roundName, list, language }: PrintJob): string =>
  [roundName, WORDS[language].list(list.number)].filter(Boolean).join(", ");
