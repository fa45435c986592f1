import type * as api from "@yearbook/common/endpoints/exports";
import { EXPORT_KINDS, type ExportKind } from "@yearbook/common/schemas/exports";
import { wallClockAt } from "@yearbook/common/rules/wallClock";
import { downloadName } from "../../exports/downloadName";
import { Folder } from "../../exports/folder";
import { EXPORTERS } from "../../exports/kinds";
import { listTitle } from "../../exports/printer/job";
import { WORDS } from "../../exports/printer/words";
import { writeZip } from "../../exports/writers/zip";
import { classById } from "../../models/classes";
import { withWorker, type RunTask } from "../../workers/pool";
import type { Download, Services, SlowController } from "../call";
import { roundIdIn } from "../clothing/roundMeant";
import { issueList, type ExportCall } from "./lists";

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

/** The rows and stored files of every kind but orders. */
export async function gatherContent(call: ExportCall, kinds: readonly ExportKind[]) {
  const { db, classId, language, now } = call;
  const schoolClass = await classById(db, classId);
  const uploads = new Folder();
  const tables = [];
  for (const kind of EXPORT_KINDS) {
    if (kind === "orders" || !kinds.includes(kind)) continue;
    const folder = uploads.addFolder(kind);
    const context = { db, classId, language, now, timeZone: schoolClass.timeZone, folder };
    tables.push({ kind, table: await EXPORTERS[kind](context) });
  }
  const fileName = downloadName(BUNDLE_WORDS[language].subject, schoolClass, ".zip");
  return { schoolClass, language, now, tables, uploads: uploads.entries, fileName };
}

/** All of the export that comes from the database, and every refusal. Needs the class's lock. */
export async function gatherBundle(call: ExportCall, kinds: readonly ExportKind[]) {
  const job = kinds.includes("orders") ? await issueList(call) : undefined;
  const content = await gatherContent(call, kinds);
  if (!job || content.tables.length > 0) return { ...content, job };
  const words = WORDS[call.language];
  const subject = `${words.orders} ${listTitle(job)}`;
  return { ...content, job, fileName: downloadName(subject, job.schoolClass, ".zip") };
}

type Bundle = Awaited<ReturnType<typeof gatherBundle>>;

async function streamBundle(
  { files, log }: Services,
  run: RunTask,
  bundle: Bundle,
): Promise<Download> {
  const { language, job, schoolClass } = bundle;
  const words = BUNDLE_WORDS[language];
  const root = new Folder();
  for (const { kind, table } of bundle.tables) {
    root.addFile(`${kind}.csv`, await run("writeCsv", table, language));
  }
  const printed = job ? await run("printerFiles", job) : [];
  const body = writeZip([...root.entries, ...printed, ...bundle.uploads], {
    files,
    date: wallClockAt(bundle.now, schoolClass.timeZone),
    reportMissing(missing) {
      log.warn({ err: missing[0]?.error, files: missing.length }, "an export lacks files");
      const lines = [words.missing, "", ...missing.map(({ path }) => path), ""];
      return { path: words.missingFile, content: Buffer.from(lines.join("\r\n")) };
    },
  });
  return { fileName: bundle.fileName, body };
}

export const exportBundle = (services: Services, classId: string, gather: () => Promise<Bundle>) =>
  withWorker(classId, async (run) => streamBundle(services, run, await gather()));

export const createExport: SlowController<typeof api.createExport> = (call) =>
  exportBundle(call.services, call.classId, () =>
    call.write((locked) => gatherBundle({ ...locked, roundId: roundIdIn(call) }, call.body.kinds)),
  );
