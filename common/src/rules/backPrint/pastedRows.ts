import { BACK_PRINT_LIMITS } from "../../limits/backPrint";
import { Refusal } from "../../refusals/refusal";
import type { NameOrder } from "../../schemas/backPrint";
import { pastedCells, splitAt, splitAtGaps } from "../pastedCells";
import { splitName } from "./nameParts";

/** One row of a pasted list, cut down to what names a person. */
export interface PastedRow {
  /** The whole row, to show where it is skipped. */
  text: string;
  /** None for a heading, one for a name in one piece, or its two halves. */
  parts: string[];
  /** How the name was written. Under a header that names both columns, the surname is first. */
  form: "plain" | "comma" | "columns" | "headed";
  isUnclear: boolean;
}

const SURNAME = /^(?:nach|familien|zu|sur|last ?|family ?)namen?s?$/;
const FIRST_NAME = /^(?:vor|ruf|fore|first ?|given ?)namen?s?$/;
const WHOLE_NAME =
  /^(?:(?:full |student |pupil |voller |schüler)?name[ns]?|name des schülers|(?:schüler|lehrer)(?:in|innen)?|students?|pupils?|vor und nachname)$/;

const asLabel = (cell: string) =>
  cell
    .toLowerCase()
    .replace(/[_\s]+/g, " ")
    .replace(/\(.{1,3}\)|[^\p{L} ]/gu, "")
    .trim();

/** "Name, Vorname" or "First name Surname" above names in one piece. */
function orderInLabel(label: string): NameOrder | undefined {
  const [left = "", right = ""] = label.split(/(?<=name) (?:und |and )?/);
  const isSurname = (half: string) => SURNAME.test(half) || half === "name";
  if (isSurname(left) && FIRST_NAME.test(right)) return "surnameFirst";
  return FIRST_NAME.test(left) && isSurname(right) ? "firstNameFirst" : undefined;
}

/** The columns that a header row points to: surname and first name, or the whole name. */
function headerIn(cells: readonly string[]): { columns: number[]; order?: NameOrder } | null {
  const labels = cells.map(asLabel);
  const [surname = -1, firstName = -1, whole = -1] = [SURNAME, FIRST_NAME, WHOLE_NAME].map(
    (pattern) => labels.findIndex((label) => pattern.test(label)),
  );
  const other = surname >= 0 ? surname : whole;
  if (firstName >= 0 && other >= 0) return { columns: [other, firstName] };
  if (surname >= 0 && whole >= 0) return { columns: [surname, whole] };
  const both = labels.findIndex(orderInLabel);
  if (both >= 0) return { columns: [both], order: orderInLabel(labels[both]!) };
  const only = Math.max(surname, firstName, whole);
  return only >= 0 ? { columns: [only] } : null;
}

const NUMBERING = /^(?:#?\d+(?:\s?[.):]+\s?|\s[-–]\s|\s)|\(\d+\)\s?|[-–*]\s|[•·▪◦]\s?)/;
/** A form such as "12b" or "(Q2)", or a date of birth, after the name. */
const AFTER_NAME = /(?:\s(?:[-–]\s)?\(?(?:\d{1,2}[a-z]?|Q\d|\d{1,2}\.\d{1,2}\.\d{2,4})\)?){1,3}$/i;
const NO_NAME = /[\d@]|^\P{L}*$|^(?:[mwfd]|männlich|weiblich|divers|male|female)$/iu;
const NOT_A_PERSON =
  /:|[=<>{}/?\ufffd]|(?:liste?|schule|gymnasium)(?:\s|$)|^(?:abi|abitur|klasse|kurs|jahrgang|stufe|seite|stand|summe|gesamt|anzahl|class|year|total)(?:\s|$)|\s(?:school|college|academy)$/i;

const bare = (cell: string) =>
  cell
    .replace(NUMBERING, "")
    .replace(AFTER_NAME, "")
    .replace(/^[,;] ?| ?[,;]$/g, "");
const isWhole = (cell: string) => splitName(cell).firstName !== "";
const mostOf = <Item>(items: readonly Item[], test: (item: Item) => unknown) =>
  items.filter(test).length * 2 > items.length;

/** A comma and a space are left in the cell, as in "Müller, Lena". A CSV file has no such space. */
function splitterFor(lines: string[]) {
  const filled = lines.filter((line) => /\p{L}/u.test(line));
  const several = (pattern: RegExp) =>
    filled.filter((line) => pattern.test(line)).length * 3 >= filled.length;
  if (several(/\t/)) return splitAt("\t");
  if (several(/;/)) return splitAt(";");
  if (several(/\|/)) return splitAt("|");
  if (several(/,\S|",|,.*, /)) return splitAt(",");
  if (mostOf(filled, (line) => /\p{L} {2,}\S/u.test(line))) return splitAtGaps;
  return splitAt("\t");
}

function rowOf(cells: readonly string[], named: string[], form: PastedRow["form"]): PastedRow {
  const text = cells.filter(Boolean).join(", ");
  const [only] = named;
  const isOnePiece = named.length === 1;
  const pieces = isOnePiece ? only!.split(/ ?[,;] ?/).map(bare) : named;
  const parts = pieces.filter((piece, at) => piece && (at === 0 || !NO_NAME.test(piece)));
  if (!parts.some((part) => /\p{L}/u.test(part))) {
    return { text, parts: [], form, isUnclear: false };
  }
  const isComma = isOnePiece && parts.length > 1;
  return {
    text,
    parts: parts.slice(0, 2),
    form: parts.length === 1 ? "plain" : isComma ? "comma" : form,
    isUnclear:
      parts.some((part) => /[\d@]/.test(part) || NOT_A_PERSON.test(part)) ||
      // "Lena Müller, Ben Schmidt" may be two people.
      (isComma && (parts.length > 2 || parts.every(isWhole))),
  };
}

function underHeaders(rows: readonly string[][]): PastedRow[] {
  let columns: number[] = [];
  return rows.map((cells) => {
    const header = headerIn(cells);
    // Further down, a lone "Schüler" may be a person.
    if (header && header.columns.length >= columns.length) {
      columns = header.columns;
      return rowOf(cells, [], "headed");
    }
    const named = columns.map((column) => bare(cells[column] ?? "")).filter(Boolean);
    if (columns.length === 0 || named.length > 0) {
      const row = rowOf(cells, named, "headed");
      const isHalf = named.length < columns.length && row.form === "plain";
      return { ...row, isUnclear: row.isUnclear || isHalf };
    }
    return { ...rowOf(cells, cells.map(bare).filter(Boolean), "columns"), isUnclear: true };
  });
}

function withoutHeader(rows: readonly string[][]): PastedRow[] {
  const named = rows.map((cells) => {
    const filled = cells.map(bare).filter((cell) => /\p{L}/u.test(cell));
    const names = filled.filter((cell) => !NO_NAME.test(cell));
    return names.length > 0 ? names : filled.slice(0, 1);
  });
  const wide = named.filter((cells) => cells.length > 1);
  const isTable = wide.length * 2 > rows.length;
  const firstIsWhole =
    mostOf(wide, ([first]) => first!.includes(",")) ||
    (wide.length > 2 && wide.every(([first]) => isWhole(first!)));
  const hasFurther = mostOf(wide, (cells) => cells.length > 2);
  return named.map((cells, at) => {
    const row = rowOf(rows[at]!, cells.slice(0, firstIsWhole ? 1 : 2), "columns");
    const isOdd = firstIsWhole
      ? cells.length > 1 && isWhole(cells[1]!) && row.form === "plain"
      : (isTable && row.form === "plain") ||
        (cells.length > 2 && !hasFurther) ||
        (!isTable && cells.length > 1 && cells.every(isWhole));
    const leading = rows[at]!.map(bare).find((cell) => /\p{L}{2}/u.test(cell)) ?? "";
    const isPassedOver = isWhole(leading) && leading !== cells[0] && !isTable;
    return { ...row, isUnclear: row.isUnclear || isOdd || isPassedOver };
  });
}

/** "Lena Müller, Ben Schmidt, Mia Kunz", as a chat has it, is a row for each. */
const listedInOneRow = (cells: string[]) => {
  const filled = cells.filter(Boolean);
  const isList = filled.length > 2 && filled.every((cell) => isWhole(cell) && !NO_NAME.test(cell));
  return isList && !headerIn(cells) ? filled.map((cell) => [cell]) : [cells];
};

/** A header stands below a title and a few notes at most. */
const HEADER_WITHIN = 8;
/** Still too long for a name, but short enough to be looked at word by word. */
const LONGEST_CELL = 2 * BACK_PRINT_LIMITS.nameLength;

/** The rows of a school's list, and the order of names in one piece if its header gives one. */
export function pastedRows(text: string): { rows: PastedRow[]; order?: NameOrder } {
  const cells = pastedCells(text.replace(/^\ufeff?sep=.\r?\n/, ""), splitterFor).map((row) =>
    row.map((cell) => cell.slice(0, LONGEST_CELL)),
  );
  const headerAt = cells.slice(0, HEADER_WITHIN).findIndex(headerIn);
  const above = cells.slice(0, Math.max(headerAt, 0));
  const table = headerAt < 0 ? cells.flatMap(listedInOneRow) : cells.slice(headerAt);
  const limit = BACK_PRINT_LIMITS.pastedRows;
  if (table.length > limit) throw new Refusal("too_many_pasted_rows", { limit });
  if (headerAt < 0) return { rows: withoutHeader(table) };
  // What stands above a header is a title, unless "Lehrer" only begins the list's second part.
  const isTitle = table[0]!.filter(Boolean).length > 1 || headerIn(table[0]!)?.order;
  const top = isTitle ? above.map((row) => rowOf(row, [], "plain")) : withoutHeader(above);
  return { rows: [...top, ...underHeaders(table)], order: headerIn(table[0]!)?.order };
}
