import { Folder, type ZipEntry } from "../folder";
import { writeCsv } from "../writers/csv";
import { writeHandOutList } from "./handOutList";
import type { PrintJob } from "./job";
import { orderTable } from "./orderTable";
import { personalTextLines } from "./personalTexts";
import { writePrinterSheet } from "./printerSheet";
import { WORDS } from "./words";
import { writeWorkbook } from "./workbook";

const BYTE_ORDER_MARK = "\ufeff";

/** Plain lines, ready to paste into a layout. */
const writeLines = (lines: string[]) =>
  Buffer.from(BYTE_ORDER_MARK + lines.map((line) => `${line}\r\n`).join(""));

export async function printerFiles(job: PrintJob): Promise<ZipEntry[]> {
  const root = new Folder();
  const { files } = WORDS[job.language];
  const orders = orderTable(job);
  root.addFile("orders.csv", writeCsv(orders, job.language));
  root.addFile(files.workbook, await writeWorkbook(job, orders));
  root.addFile(files.sheet, await writePrinterSheet(job));
  root.addFile(files.handOut, await writeHandOutList(job));
  root.addFile(files.backPrint, writeLines(job.backPrints.map(({ name }) => name)));
  const texts = personalTextLines(job);
  if (texts.length > 0) root.addFile(files.personalTexts, writeLines(texts));
  return root.entries;
}
