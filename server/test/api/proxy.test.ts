import { requestCode } from "@yearbook/common/endpoints/accounts";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { expect, test } from "vitest";
import { readSettings } from "../../src/config/settings";
import { startWorld, type World } from "../world";

const direct = await startWorld();
const proxied = await startWorld({ settings: readSettings({ TRUST_PROXY: "loopback" }) });

/** Uses up one forwarded address's allowance, then asks as each of these. */
async function statusesAfterLimit({ people, services }: World, forwarded: string[]) {
  const ask = async (header: string, n: number) => {
    const args = { body: { email: `${n}@example.org` }, headers: { "x-forwarded-for": header } };
    return (await people.stranger().send(requestCode, args)).status;
  };
  await ask("198.51.100.1", -1);
  const count = ACCOUNT_LIMITS.codesPerNetwork;
  await services.database.write((db) => db.updateTable("rateCounts").set({ count }).execute());
  return Promise.all(forwarded.map(ask));
}

test("behind a trusted proxy, only the address that the proxy added counts", async () => {
  const forwarded = ["198.51.100.1", "198.51.100.2", "198.51.100.2, 198.51.100.1"];
  expect(await statusesAfterLimit(proxied, forwarded)).toEqual([429, 200, 429]);
});

test("by default, a forwarded address is not believed", async () => {
  expect(await statusesAfterLimit(direct, ["198.51.100.2"])).toEqual([429]);
});
