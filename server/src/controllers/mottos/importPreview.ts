import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { refusalText } from "@yearbook/common/refusals/refusal";
import { foldText } from "@yearbook/common/rules/mottos/fold";
import { lookAlikeFinder } from "@yearbook/common/rules/mottos/likeness";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { MOTTO_COLUMNS, mottoCell } from "../../exports/mottoTable";
import { planImport, type Plan } from "../../imports/mottoPlan";
import { readSpreadsheet, type Spreadsheet } from "../../imports/spreadsheet";

type Sheet = Spreadsheet<keyof Motto>;

const { previewCellLength } = MOTTO_LIMITS;
const shortened = (text: string) =>
  text.length > previewCellLength ? `${text.slice(0, previewCellLength)}…` : text;

/** Its titles stand under "Name", and nothing else in it speaks of mottos. */
const looksLikePeople = ({ headings }: Sheet) =>
  foldText(headings.title ?? "") === "name" && !headings.tags && !headings.description;

/** What a plan would do, for the operator to judge. */
function previewOf(sheet: Sheet, plan: Plan, archive: readonly Motto[], language: Language) {
  const listed = <Row>(rows: Row[]) => rows.slice(0, MOTTO_LIMITS.previewRows);
  const textsByRow = new Map(sheet.rows.map(({ row, texts }) => [row, texts]));
  const fileRow = (row: number) => ({
    row,
    cells: (textsByRow.get(row) ?? []).flatMap((text, at) =>
      text ? { column: shortened(sheet.names[at] ?? ""), text: shortened(text) } : [],
    ),
  });
  const lookAlikes = lookAlikeFinder(archive, ({ title }) => title);
  const { added, changed, wrong, unchanged } = plan;
  return {
    counts: { added: added.length, changed: changed.length, wrong: wrong.length, unchanged },
    added: listed(added).map(({ row, fields: { title } }) => ({
      ...fileRow(row),
      title,
      looksLike: lookAlikes(title, 1)[0]?.title,
    })),
    changed: listed(changed).map(({ row, before, after, differing }) => ({
      ...fileRow(row),
      title: before.title,
      changes: differing.map((field) => ({
        field,
        before: mottoCell(before, field, language),
        after: mottoCell(after, field, language),
      })),
    })),
    wrong: listed(wrong).map(({ row, code, details }) => ({
      ...fileRow(row),
      code,
      message: refusalText(code, language, details),
    })),
    ignoredColumns: sheet.ignoredColumns,
    looksLikePeople: looksLikePeople(sheet),
  };
}

export async function examineImport(bytes: Buffer, archive: readonly Motto[], language: Language) {
  const sheet = await readSpreadsheet(bytes, MOTTO_COLUMNS, "title");
  const plan = planImport(sheet, archive);
  return { plan, preview: previewOf(sheet, plan, archive, language) };
}
