import type { Table } from "./table";

/** What a worker's heap holds with room to spare, as a workbook is made in one piece. */
const MOST = { cells: 60_000, characters: 3_000_000 };

/** The table, cut into as many as its workbooks need. Few classes have more than one. */
export function* workbookParts({ columns, rows }: Table): Generator<Table> {
  let [start, cells, characters] = [0, 0, 0];
  for (const [index, row] of rows.entries()) {
    if (cells >= MOST.cells || characters >= MOST.characters) {
      yield { columns, rows: rows.slice(start, index) };
      [start, cells, characters] = [index, 0, 0];
    }
    cells += row.length;
    for (const cell of row) if (typeof cell === "string") characters += cell.length;
  }
  yield { columns, rows: rows.slice(start) };
}
