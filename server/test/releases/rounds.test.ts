import { readFileSync } from "node:fs";
import { join } from "node:path";
import { listItems, updateItem } from "@yearbook/common/endpoints/clothing";
import { getOverview, listHandOuts } from "@yearbook/common/endpoints/printer";
import { listRounds, startRound } from "@yearbook/common/endpoints/rounds";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { openSqlite } from "../../src/models/database/sqlite";
import { Caller } from "../../src/standIn/caller";
import { startStandIn } from "../../src/standIn/standIn";
import { exportOf } from "../exportFiles";
import { scratchFolder } from "../scratch";
import { one } from "../shop";

const read = (name: string) => readFileSync(join(import.meta.dirname, name), "utf8");

/** The row that 1.1.0 stored on closing each fixture's ordering and exporting its orders. */
const LISTS = JSON.parse(read("lastLists.json"));

test.each(Object.keys(LISTS))(
  "%s becomes round 1, and its last list stays current",
  async (release) => {
    const { secret, classId, token, now } = JSON.parse(read(`${release}.json`));
    const file = join(scratchFolder(), "yearbook.sqlite");
    const old = new Sqlite(file).exec(`pragma synchronous = off; ${read(`${release}.sql`)};
    update clothingRounds set deadline = '${now}';
    insert into handOuts select id, version from orders where status = 'active' limit 1;
    insert into guests values ('gone', '${classId}', '', 'Without Order');`);
    old
      .prepare(
        "insert into printerLists values (:id, :classId, :number, :fingerprint, :counts, :createdAt)",
      )
      .run(LISTS[release]);
    const pieces = old
      .prepare("select sum(quantity) from orders where status = 'active'")
      .pluck()
      .get();
    const details = old.prepare("select contact, deliveryDate, note from printerDetails").get();
    old.close();

    const database = openSqlite(file);
    const standIn = await startStandIn({ database, secret, clock: () => now });
    onTestFinished(standIn.close);
    const organiser = Object.assign(new Caller(standIn.url, token), { classId });
    const { items: rounds } = await organiser.call(listRounds);
    expect(rounds).toMatchObject([{ deadline: now, state: "closed", listedAt: now }]);
    const guests = await database.read.selectFrom("guests").select("surname").execute();
    expect(guests).toEqual([{ surname: "Lehmann" }]);

    const current = {
      pieces,
      details,
      piecesHandedOut: 1,
      lists: [{ number: 1, outdated: false }],
    };
    expect(await organiser.call(getOverview)).toMatchObject(current);
    expect((await exportOf(organiser)).csv("orders.csv")).toHaveLength(pieces as number);
    const [hoodie] = (await organiser.call(listItems)).items;
    await organiser.call(startRound, { body: { name: "Reorder", copyItemIds: [hoodie.id] } });
    const query = { roundId: rounds[0].id };
    expect(await organiser.call(getOverview, { query })).toMatchObject(current);
    expect((await organiser.call(listHandOuts)).items).toEqual([]);

    await organiser.call(updateItem, { ...one(hoodie), body: { articleNumber: "HD-300" } });
    expect((await organiser.call(getOverview, { query })).changesSinceLastList.facts).toEqual([
      { kind: "articleNumber", subject: "Hoodie", from: "HD-280", to: "HD-300" },
    ]);
  },
);
