import type { Language } from "@yearbook/common/schemas/basics";
import {
  Color,
  Format,
  FormatAlign,
  FormatBorder,
  RichString,
  Workbook,
  type Worksheet,
} from "wasm-xlsxwriter";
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

const header = (format: Format) =>
  format.setBold().setBackgroundColor(Color.rgb(0xe4e7f0)).setBorderBottom(FormatBorder.Thin);

const LOOKS = {
  plain: (format: Format) => format,
  title: (format: Format) => format.setBold().setFontSize(14),
  note: (format: Format) => format.setFontColor(Color.rgb(0x555555)),
  header,
  gridHeader: header,
  overNumbers: (format: Format) => header(format).setAlign(FormatAlign.Right),
  total: (format: Format) => format.setBold().setBorderTop(FormatBorder.Thin),
};

// The text format keeps "3/4" and "=1+1" as typed even after someone edits the cell.
const NUMBER_FORMATS = { number: "General", text: "@", en: "[$€]#,##0.00", de: "#,##0.00 [$€]" };
const A4 = 9;
const COLUMN_WIDTH = { least: 7, most: 50 };

const formats = new Map<string, Format>();

function formatOf(look: keyof typeof LOOKS, kind: keyof typeof NUMBER_FORMATS): Format {
  let format = formats.get(look + kind);
  if (!format) {
    format = LOOKS[look](new Format().setNumFormat(NUMBER_FORMATS[kind]));
    formats.set(look + kind, format);
  }
  return format;
}

export const tableSheet = (name: string, { columns, rows }: Table): Sheet => ({
  name,
  rows: [{ cells: columns, look: "header" }, ...rows.map((cells) => ({ cells }))],
});

function columnWidths(rows: readonly SheetRow[]) {
  const widths: number[] = [];
  for (const { cells, look } of rows) {
    if (look === "title" || look === "note") continue;
    cells.forEach((cell, column) => {
      const needed = typeof cell === "string" ? cell.length : cell instanceof Object ? 11 : 0;
      widths[column] = Math.max(widths[column] ?? COLUMN_WIDTH.least, needed + 2);
    });
  }
  return widths.map((width) => Math.min(width, COLUMN_WIDTH.most));
}

/** Each call returns a new handle on the sheet, and the sheet's memory is held until all are freed. */
function fill(sheet: Worksheet, { name, rows }: Sheet, language: Language): void {
  sheet.setName(name).free();
  sheet.setPaperSize(A4).free();
  sheet.setLandscape().free();
  if (rows[0]?.look === "header") sheet.setFreezePanes(1, 0).free();
  columnWidths(rows).forEach((width, column) => sheet.setColumnWidth(column, width).free());

  function write(cell: Cell, row: number, column: number, look: keyof typeof LOOKS) {
    if (cell === null || cell === "")
      return sheet.writeBlank(row, column, formatOf(look, "number"));
    if (typeof cell === "number") {
      return sheet.writeNumberWithFormat(row, column, cell, formatOf(look, "number"));
    }
    if (typeof cell === "object") {
      return sheet.writeNumberWithFormat(row, column, cell.cents / 100, formatOf(look, language));
    }
    const text = typeof cell === "boolean" ? flagWord(cell, language) : cell;
    const format = formatOf(look, "text");
    if (!text.startsWith("<r>")) return sheet.writeStringWithFormat(row, column, text, format);
    // The library would take such text for its own markup, and not escape it. In two parts it does.
    const parts = new RichString().append(format, "<").append(format, text.slice(1));
    return sheet.writeRichStringWithFormat(row, column, parts, format);
  }

  for (const [row, { cells, look }] of rows.entries()) {
    for (const [column, cell] of cells.entries()) {
      const isOverNumbers = look === "gridHeader" && column > 0;
      write(cell, row, column, isOverNumbers ? "overNumbers" : (look ?? "plain")).free();
    }
  }
}

export function writeXlsx(sheets: readonly Sheet[], language: Language): Buffer {
  const workbook = new Workbook();
  try {
    for (const content of sheets) {
      const sheet = workbook.addWorksheet();
      fill(sheet, content, language);
      sheet.free();
    }
    return Buffer.from(workbook.saveToBufferSync());
  } finally {
    workbook.free();
  }
}
