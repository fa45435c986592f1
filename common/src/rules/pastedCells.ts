import { cleanLine } from "./text";

const cellPattern = (separator: string) =>
  new RegExp(
    `(?:^|[${separator}])(?: *"((?:[^"]|"")*)" *(?=[${separator}]|$)|([^${separator}]*))`,
    "g",
  );

export const splitAt = (separator: string) => (line: string) =>
  Array.from(` ${line}`.matchAll(cellPattern(separator)), ([, quoted, plain = ""]) =>
    quoted === undefined ? plain : quoted.replace(/""/g, '"'),
  );

export const splitAtGaps = (line: string) => line.trim().split(/ {2,}/);

/** The spaces inside "51 cm", "96 - 101", "20 1/2", "Chest width" and "S (36/38)" part no cells. */
const BETWEEN_CELLS = /\s+(?![(½¼¾]|[-–]\s\d|[1-7]\/[248]\b)(?=[\dA-ZÄÖÜ–-])/g;

function splitAtSpaces(line: string): string[] {
  const parted = line
    .trim()
    .replace(BETWEEN_CELLS, (space, at: number, text: string) =>
      /\d\s[-–]$|(^|\s)(½|1\/2)$/.test(text.slice(0, at)) && !/\d (½|1\/2)$/.test(text.slice(0, at))
        ? space
        : "\t",
    );
  return parted.split("\t");
}

/** A spreadsheet copies with tabs and saves with semicolons or commas; a page may have only spaces. */
function splitterFor(lines: string[]): (line: string) => string[] {
  const inSeveral = (pattern: RegExp) => lines.filter((line) => pattern.test(line)).length > 1;
  if (inSeveral(/\S\t|\t\S.*\t/)) return splitAt("\t");
  if (inSeveral(/\|/)) return splitAt("|");
  if (inSeveral(/;/)) return splitAt(";");
  // A comma between digits may be a decimal mark.
  if (inSeveral(/[^\d],|,[^\d]|,\d+,/)) return splitAt(",");
  if (inSeveral(/\S {2,}\S/)) return splitAtGaps;
  return splitAtSpaces;
}

/** A spreadsheet quotes a cell that has a line break. */
const QUOTED_CELL = /(^|[\t,;])"([^"]|"")*"(?=[\t,;]|$)/gm;

/** The rows of a pasted table, without empty rows and columns. */
export function pastedCells(text: string, chooseSplitter = splitterFor): string[][] {
  const lines = text
    .replace(QUOTED_CELL, (cell) => cell.replace(/[\r\n]+/g, " "))
    .replace(/[^\S\t\r\n]/g, " ")
    .split(/\r\n?|\n/);
  const rows = lines
    .map(chooseSplitter(lines))
    .map((cells) => cells.map(cleanLine))
    .filter((cells) => cells.some(Boolean));
  const used = new Set(
    rows.flatMap((cells) => cells.flatMap((cell, column) => (cell ? column : []))),
  );
  return rows.map((cells) => cells.filter((_, column) => used.has(column)));
}
