import { CURRENCY_SIGNS } from "@yearbook/common/rules/money";
import type { Language } from "@yearbook/common/schemas/basics";
import type { CellObject } from "write-excel-file/node";
import { flagWord, type Cell, type Table } from "../table";

export const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export interface SheetRow {
  cells: readonly Cell[];
  /** A title or note may run on into the cells beside it. A grid's header stands over numbers. */
  look?: "title" | "note" | "header" | "gridHeader" | "total";
}

export interface Sheet {
  /** Our own wording: a workbook restricts what a sheet may be called. */
  name: string;
  rows: readonly SheetRow[];
}

const HEADER = {
  fontWeight: "bold",
  backgroundColor: "#E4E7F0",
  bottomBorderStyle: "thin",
} as const;

const LOOKS = {
  title: { fontWeight: "bold", fontSize: 14 },
  note: { textColor: "#555555" },
  header: HEADER,
  gridHeader: HEADER,
  total: { fontWeight: "bold", topBorderStyle: "thin" },
} satisfies Record<string, CellObject>;

const MONEY_FORMATS = {
  en: (sign: string) => `[$${sign}]#,##0.00`,
  de: (sign: string) => `#,##0.00 [$${sign}]`,
};
const COLUMN_WIDTH = { least: 7, most: 50 };

export const tableSheet = (name: string, { columns, rows }: Table): Sheet => ({
  name,
  rows: [{ cells: columns, look: "header" }, ...rows.map((cells) => ({ cells }))],
});

function typed(cell: Cell, language: Language): CellObject {
  if (cell === null || cell === "") return {};
  if (typeof cell === "number") return { type: Number, value: cell };
  if (typeof cell === "object") {
    const format = MONEY_FORMATS[language](CURRENCY_SIGNS[cell.currency]);
    return { type: Number, value: cell.cents / 100, format };
  }
  const text = typeof cell === "boolean" ? flagWord(cell, language) : cell;
  // A workbook reads "_x0041_" as the letter A.
  const value = text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");
  // The text format keeps "3/4" and "=1+1" as typed even after someone edits the cell.
  return { type: String, value, format: "@" };
}

function columnWidths(rows: readonly SheetRow[]) {
  const widths: number[] = [];
  for (const { cells, look } of rows) {
    if (look === "title" || look === "note") continue;
    cells.forEach((cell, column) => {
      const needed = typeof cell === "string" ? cell.length : cell instanceof Object ? 11 : 0;
      widths[column] = Math.max(widths[column] ?? COLUMN_WIDTH.least, needed + 2);
    });
  }
  return widths.map((width) => ({ width: Math.min(width, COLUMN_WIDTH.most) }));
}

export async function writeXlsx(sheets: readonly Sheet[], language: Language): Promise<Buffer> {
  const { default: writeXlsxFile } = await import("write-excel-file/node");
  const laidOut = sheets.map(({ name, rows }) => ({
    sheet: name,
    orientation: "landscape" as const,
    columns: columnWidths(rows),
    stickyRowsCount: rows[0]?.look === "header" ? 1 : 0,
    data: rows.map(({ cells, look }) =>
      cells.map((cell, column) => ({
        ...typed(cell, language),
        ...(look && LOOKS[look]),
        ...(look === "gridHeader" && column > 0 && { align: "right" as const }),
      })),
    ),
  }));
  return writeXlsxFile(laidOut, { fontFamily: "Calibri", fontSize: 11 }).toBuffer();
}
