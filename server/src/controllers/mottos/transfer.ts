import type * as api from "@yearbook/common/endpoints/mottos";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { MOTTO_COLUMNS, mottoTable } from "../../exports/mottoTable";
import { CSV_TYPE, writeCsv } from "../../exports/writers/csv";
import { XLSX_TYPE, tableSheet, writeXlsx } from "../../exports/writers/xlsx";
import { planImport } from "../../imports/mottoPlan";
import { previewOf } from "./importPreview";
import { readSpreadsheet } from "../../imports/spreadsheet";
import { archiveVersion } from "../../models/mottos";
import type { SlowController } from "../call";
import { newMotto, saveWithinLimits } from "./curate";
import { currentArchive } from "./currentArchive";

export const exportMottos: SlowController<typeof api.exportMottos> = async (call) => {
  const { language, query } = call;
  const table = mottoTable((await currentArchive(call)).mottos, language);
  const fileName = `mottos-${call.now.slice(0, 10)}.${query.format}`;
  if (query.format === "csv") {
    return { fileName, contentType: CSV_TYPE, body: writeCsv(table, language) };
  }
  const body = await writeXlsx([tableSheet("Mottos", table)], language);
  return { fileName, contentType: XLSX_TYPE, body };
};

export const importMottos: SlowController<typeof api.importMottos> = async (call) => {
  const sheet = await call.file.use((bytes) => readSpreadsheet(bytes, MOTTO_COLUMNS, "title"));
  const { version, mottos } = await currentArchive(call);
  const plan = planImport(sheet, mottos);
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
  return { version, applied: Boolean(apply), ...previewOf(sheet, plan, mottos, call.language) };
};
