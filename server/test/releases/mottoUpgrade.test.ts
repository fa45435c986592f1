import { readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { SHIPPED_MOTTOS } from "../../src/controllers/mottos/shipped";
import { openSqlite } from "../../src/models/database/sqlite";
import { allMottos } from "../../src/models/mottos";
import { startStandIn } from "../../src/standIn/standIn";
import { scratchFolder } from "../scratch";

const read = (name: string) => readFileSync(join(import.meta.dirname, name), "utf8");
const [EDITED, REMOVED, EDITED_AND_RETIRED] = ["de-abitar", "de-abikalypse", "de-escape-abi"];

test.each(["1.0.0", "1.1.0"])("%s gets today's mottos, around the operator's", async (release) => {
  const { secret, now } = JSON.parse(read(`${release}.json`));
  const file = join(scratchFolder(), "yearbook.sqlite");
  const old = new Sqlite(file).exec(`pragma synchronous = off; ${read(`${release}.sql`)};
    update mottos set description = 'Ours' where id = '${EDITED}';
    update mottos set tags = '["food"]' where id = '${EDITED_AND_RETIRED}';
    delete from mottos where id = '${REMOVED}';
    update ideas set mottoId = 'de-abi-uno' where id = (select min(id) from ideas);`);
  const ideas = old.prepare("select id, text, subline, mottoId from ideas order by id").all();
  const own = old
    .prepare(
      "select id, title, description from mottos where id in (?, ?) or id not in (select id from shippedMottos)",
    )
    .all(EDITED, EDITED_AND_RETIRED) as { id: string }[];
  old.close();

  const database = openSqlite(file);
  onTestFinished((await startStandIn({ database, secret, clock: () => now })).close);

  const byId = (mottos: { id: string }[]) => mottos.toSorted((a, b) => a.id.localeCompare(b.id));
  const shipped = SHIPPED_MOTTOS.filter(({ id }) => id !== EDITED && id !== REMOVED);
  expect(own).toHaveLength(3);
  expect(byId(await allMottos(database.read))).toMatchObject(byId([...shipped, ...own]));
  const saved = database.read.selectFrom("ideas").select(["id", "text", "subline", "mottoId"]);
  expect(await saved.orderBy("id").execute()).toEqual(ideas);
});
