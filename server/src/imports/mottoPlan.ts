import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import { tagKey } from "@yearbook/common/rules/mottos/themes";
import { mottoFieldsSchema, type Motto, type MottoFields } from "@yearbook/common/schemas/mottos";
import { readMottoRow, type RowFields, type RowProblem } from "./mottoRow";
import type { Spreadsheet, SpreadsheetRow } from "./spreadsheet";

export interface Plan {
  added: { row: number; fields: RowFields }[];
  changed: { row: number; before: Motto; after: Motto; differing: (keyof MottoFields)[] }[];
  unchanged: number;
  wrong: (RowProblem & { row: number })[];
}

const FIELDS = mottoFieldsSchema.keyof().options;

const comparable = (motto: Motto, field: keyof MottoFields) =>
  field === "tags" ? motto.tags.map(tagKey).join() : String(motto[field]);

/** What a file would do. A row means the entry with its ID, or else the one with its title. */
export function planImport(sheet: Spreadsheet<keyof Motto>, archive: readonly Motto[]): Plan {
  const { headings } = sheet;
  const plan: Plan = { added: [], changed: [], unchanged: 0, wrong: [] };
  const byId = new Map(archive.map((motto) => [motto.id, motto]));
  const byTitle = new Map<string, Motto | "several">();
  for (const motto of archive) {
    const key = sameTextKey(motto.title);
    byTitle.set(key, byTitle.has(key) ? "several" : motto);
  }
  const firstRows = new Map<Motto | string, number>();

  function planRow(sheetRow: SpreadsheetRow<keyof Motto>): RowProblem | undefined {
    const { row, cells } = sheetRow;
    const named = byId.get(String(cells.id ?? "").trim());
    const fields = readMottoRow(sheetRow, headings, named);
    if ("code" in fields) return fields;
    const titleKey = sameTextKey(fields.title);
    const before = named ?? byTitle.get(titleKey);
    if (before === "several") return { code: "import_row_ambiguous" };
    const first = firstRows.get(before ?? titleKey);
    if (first) return { code: "import_row_repeated", details: { first } };
    firstRows.set(before ?? titleKey, row);

    if (!before) return void plan.added.push({ row, fields });
    const after = { ...before, ...fields };
    const differing = FIELDS.filter((key) => comparable(before, key) !== comparable(after, key));
    if (differing.length > 0) plan.changed.push({ row, before, after, differing });
    else plan.unchanged++;
    return undefined;
  }

  for (const sheetRow of sheet.rows) {
    const { row } = sheetRow;
    const problem = planRow(sheetRow);
    if (problem) plan.wrong.push({ row, code: problem.code, details: { ...problem.details, row } });
  }
  return plan;
}
