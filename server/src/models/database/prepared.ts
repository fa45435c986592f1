import type { Compilable, CompiledQuery } from "kysely";
import { isPostgres, type Db } from "./database";

const MARK = "\0";
const placeholders = new Proxy({}, { get: (_, name) => MARK + String(name) });

/**
 * For hot paths, where building a query costs more than running it: builds it once per dialect.
 * `build` receives placeholders, so it may pass `values` on but not inspect or spread them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();
  return async (db, values) => {
    const dialect = isPostgres(db);
    let query = byDialect.get(dialect);
    if (!query) {
      query = build(db, placeholders as Values).compile();
      byDialect.set(dialect, query);
    }
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === "string" && parameter.startsWith(MARK)
        ? values[parameter.slice(1) as keyof Values]
        : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
