import type { LongTable, Table } from "./table";

/** What a worker's heap holds with room to spare, as a workbook is made in one piece. */
const MOST = { cells: 60_000, characters: 3_000_000 };

async function* batchesOf({ rows, parts }: LongTable) {
  yield rows;
  if (parts) yield* parts;
}

/** The table, cut into as many as its workbooks need. Few classes have more than one. */
export async function* workbookParts(table: LongTable): AsyncGenerator<Table> {
  const { columns } = table;
  let rows: Table["rows"][number][] = [];
  let [cells, characters] = [0, 0];
  for await (const batch of batchesOf(table)) {
    for (const row of batch) {
      if (cells >= MOST.cells || characters >= MOST.characters) {
        yield { columns, rows };
        [rows, cells, characters] = [[], 0, 0];
      }
      rows.push(row);
      cells += row.length;
      for (const cell of row) if (typeof cell === "string") characters += cell.length;
    }
  }
  yield { columns, rows };
}
