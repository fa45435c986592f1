import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import type { RefusalCode, RefusalDetails } from "@yearbook/common/refusals/refusal";
import { foldText } from "@yearbook/common/rules/mottos/fold";
import { parseKeywords } from "@yearbook/common/rules/mottos/keywords";
import { parseTags } from "@yearbook/common/rules/mottos/themes";
import { cleanLine, cleanParagraphs } from "@yearbook/common/rules/text";
import { newMottoSchema, type Motto, type MottoFields } from "@yearbook/common/schemas/mottos";
import type { Spreadsheet, SpreadsheetRow } from "./spreadsheet";

type Column = keyof Motto;
export type RowFields = Partial<MottoFields> & { title: string };

export interface RowProblem {
  code: RefusalCode;
  details?: RefusalDetails;
}

const GERMAN = /^(de|dede|deat|dech|deu|ger|german|deutsch)$/;
const ENGLISH = /^(en|engb|enus|eng|english|englisch)$/;
const YES = /^(yes|y|ja|j|true|wahr|x|1)$/;
const NO = /^(no|n|nein|false|falsch|0|-|–|)$/;

// What the CSV writer puts before a cell that would run as a formula.
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/;

const isFlag = (field: keyof MottoFields) => field === "trademark" || field === "classic";

/** A word that is not understood is passed on, for the schema to refuse. */
function valueOf(field: keyof MottoFields, text: string): unknown {
  if (field === "tags") return parseTags(text);
  if (field === "keywords") return parseKeywords(text);
  if (isFlag(field)) {
    const word = text.toLowerCase();
    return YES.test(word) || (NO.test(word) ? false : text);
  }
  if (field !== "language") return text;
  const word = foldText(text);
  return GERMAN.test(word) ? "de" : ENGLISH.test(word) ? "en" : text || undefined;
}

function problemWith(field: keyof MottoFields, column: string, value: string): RowProblem {
  const { titleLength, descriptionLength, tagLength, tagsPerMotto, keywordsPerMotto } =
    MOTTO_LIMITS;
  const details = { column, value: cleanLine(value).slice(0, tagLength) };
  if (field === "language") return { code: "import_row_language", details };
  if (isFlag(field)) return { code: "import_row_flag", details };
  if (field === "tags" || field === "keywords") {
    const count = field === "tags" ? tagsPerMotto : keywordsPerMotto;
    return { code: "import_row_tags", details: { column, count, limit: tagLength } };
  }
  if (!details.value) return { code: "import_row_empty", details };
  const limit = field === "title" ? titleLength : descriptionLength;
  return { code: "import_row_too_long", details: { column, limit } };
}

/** The fields that a row gives. `stored` is the entry that its ID names, if any. */
export function readMottoRow(
  { cells, overflows }: SpreadsheetRow<Column>,
  headings: Spreadsheet<Column>["headings"],
  stored: Motto | undefined,
): RowFields | RowProblem {
  if (overflows) return { code: "import_row_extra_cells" };
  const given: Partial<Record<keyof MottoFields, unknown>> = {};
  for (const field of newMottoSchema.keyof().options) {
    const cell = cells[field];
    if (cell instanceof Date) {
      return { code: "import_row_date", details: { column: headings[field] ?? "" } };
    }
    if (cell === undefined) continue;
    const text = cleanParagraphs(cell);
    const value = valueOf(
      field,
      text === String(stored?.[field]) ? text : text.replace(FORMULA_GUARD, ""),
    );
    if (value !== undefined) given[field] = value;
  }
  const result = newMottoSchema.safeParse(given);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path[0] as keyof MottoFields;
  return problemWith(field, headings[field] ?? "", String(cells[field] ?? ""));
}
