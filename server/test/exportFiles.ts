import { execFileSync, spawnSync } from "node:child_process";
import { createExport } from "@yearbook/common/endpoints/exports";
import type { ExportKind } from "@yearbook/common/schemas/exports";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import type { Caller } from "../src/standIn/caller";

/** CI installs it, so there its absence is a failure. */
export const hasPdfToText = Boolean(process.env.CI) || !spawnSync("pdftotext", ["-v"]).error;
export const NEEDS_PDFTOTEXT = "(skipped without pdftotext)";

/** The text as laid out, with single spaces and without direction marks or empty lines. */
export const pdfText = (input: Buffer): string =>
  execFileSync("pdftotext", ["-layout", "-", "-"], { input, encoding: "utf8" })
    .replace(/[\u202a-\u202e]/g, "")
    .split(/[\n\f]/)
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n");

export function openZip(zip: Uint8Array) {
  const files = unzipSync(zip);
  const bytes = (name: string) => Buffer.from(files[name]);
  return {
    names: Object.keys(files),
    bytes,
    text: (name: string) => bytes(name).toString(),
    pdf: (name: string) => pdfText(bytes(name)),
    /** The rows below the header. */
    csv: (name: string, delimiter = ","): string[][] =>
      parse(bytes(name), { bom: true, delimiter, from: 2 }),
    async workbook(name: string): Promise<Record<string, any[][]>> {
      const sheets = await readWorkbook(bytes(name));
      return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
    },
  };
}

export const exportOf = async (by: Caller, kinds: ExportKind[] = ["orders"], language = "en") =>
  openZip(
    await by.download(createExport, { body: { kinds }, headers: { "accept-language": language } }),
  );
