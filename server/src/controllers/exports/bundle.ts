import type * as api from "@yearbook/common/endpoints/exports";
import { EXPORT_KINDS, type ExportKind } from "@yearbook/common/schemas/exports";
import { wallClockAt } from "@yearbook/common/rules/wallClock";
import { breathe } from "../../adapters/breathe";
import { downloadName } from "../../exports/downloadName";
import { Folder, type ZipEntry } from "../../exports/folder";
import { EXPORTERS } from "../../exports/kinds";
import { listTitle } from "../../exports/printer/job";
import { WORDS } from "../../exports/printer/words";
import type { LongTable } from "../../exports/table";
import { workbookParts } from "../../exports/workbookParts";
import { csvPieces } from "../../exports/writers/csv";
import { tableSheet } from "../../exports/writers/xlsx";
import { heldBytesOf, pack, writeZip } from "../../exports/writers/zip";
import { classById } from "../../models/classes";
import type { BundleKind } from "../../models/exports/downloadLinks";
import { withWorker, type RunTask } from "../../workers/pool";
import type { Download, SlowController } from "../call";
import { roundIdIn } from "../clothing/roundMeant";
import { printerEntries } from "./drawnJob";
import { issueList, stillAllowed, type ExportCall } from "./lists";

const BUNDLE_WORDS = {
  en: {
    subject: "Yearbook",
    missingFile: "MISSING-FILES.txt",
    missing: "These files could not be read. Unless they were just deleted, please export again.",
  },
  de: {
    subject: "Jahrbuch",
    missingFile: "FEHLENDE-DATEIEN.txt",
    missing:
      "Diese Dateien ließen sich nicht lesen. Falls sie nicht gerade gelöscht wurden, exportiere bitte noch einmal.",
  },
};

/** Reads every kind but orders as of one instant, one at a time, and gives their stored files. */
async function readTables(
  { services, classId, language, now }: ExportCall,
  kinds: readonly BundleKind[],
  use?: (kind: ExportKind, table: LongTable) => Promise<unknown>,
): Promise<ZipEntry[]> {
  const uploads = new Folder();
  await services.database.snapshot(async (db) => {
    const { timeZone } = await classById(db, classId);
    for (const kind of EXPORT_KINDS) {
      if (kind === "orders" || !kinds.includes(kind)) continue;
      await breathe();
      const folder = uploads.addFolder(kind);
      const table = await EXPORTERS[kind]({ db, classId, language, now, timeZone, folder });
      await use?.(kind, table);
    }
  });
  return uploads.entries;
}

/** It waits for the class's turn like the export, which bounds the rows in memory. */
export const uploadsOf = (call: ExportCall, kinds: readonly BundleKind[]) =>
  withWorker(call.classId, () => readTables(call, kinds));

export const yearbookFileName = async ({ db, classId, language }: ExportCall) =>
  downloadName(BUNDLE_WORDS[language].subject, await classById(db, classId), ".zip");

/** Checks access once it is the export's turn, and gives a call that only reads. */
type Admit = () => Promise<ExportCall>;

async function writeBundle(kinds: readonly BundleKind[], call: ExportCall, run: RunTask) {
  const { services, language, now, classId } = call;
  const { files, log } = services;
  const forShop = kinds.includes("printerPack");
  const job = forShop || kinds.includes("orders") ? await issueList(call) : undefined;
  const root = new Folder();
  const uploads = await readTables(call, kinds, async (kind, table) => {
    const workbooks: Buffer[] = [];
    // A long table can be read only once, so each part goes into both files.
    async function* parts() {
      for await (const part of workbookParts(table)) {
        workbooks.push(await run("writeXlsx", [tableSheet(kind, part)], language));
        yield part.rows;
      }
    }
    const csv = csvPieces({ columns: table.columns, rows: [], parts: parts() }, language);
    root.addFile(`${kind}.csv`, await pack(csv));
    for (const workbook of workbooks) root.addFile(`${kind}.xlsx`, workbook);
  });
  const schoolClass = await classById(call.db, classId);
  const subject = forShop ? WORDS[language].printOrder : WORDS[language].orders;
  const fileName =
    job && root.entries.length === 0
      ? downloadName(`${subject} ${listTitle(job)}`, schoolClass, ".zip")
      : await yearbookFileName(call);

  const printed = job ? await printerEntries(services, run, job, forShop) : [];
  const entries = [...root.entries, ...printed, ...uploads];
  const words = BUNDLE_WORDS[language];
  const body = writeZip(entries, {
    files,
    date: wallClockAt(now, schoolClass.timeZone),
    reportMissing(missing) {
      log.warn({ err: missing[0]?.error, files: missing.length }, "an export lacks files");
      const lines = [words.missing, "", ...missing.map(({ path }) => path), ""];
      return { path: words.missingFile, content: Buffer.from(lines.join("\r\n")) };
    },
  });
  return { fileName, body, heldBytes: heldBytesOf(entries) };
}

export const exportBundle = (classId: string, kinds: readonly BundleKind[], admit: Admit) =>
  withWorker(classId, async (run): Promise<Download> => writeBundle(kinds, await admit(), run));

export const createExport: SlowController<typeof api.createExport> = (call) =>
  exportBundle(call.classId, call.body.kinds, () => stillAllowed(call, roundIdIn(call)));
