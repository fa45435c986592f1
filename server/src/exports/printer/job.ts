import type { Language } from "@yearbook/common/schemas/basics";
import type { PrinterList } from "@yearbook/common/schemas/printer";
import type { ClassRow } from "../../models/classes";
import type { Snapshot } from "./snapshot";

/** A snapshot that has become a numbered list. */
export interface PrintJob extends Snapshot {
  list: PrinterList;
  /** Newest first. */
  earlierLists: PrinterList[];
  language: Language;
}

export const classTitle = ({ label, year }: ClassRow): string =>
  label.includes(String(year)) ? label : `${label} ${year}`;

export const orderedGrids = ({ grids }: Snapshot) => grids.filter(({ pieces }) => pieces > 0);

/**
 * This list's changes, then those of earlier lists that changed anything to print, since the
 * printer may not have been sent every list.
 */
export const changeSteps = ({ list, earlierLists }: PrintJob) =>
  [list, ...earlierLists].flatMap(({ number, changes }) => {
    if (!changes) return [];
    const isEmpty = changes.quantities.length + changes.renamed.length === 0;
    return isEmpty && number !== list.number ? [] : [{ number, ...changes }];
  });
