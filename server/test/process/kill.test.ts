import { join } from "node:path";
import { expect, test } from "vitest";
import { isSoundSqlite } from "../../src/models/database/sqliteFile";
import { orderLoad } from "../orderLoad";
import type { ServerProcess } from "../realServer";
import { scratchProcess, scratchServer } from "../scratch";
import { exactly, openRealShop } from "../realShop";

const ROUNDS = 50;

test(
  "kill -9 under load loses no confirmed order and doubles none",
  { timeout: 600_000 },
  async () => {
    const first = await scratchServer();
    const shop = await openRealShop(first.people, 24);
    const load = orderLoad(shop);
    let server: ServerProcess = first;

    for (let round = 0; round < ROUNDS; round++) {
      await load.burst(1 + ((round * 7) % 30), () => server.stop("SIGKILL"));
      server = await scratchProcess(first.settings);
      shop.moveTo(server.url);
    }

    expect(await load.retry()).toBe(0);
    expect(await shop.stored()).toEqual(exactly(load.confirmed));
    expect(load.failures.length).toBeGreaterThanOrEqual(ROUNDS);
    expect(load.failures.filter(({ status }) => status !== 0)).toEqual([]);
    expect(isSoundSqlite(join(first.dataDir, "yearbook.sqlite"))).toBe(true);
  },
);
