import { requestCode } from "@yearbook/common/endpoints/accounts";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { expect, test } from "vitest";
import { readSettings } from "../../src/config/settings";
import { startWorld, type World } from "../world";

const direct = await startWorld();
const proxied = await startWorld({ settings: readSettings({ TRUST_PROXY: "loopback" }) });

/** Uses up one forwarded address's allowance, then asks as each of these. */
async function statusesAfterLimit(
  { people, services }: World,
  forwarded: string[],
  first = "198.51.100.1",
) {
  const ask = async (header: string, n: number) => {
    const args = { body: { email: `${n}@example.org` }, headers: { "x-forwarded-for": header } };
    return (await people.stranger().send(requestCode, args)).status;
  };
  await services.database.write((db) => db.deleteFrom("rateCounts").execute());
  await ask(first, -1);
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

test("an IPv6 /64 is one network, however it is written", async () => {
  const forwarded = ["2001:DB8:0:7:aaaa::2", "2001:0db8:0000:0007::3", "2001:db8:0:8::1"];
  expect(await statusesAfterLimit(proxied, forwarded, "2001:db8:0:7::1")).toEqual([429, 429, 200]);
});

test("IPv4 addresses in IPv6 form stay apart", async () => {
  const forwarded = ["203.0.113.1", "::ffff:203.0.113.2"];
  expect(await statusesAfterLimit(proxied, forwarded, "::ffff:203.0.113.1")).toEqual([429, 200]);
});
