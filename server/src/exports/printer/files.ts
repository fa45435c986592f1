import { Folder, type ZipEntry } from "../folder";
import { addArtwork } from "../prints/artworkFiles";
import { writeProof } from "../prints/proof";
import { writeCsv } from "../writers/csv";
import { writeHandOutList } from "./handOutList";
import type { DrawnJob } from "./job";
import { orderTable } from "./orderTable";
import { personalTextLines } from "./personalTexts";
import { writePrinterSheet } from "./printerSheet";
import { WORDS } from "./words";
import { writeWorkbook } from "./workbook";

const BYTE_ORDER_MARK = "\ufeff";

/** Plain lines, ready to paste into a layout. */
const writeLines = (lines: string[]) =>
  Buffer.from(BYTE_ORDER_MARK + lines.map((line) => `${line}\r\n`).join(""));

/** What a shop needs, and nothing that says who ordered what. `previews` are the pictures, by id. */
export async function printerPack(
  job: DrawnJob,
  previews: Map<string, Buffer>,
): Promise<ZipEntry[]> {
  const root = new Folder();
  const { files } = WORDS[job.language];
  root.addFile(files.sheet, await writePrinterSheet(job));
  root.addFile("proof.pdf", await writeProof(job, previews));
  root.addFile(files.backPrint, writeLines(job.backPrints.map(({ name }) => name)));
  const texts = personalTextLines(job);
  if (texts.length > 0) root.addFile(files.personalTexts, writeLines(texts));
  await addArtwork(root, job);
  return root.entries;
}

/** The order export: the class's own lists, and the shop's files. */
export async function printerFiles(
  job: DrawnJob,
  previews: Map<string, Buffer>,
): Promise<ZipEntry[]> {
  const root = new Folder();
  const { files } = WORDS[job.language];
  const orders = orderTable(job);
  root.addFile("orders.csv", writeCsv(orders, job.language));
  root.addFile(files.workbook, await writeWorkbook(job, orders));
  root.addFile(files.handOut, await writeHandOutList(job));
  return [...root.entries, ...(await printerPack(job, previews))];
}
