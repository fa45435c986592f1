import type * as api from "@yearbook/common/endpoints/exports";
import { EXPORT_KINDS, type ExportKind } from "@yearbook/common/schemas/exports";
import { wallClockAt } from "@yearbook/common/rules/wallClock";
import { breathe } from "../../adapters/breathe";
import { downloadName } from "../../exports/downloadName";
import { Folder } from "../../exports/folder";
import { EXPORTERS } from "../../exports/kinds";
import { listTitle } from "../../exports/printer/job";
import { WORDS } from "../../exports/printer/words";
import type { LongTable } from "../../exports/table";
import { workbookParts } from "../../exports/workbookParts";
import { csvPieces } from "../../exports/writers/csv";
import { tableSheet } from "../../exports/writers/xlsx";
import { heldBytesOf, pack, writeZip } from "../../exports/writers/zip";
import { classById, classKey } from "../../models/classes";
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

/** The rows of every kind but orders, as of one instant, and their stored files. */
async function readTables(
  { services, classId, language, now }: ExportCall,
  kinds: readonly BundleKind[],
) {
  const uploads = new Folder();
  const tables = new Map<ExportKind, LongTable>();
  const wanted = EXPORT_KINDS.filter((kind) => kind !== "orders").filter((kind) =>
    kinds.includes(kind),
  );
  if (wanted.length > 0) {
    await services.database.hold(classKey(classId), async ({ read: db }) => {
      const { timeZone } = await classById(db, classId);
      for (const kind of wanted) {
        await breathe();
        const folder = uploads.addFolder(kind);
        tables.set(kind, await EXPORTERS[kind]({ db, classId, language, now, timeZone, folder }));
      }
    });
  }
  return { tables, uploads: uploads.entries };
}

/** It waits for the class's turn like the export, which bounds the rows in memory. */
export const uploadsOf = (call: ExportCall, kinds: readonly BundleKind[]) =>
  withWorker(call.classId, async () => (await readTables(call, kinds)).uploads);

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
  const { tables, uploads } = await readTables(call, kinds);
  for (const [kind, table] of tables) {
    root.addFile(`${kind}.csv`, await pack(csvPieces(table, language)));
    for (const part of workbookParts(table)) {
      root.addFile(`${kind}.xlsx`, await run("writeXlsx", [tableSheet(kind, part)], language));
    }
  }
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
