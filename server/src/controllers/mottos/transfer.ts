import type * as api from "@yearbook/common/endpoints/mottos";
import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { Refusal, refusalText } from "@yearbook/common/refusals/refusal";
import { lookAlikeFinder } from "@yearbook/common/rules/mottos/likeness";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { MOTTO_COLUMNS, mottoCell, mottoTable } from "../../exports/mottoTable";
import { CSV_TYPE, writeCsv } from "../../exports/writers/csv";
import { XLSX_TYPE, tableSheet, writeXlsx } from "../../exports/writers/xlsx";
import { planImport, type Plan } from "../../imports/mottoPlan";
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

function describePlan(plan: Plan, archive: readonly Motto[], language: Language) {
  const listed = <Row>(rows: Row[]) => rows.slice(0, MOTTO_LIMITS.previewRows);
  const lookAlikes = lookAlikeFinder(archive, ({ title }) => title);
  const { added, changed, wrong, unchanged } = plan;
  return {
    counts: { added: added.length, changed: changed.length, wrong: wrong.length, unchanged },
    added: listed(added).map(({ row, fields: { title } }) => ({
      row,
      title,
      looksLike: lookAlikes(title, 1)[0]?.title,
    })),
    changed: listed(changed).map(({ row, before, after, differing }) => ({
      row,
      title: before.title,
      changes: differing.map((field) => ({
        field,
        before: mottoCell(before, field, language),
        after: mottoCell(after, field, language),
      })),
    })),
    wrong: listed(wrong).map(({ row, code, details }) => ({
      row,
      code,
      message: refusalText(code, language, details),
    })),
    ignoredColumns: plan.ignoredColumns,
  };
}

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
  return { version, applied: Boolean(apply), ...describePlan(plan, mottos, call.language) };
};
