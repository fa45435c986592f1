import { Refusal } from "@yearbook/common/refusals/refusal";
import { cleanLine } from "@yearbook/common/rules/text";
import { csvGrid } from "./csvGrid";
import { HEADER_WITHIN_ROWS, headerFinder } from "./grid";
import type { Grid, GridCell, Header, Headings } from "./grid";

export interface SpreadsheetRow<Field extends string> {
  row: number;
  /** A field is missing where the file has no such column, or the row ends before it. */
  cells: Partial<Record<Field, GridCell>>;
  /** Every cell as one line, by column. */
  texts: string[];
  /** It has text beyond the last heading, so its cells may have slipped. */
  overflows: boolean;
}

export interface Spreadsheet<Field extends string> {
  /** As the file spells them. */
  headings: Partial<Record<Field, string>>;
  /** Every heading, by column. */
  names: string[];
  ignoredColumns: string[];
  rows: SpreadsheetRow<Field>[];
}

// Far past what any field takes, so such a cell is still refused, without being examined in full.
const LONGEST_CELL = 10_000;
const clipped = (cell: GridCell) =>
  cell instanceof Date ? cell : cell.trim().slice(0, LONGEST_CELL);

const textOf = (cell: GridCell) => cleanLine(String(cell));

function underHeader<Field extends string>(grid: Grid, { index, fields }: Header<Field>) {
  const names = (grid[index] ?? []).map(textOf);
  const twice = fields.findIndex((field, column) => field && fields.indexOf(field) < column);
  if (twice >= 0) {
    throw new Refusal("import_column_twice", { row: index + 1, column: names[twice] ?? "" });
  }
  const byField = <Value>(values: Value[]) =>
    Object.fromEntries(
      values.flatMap((value, column) => (fields[column] ? [[fields[column], value]] : [])),
    ) as Partial<Record<Field, Value>>;

  const width = names.findLastIndex(Boolean) + 1;
  const rows = grid.flatMap((cells, at) => {
    const texts = cells.map(textOf);
    const repeatsHeader = names.every((name, column) => name === texts[column]);
    if (at <= index || repeatsHeader || !texts.some(Boolean)) return [];
    const overflows = texts.slice(width).some(Boolean);
    return { row: at + 1, cells: byField(cells), texts, overflows };
  });
  const ignoredColumns = names.filter((name, column) => name && !fields[column]);
  return { headings: byField(names), names, ignoredColumns, rows };
}

/** Reads CSV or XLSX, judged by content, into the rows below its header. */
export async function readSpreadsheet<Field extends string>(
  bytes: Buffer,
  headings: Headings<Field>,
  required: NoInfer<Field>,
): Promise<Spreadsheet<Field>> {
  const findHeader = headerFinder(headings, required);
  const isZip = bytes.toString("latin1", 0, 4) === "PK\x03\x04";
  const sheets = isZip
    ? await (await import("./xlsxGrids")).xlsxGrids(bytes)
    : [{ name: "", grid: csvGrid(bytes, (firstRows) => findHeader(firstRows)?.known ?? 0) }];

  const headed = sheets.flatMap(({ name, grid: whole }) => {
    const grid = whole.map((cells) => cells.map(clipped));
    const header = findHeader(grid);
    return header ? { name, grid, header } : [];
  });
  const [sheet, another] = headed;
  if (!sheet) throw new Refusal("import_no_header", { rows: HEADER_WITHIN_ROWS });
  if (another) {
    const names = headed.map(({ name }) => name).join(", ");
    throw new Refusal("import_several_sheets", { sheets: names });
  }
  return underHeader(sheet.grid, sheet.header);
}
