import { CompiledQuery } from "kysely";
import type { Tables } from "../tables";
import { inSlices, isPostgres, type Db } from "./database";

/** Inserts whole rows, in the order given. Kysely would take longer to build this than it runs. */
export function insertMany<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Tables[Name][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Name] & string)[];
  const into = `insert into "${table}" ("${columns.join('", "')}") values `;
  const numbered = isPostgres(db);
  return inSlices(rows, (slice) => {
    const values: unknown[] = [];
    const tuples = slice.map((row) => {
      const marks = columns.map((column) => {
        values.push(row[column]);
        return numbered ? `$${values.length}` : "?";
      });
      return `(${marks.join()})`;
    });
    return db.executeQuery(CompiledQuery.raw(into + tuples.join(), values));
  });
}
