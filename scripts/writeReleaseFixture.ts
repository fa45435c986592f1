// Writes the demo class's database as SQL, and what the API said of it, for later releases to open.
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { version } from "../package.json";
import { openSqlite } from "../server/src/models/database/sqlite";
import { fillDemoClass } from "../server/src/standIn/demoClass";
import { startStandIn } from "../server/src/standIn/standIn";
import { everyRead } from "../server/test/everyRead";

const TARGET = join(import.meta.dirname, "../server/test/releases", version);
const SECRET = "the secret of a made-up class";

function asSql(file: string): string {
  const database = new Sqlite(file);
  const column = (query: string) => database.prepare(query).pluck().all() as string[];
  const inserts = column("select name from sqlite_schema where type = 'table'").flatMap((table) => {
    const values = column(`select 'quote("' || name || '")' from pragma_table_info('${table}')`);
    const rows = column(`select concat_ws(',', ${values.join()}) from "${table}"`);
    return rows.length > 0 ? [`insert into "${table}" values\n(${rows.join("),\n(")})`] : [];
  });
  // Indexes and triggers come after the rows, so that loading fires none.
  const definitions = (test: string) =>
    column(`select sql from sqlite_schema where sql not null and type ${test} 'table'`);
  const statements = [
    "pragma foreign_keys = off",
    ...definitions("="),
    ...inserts,
    ...definitions("<>"),
  ];
  database.close();
  return `${statements.join(";\n")};\n`;
}

const folder = mkdtempSync(join(tmpdir(), "yearbook-"));
const file = join(folder, "yearbook.sqlite");
const standIn = await startStandIn({ database: openSqlite(file), secret: SECRET });
const { organiser, classId } = await fillDemoClass(standIn);
await standIn.runJobs();
const now = standIn.now();
// The test asks with the clock stopped at this instant.
standIn.services.clock = () => now;
const replies: Record<string, unknown> = {};
const headers = { authorization: `Bearer ${organiser.token}` };
for (const { path } of await everyRead(standIn.services.database.read, classId)) {
  // A later release brings its own archive, which also changes the feed's stamp.
  if (path.startsWith("/mottos") || path === "/changes") continue;
  const reply = await fetch(standIn.url + path, { headers });
  if (reply.ok) replies[path] = await reply.json();
}
const facts = { secret: SECRET, now, classId, token: organiser.token, replies };
await standIn.close();

writeFileSync(`${TARGET}.sql`, asSql(file));
writeFileSync(`${TARGET}.json`, `${JSON.stringify(facts)}\n`);
rmSync(folder, { recursive: true });
console.log(`Wrote ${TARGET}.sql and .json`);
