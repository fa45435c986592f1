import { StartError } from "../../config/startError";
import { MIGRATIONS } from "../migrations";
import { lock, type Database } from "./database";

/**
 * Applies the missing migrations, all or none. Kysely's own migrator runs SQLite's outside a
 * transaction, where a crash would leave half a schema.
 */
export function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  return database.write(async (db) => {
    await lock(db, "migrations");
    await db.schema
      .createTable("migrations")
      .ifNotExists()
      .addColumn("name", "text", (column) => column.primaryKey())
      .execute();
    const rows = await db.selectFrom("migrations").select("name").execute();
    const applied = new Set(rows.map(({ name }) => name));
    if ([...applied].some((name) => !(name in migrations))) {
      throw new StartError("The database is from a newer Yearbook Planner; install that version.");
    }
    for (const [name, up] of Object.entries(migrations)) {
      if (applied.has(name)) continue;
      await up(db);
      await db.insertInto("migrations").values({ name }).execute();
    }
  });
}
