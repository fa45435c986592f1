import { closeRound } from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import { expect, onTestFinished, test } from "vitest";
import { openZip } from "../exportFiles";
import { startOwnPostgres } from "../ownPostgres";
import { behindPgBouncer, hasPgBouncer } from "../pgBouncer";
import { exactly, openRealShop } from "../realShop";
import { scratchServer } from "../scratch";

test("a class orders and exports through PgBouncer in transaction mode", async ({ skip }) => {
  skip(!process.env.CI && !hasPgBouncer, "needs PgBouncer and PostgreSQL's programs");
  const postgres = await startOwnPostgres();
  onTestFinished(postgres.close);
  const DATABASE_URL = await behindPgBouncer(await postgres.newDatabase("yearbook"));
  const server = await scratchServer({ DATABASE_URL });
  const shop = await openRealShop(server.people, 20);

  const twiceEach = [...shop.students, ...shop.students];
  const orders = await Promise.all(twiceEach.map((student) => shop.order(student)));
  expect(orders.filter(({ status }) => status !== 201)).toEqual([]);
  expect(await shop.stored()).toEqual(exactly(orders.map(({ id }) => id)));

  await shop.organiser.call(closeRound);
  const reply = await shop.organiser.send(createExport, { body: { kinds: ["orders"] } });
  expect(openZip(Buffer.from(await reply.arrayBuffer())).csv("orders.csv")).toHaveLength(40);
});
