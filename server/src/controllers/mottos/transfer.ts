import type * as api from "@yearbook/common/endpoints/mottos";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { mottoTable } from "../../exports/mottoTable";
import { CSV_TYPE } from "../../exports/writers/csv";
import { XLSX_TYPE, tableSheet } from "../../exports/writers/xlsx";
import { archiveVersion } from "../../models/mottos";
import { withWorker } from "../../workers/pool";
import type { SlowController } from "../call";
import { newMotto, saveWithinLimits } from "./curate";
import { currentArchive } from "./currentArchive";

/** All operators together take turns at the workers as one class does. */
const OPERATORS = "operators";

export const exportMottos: SlowController<typeof api.exportMottos> = async (call) => {
  const { language, query } = call;
  const table = mottoTable((await currentArchive(call)).mottos, language);
  const fileName = `mottos-${call.now.slice(0, 10)}.${query.format}`;
  if (query.format === "csv") {
    const body = await withWorker(OPERATORS, (run) => run("writeCsv", table, language));
    return { fileName, contentType: CSV_TYPE, body };
  }
  const sheets = [tableSheet("Mottos", table)];
  const body = await withWorker(OPERATORS, (run) => run("writeXlsx", sheets, language));
  return { fileName, contentType: XLSX_TYPE, body };
};

export const importMottos: SlowController<typeof api.importMottos> = async (call) => {
  // The file is let go first, so that no other upload waits for a worker.
  const bytes = await call.file.use(async (whole) => whole);
  const { version, mottos } = await currentArchive(call);
  const { plan, preview } = await withWorker(OPERATORS, (run) =>
    run("examineImport", bytes, mottos, call.language),
  );
  const { apply } = call.body;
  if (apply) {
    const [problem] = plan.wrong;
    if (problem) throw new Refusal(problem.code, problem.details);
    await call.write(async ({ db }) => {
      if (apply !== version || (await archiveVersion(db)) !== version) {
        throw new Refusal("import_outdated");
      }
      await saveWithinLimits(db, [
        ...plan.added.map(({ fields }) => newMotto(fields)),
        ...plan.changed.map(({ after }) => after),
      ]);
    });
  }
  return { version, applied: Boolean(apply), ...preview };
};
