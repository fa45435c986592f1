import { CLOTHING_LIMITS } from "../../limits/clothing";
import { Refusal } from "../../refusals/refusal";
import type { SizeTable } from "../../schemas/clothing";
import { pastedCells } from "../pastedCells";
import { looksLikeSize, spellSize } from "./sizes";

type Rows = string[][];

const CHEST = /chest|bust|width|pit to pit|brust|breite|weite/i;
const LENGTH = /length|l(ä|ae)nge/i;
const SIZE = /size|gr(ö|oe)(ß|ss)e/i;
const OTHER_PART =
  /sleeve|(ä|ae)rmel|\barm(l|\b)|shoulder|schulter|waist|taille|bund|hip|h(ü|ue)ft|hem|saum|neck/i;
const INCHES = /inch|zoll|\(in\.?\)|\bin\.?$|\d\s?in\b|["″”]/i;
const CENTIMETRES = /cm\b/i;

const FRACTIONS: Record<string, string> = { "¼": " 1/4", "½": " 1/2", "¾": " 3/4" };
const NUMBER = /^(\d{1,3})(?:[.,](\d{1,2})0*| +([1-7])\/([248]))?$/;

function readNumber(text: string): number | null {
  const [, whole, decimals = "0", above = "0", below = "1"] = NUMBER.exec(text.trim()) ?? [];
  return whole ? Number(`${whole}.${decimals}`) + Number(above) / Number(below) : null;
}

/** "53,5 cm" as "53.5", and "96 - 101" as "96–101". Empty for a blank; null if it is none. */
export function readMeasurement(typed: string): string | null {
  const text = typed
    .replace(/cm|inch(es)?|zoll|in\b\.?|["″”]/gi, "")
    .replace(/[¼½¾]/g, (fraction) => FRACTIONS[fraction] ?? "")
    .trim();
  if (/^([-–—]|n\/a)?$/i.test(text)) return "";
  const numbers = text.split(/[-–—]|to|bis|\/(?=\d\d)/).map(readNumber);
  return numbers.length > 2 || numbers.includes(null) ? null : numbers.join("–");
}

const isMeasurement = (cell: string) => Boolean(readMeasurement(cell));
const names = (part: RegExp) => (cell: string) => part.test(cell) && !OTHER_PART.test(cell);
const isHeading = (cell: string) => names(CHEST)(cell) || names(LENGTH)(cell);
const isSize = (cell = "") => looksLikeSize(cell) || /^(one|einheits|uni)/i.test(cell);

/** Some pages copy with a cell on each line. Then a row ends where its kind of cell does. */
function regrouped(rows: Rows): Rows {
  const grouped: Rows = [];
  for (const cell of rows.map((cells) => cells.join(" "))) {
    const row = grouped.at(-1) ?? [];
    const last = row.at(-1) ?? "";
    const endsRow = isSize(cell)
      ? isMeasurement(last) || row.some(isHeading)
      : isSize(last) || SIZE.test(cell);
    if (row.length === 0 || (endsRow && !isMeasurement(cell))) grouped.push([cell]);
    else row.push(cell);
  }
  return grouped;
}

/** Printers' pages often run the sizes across the top. This gives each size a row. */
function upright(rows: Rows): Rows {
  const isMeasureRow = ([first = "", ...rest]: string[]) =>
    isHeading(first) && rest.some(isMeasurement);
  const measureRows = rows.filter(isMeasureRow);
  const [first] = measureRows;
  if (!first) return rows;
  const above = rows.slice(0, rows.indexOf(first));
  const top =
    above.find(([corner = "", ...rest]) => rest.some(isSize) && !OTHER_PART.test(corner)) ?? [];
  const sizes = (isSize(top[0]) ? top : top.slice(1)).filter(Boolean);
  if (measureRows.some((cells) => cells.slice(sizes.length + 1).some(Boolean))) {
    throw new Refusal("size_table_ambiguous");
  }
  return ["Size", ...sizes].map((size, column) => [
    size,
    ...measureRows.map((cells) => cells[column] ?? ""),
  ]);
}

/** Of two columns for one part, that in centimetres. */
function columnOf(header: string[], part: RegExp): number {
  const columns = header.flatMap((cell, column) => (names(part)(cell) ? [column] : []));
  return columns.find((column) => CENTIMETRES.test(header[column] ?? "")) ?? columns[0] ?? -1;
}

function layoutOf(rows: Rows) {
  const header = [...rows]
    .reverse()
    .find(
      (cells) =>
        cells.filter(Boolean).length > 1 && cells.some(isHeading) && !cells.some(isMeasurement),
    );
  const size = Math.max(0, header?.findIndex((cell) => SIZE.test(cell) && !isHeading(cell)) ?? 0);
  const body = rows
    .slice(header ? rows.indexOf(header) + 1 : 0)
    .filter(
      (cells) =>
        cells[size] && cells.some((cell, column) => column !== size && isMeasurement(cell)),
    )
    .filter((cells) => !/^(total|summe|gesamt|toleran)/i.test(cells[size] ?? ""));
  if (body.length === 0) throw new Refusal("size_table_unreadable");
  const width = Math.max(...body.map(({ length }) => length));
  if (!header) {
    if (width !== 3) throw new Refusal("size_table_ambiguous");
    return { header: [], body, size, chest: 1, length: 2 };
  }
  // The sizes' column often has no heading.
  const headings = header.length < width && isHeading(header[0] ?? "") ? ["", ...header] : header;
  const [chest, length] = [columnOf(headings, CHEST), columnOf(headings, LENGTH)];
  if (headings.length < width || size === chest || size === length)
    throw new Refusal("size_table_ambiguous");
  return { header: headings, body, size, chest, length };
}

/** Reads a table as it is copied from a spreadsheet or a printer's page. */
export function parseSizeTable(pasted: string): SizeTable {
  const tooLarge = new Refusal("size_table_too_large", { limit: CLOTHING_LIMITS.optionsPerItem });
  if (pasted.length > CLOTHING_LIMITS.pastedTableLength) throw tooLarge;
  const cells = pastedCells(pasted);
  const isOneCellALine =
    cells.filter((row) => row.length > 1 && row.slice(1).some(isMeasurement)).length === 0;
  const { header, body, ...columns } = layoutOf(upright(isOneCellALine ? regrouped(cells) : cells));
  if (body.length > CLOTHING_LIMITS.optionsPerItem) throw tooLarge;

  const rows = body.map((row) => {
    const size = spellSize(row[columns.size] ?? "");
    const [chest = "", length = ""] = [columns.chest, columns.length].map((column) => {
      const value = row[column] ?? "";
      const measurement = readMeasurement(value);
      if (measurement === null) throw new Refusal("size_table_cell", { size, value });
      return measurement;
    });
    return { size, chest, length };
  });
  const used = [header, ...body].flatMap((row) => [
    row[columns.chest] ?? "",
    row[columns.length] ?? "",
  ]);
  const telling =
    [...used, ...cells.flat()].find((cell) => CENTIMETRES.test(cell) || INCHES.test(cell)) ?? "cm";
  return { unit: CENTIMETRES.test(telling) ? "cm" : "in", rows };
}
