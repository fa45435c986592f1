import * as api from "@yearbook/common/endpoints/sponsors";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();

test("the list is by name, and its totals follow every change", async () => {
  const { organiser } = await world.people.newClass([]);
  const add = (body) => organiser.call(api.createSponsor, { body });
  const zoo = await add({ name: "Zoo", amountCents: 100_00, paid: true });
  const oil = await add({ name: "Ölmühle", amountCents: 250_00, wantsCopy: true, note: "Call" });
  expect(await organiser.call(api.listSponsors)).toEqual({
    items: [oil, zoo],
    totals: { count: 2, totalCents: 350_00, paidCents: 100_00, copies: 1 },
  });

  await organiser.call(api.updateSponsor, { params: { id: oil.id }, body: { paid: true } });
  await organiser.call(api.deleteSponsor, { params: { id: zoo.id } });
  expect(await organiser.call(api.listSponsors)).toEqual({
    items: [{ ...oil, paid: true }],
    totals: { count: 1, totalCents: 250_00, paidCents: 250_00, copies: 1 },
  });
});

test.each([
  [{ amountCents: -1 }, "amountCents"],
  [{ amountCents: 99.5 }, "amountCents"],
  [{ amountCents: 2 ** 31 }, "amountCents"],
  [{ name: "  " }, "name"],
  [{ adSize: "double" }, "adSize"],
])("%j is refused by its field", async (change, field) => {
  const { organiser } = await world.people.newClass([]);
  const body: any = { name: "Zoo", amountCents: 100, ...change };
  const refusal = await organiser.refusal(api.createSponsor, { body });
  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining(field) });
});
