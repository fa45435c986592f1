import { sql, type SelectQueryBuilder } from "kysely";
import { breathe } from "../../adapters/breathe";

/** Reads more rows than one query should, oldest first, and lets other requests through between. */
export async function inPages<Schema, Table extends keyof Schema, Row extends { id: string }>(
  size: number,
  idColumn: string,
  query: SelectQueryBuilder<Schema, Table, Row>,
): Promise<Row[]> {
  const id = sql.ref(idColumn);
  const rows: Row[] = [];
  for (;;) {
    const next = query
      .where(id, ">", rows.at(-1)?.id ?? "")
      .orderBy(id)
      .limit(size);
    const page = (await next.execute()) as Row[];
    rows.push(...page);
    if (page.length < size) return rows;
    await breathe();
  }
}

/** Cuts rows that were read with a limit of `size + 1` down to a page. */
export function asPage<Row>(rows: Row[], size: number, cursorOf: (row: Row) => string) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last ? cursorOf(last) : null };
}
