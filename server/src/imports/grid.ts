import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { foldText } from "@yearbook/common/rules/mottos/fold";

export type GridCell = string | Date;

/** Rows as a spreadsheet numbers them: empty ones are kept. */
export type Grid = GridCell[][];

/** For each field, the headings that mean it. A last resort does so only if no other column does. */
export type Headings<Field extends string> = Record<
  Field,
  readonly (string | { lastResort: string })[]
>;

export const HEADER_WITHIN_ROWS = 30;

export const tooBig = () =>
  new Refusal("import_too_big", {
    rows: MOTTO_LIMITS.importRows,
    columns: MOTTO_LIMITS.importColumns,
    sheets: MOTTO_LIMITS.importSheets,
    megabytes: MOTTO_LIMITS.importUnpackedBytes / 2 ** 20,
  });

export interface Header<Field extends string> {
  index: number;
  /** By column; undefined where the heading means nothing to us. */
  fields: (Field | undefined)[];
  known: number;
}

/** Finds the row that names the most columns, `required` among them: a title may stand above it. */
export function headerFinder<Field extends string>(headings: Headings<Field>, required: Field) {
  const fieldByName = new Map(
    (Object.keys(headings) as Field[]).flatMap((field) =>
      headings[field].map((name) => {
        const isLastResort = typeof name !== "string";
        return [foldText(isLastResort ? name.lastResort : name), { field, isLastResort }] as const;
      }),
    ),
  );
  return (grid: Grid): Header<Field> | undefined =>
    grid
      .slice(0, HEADER_WITHIN_ROWS)
      .map((cells, index) => {
        const meanings = cells
          .slice(0, MOTTO_LIMITS.importColumns)
          .map((cell) => fieldByName.get(foldText(String(cell))));
        const fields = meanings.map((meaning) =>
          meaning?.isLastResort &&
          meanings.some((other) => other?.field === meaning.field && !other.isLastResort)
            ? undefined
            : meaning?.field,
        );
        return { index, fields, known: fields.filter(Boolean).length };
      })
      .filter(({ fields }) => fields.includes(required))
      .sort((a, b) => b.known - a.known)[0];
}
