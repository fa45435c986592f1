import { readFileSync } from "node:fs";
import { join } from "node:path";
import { correctName, listNames } from "@yearbook/common/endpoints/backPrint";
import { getRoster } from "@yearbook/common/endpoints/orders";
import { getOverview } from "@yearbook/common/endpoints/printer";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { openSqlite } from "../../src/models/database/sqlite";
import { Caller } from "../../src/standIn/caller";
import { startStandIn } from "../../src/standIn/standIn";
import { scratchFolder } from "../scratch";
import { one } from "../shop";

const read = (name: string) => readFileSync(join(import.meta.dirname, name), "utf8");

test("every back-print choice of 1.1.0 is kept, and the next correction is told", async () => {
  const { secret, classId, token, now } = JSON.parse(read("1.1.0.json"));
  const file = join(scratchFolder(), "yearbook.sqlite");
  const old = new Sqlite(file).exec(`pragma synchronous = off; ${read("1.1.0.sql")};
    update clothingRounds set deadline = '${now}'; delete from clothingAnswers;
    insert into printerLists values ('list', '${classId}', 1, '', '[]', '${now}');`);
  const members = old
    .prepare(
      `select userId, coalesce(m.firstName, u.firstName) || ' ' || coalesce(m.surname, u.surname) as name
      from memberships m join users u on u.id = userId where classId = ? and removed = 0`,
    )
    .all(classId) as { userId: string; name: string }[];
  const choices = ["Leni", null, members[2].name];
  const choose = old.prepare("insert into clothingAnswers values (?, ?, 0, 1, ?)");
  choices.forEach((name, at) => choose.run(classId, members[at].userId, name));
  old.close();

  const standIn = await startStandIn({ database: openSqlite(file), secret, clock: () => now });
  onTestFinished(standIn.close);
  const organiser = Object.assign(new Caller(standIn.url, token), { classId });
  const { items: roster } = await organiser.call(getRoster);
  for (const [at, { userId, name }] of members.entries()) {
    const backPrintChosen = at < choices.length;
    expect(roster.find((each) => each.userId === userId)).toMatchObject({
      backPrintChosen,
      backPrintName: backPrintChosen ? choices[at] : name,
    });
  }

  const leni = (await organiser.call(listNames)).items.find(({ name }) => name === "Leni");
  await organiser.call(correctName, { ...one(leni), body: { name: "Lenchen" } });
  const { facts } = (await organiser.call(getOverview)).changesSinceLastList;
  expect(facts.map(({ from, to }) => [from, to])).toEqual([
    [null, null],
    ["Leni", "Lenchen"],
  ]);
});
