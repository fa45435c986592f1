import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { updateMember } from "@yearbook/common/endpoints/classes";
import * as clothing from "@yearbook/common/endpoints/clothing";
import { cancelOrder, updateParticipation, updateOrder } from "@yearbook/common/endpoints/orders";
import * as api from "@yearbook/common/endpoints/printer";
import { expect, test } from "vitest";
import { exportOf, hasPdfToText, NEEDS_PDFTOTEXT } from "../exportFiles";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const navy = (difference: number) => ({ item: "Hoodie", size: "M", colour: "Navy", difference });

/** Lena has ordered ten hoodies, and list 1 says so. */
async function afterFirstList() {
  const shop = await openShop(world);
  const { organiser, students } = shop;
  const placed = await shop.order(students[0], { quantity: 10 });
  await organiser.call(clothing.closeRound);
  await exportOf(organiser);
  const overview = () => organiser.call(api.getOverview);
  return {
    ...shop,
    placed,
    overview,
    lists: async () =>
      (await overview()).lists.map(
        (l) => `${l.number}: ${l.pieces}${l.outdated ? " outdated" : ""}`,
      ),
    async reopenedFor(work: () => Promise<unknown>) {
      await organiser.call(clothing.reopenRound);
      await work();
      await organiser.call(clothing.closeRound);
    },
  };
}

test("after one more order, list 2 shows the addition and list 1 is outdated", async () => {
  const { organiser, students, order, overview, lists, reopenedFor } = await afterFirstList();
  expect(await lists()).toEqual(["1: 10"]);
  await reopenedFor(() => order(students[1]));
  expect(await lists()).toEqual(["1: 10 outdated"]);
  expect((await overview()).changesSinceLastList.quantities).toEqual([navy(1)]);

  await Promise.all([exportOf(organiser), organiser.download(api.createPrinterSheet)]);
  expect(await lists()).toEqual(["2: 11", "1: 10 outdated"]);
  expect(await overview()).toMatchObject({
    changesSinceLastList: null,
    lists: [{ changes: { quantities: [navy(1)] } }, { changes: null }],
  });
});

test("the number rises only when the content has changed", async () => {
  const { organiser, students, order, placed, lists, reopenedFor } = await afterFirstList();
  await reopenedFor(async () => {
    await students[0].call(cancelOrder, one(placed));
    await order(students[0], { quantity: 10 });
  });
  await exportOf(organiser, ["orders", "quotes"], "de");
  expect(await lists()).toEqual(["1: 10"]);

  await reopenedFor(() =>
    students[1].call(updateParticipation, { body: { backPrintName: "Benny" } }),
  );
  await exportOf(organiser);
  expect(await lists()).toEqual(["2: 10", "1: 10 outdated"]);
});

test("renaming is told as such, and orders nothing twice", async () => {
  const { organiser, item, overview } = await afterFirstList();
  const colours = [{ id: item.colourOptions[0].id, name: "Oxford blue" }];
  await organiser.call(clothing.updateItem, { ...one(item), body: { colours } });
  expect((await overview()).changesSinceLastList).toEqual({
    quantities: [],
    renamed: [{ from: "Hoodie, Navy", to: "Hoodie, Oxford blue" }],
    texts: [],
    facts: [],
  });
});

test("a deleted account shows as a change, and leaves neither name nor contact", async () => {
  const { organiser, students, overview, classId } = await afterFirstList();
  const [lena] = students;
  await organiser.call(updateMember, {
    params: { userId: lena.userId },
    body: { role: "organiser" },
  });
  await lena.call(api.updatePrinterDetails, { body: { contact: "Lena Müller" } });
  await organiser.call(api.updatePrinterDetails, {
    body: { contact: "Lena Müller", note: "Soon" },
  });
  await exportOf(organiser);
  await lena.call(deleteMe, { body: {} });
  expect(await overview()).toMatchObject({
    changesSinceLastList: { quantities: [navy(-10)] },
    details: { contact: "", note: "Soon" },
  });
  const stored = (await world.dump()).printerLists.filter((list) => list.classId === classId);
  expect(stored).toHaveLength(2);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`Lena|Müller|${lena.userId}`));
});

test.skipIf(!hasPdfToText)(
  `a later sheet still tells of earlier changes ${NEEDS_PDFTOTEXT}`,
  async () => {
    const { organiser, students, order, reopenedFor } = await afterFirstList();
    await reopenedFor(() => order(students[1], { quantity: 2 }));
    expect((await exportOf(organiser)).pdf("printer-sheet.pdf")).toContain(
      "Changes since list 1\n+2 Hoodie, M, Navy",
    );
    await organiser.call(api.updatePrinterDetails, { body: { contact: "orga@example.org" } });
    expect((await exportOf(organiser)).pdf("printer-sheet.pdf")).toContain(
      "No quantity has changed.\nContact: changed\nEarlier: from list 1 to list 2\n+2 Hoodie, M, Navy",
    );
  },
);

test("a tick changes no order or list, and holds only for the order as it was seen", async () => {
  const { organiser, students, placed, lists, reopenedFor } = await afterFirstList();
  const tick = (handedOut: boolean, version = placed.version) =>
    organiser.call(api.tickHandOuts, { body: { orders: [{ id: placed.id, version }], handedOut } });
  const shown = async () => (await organiser.call(api.listHandOuts)).items[0].orders[0];

  await Promise.all([tick(true), tick(true)]);
  expect(await shown()).toMatchObject({ handedOut: true, version: placed.version, quantity: 10 });
  expect(await lists()).toEqual(["1: 10"]);
  await tick(false);
  expect((await shown()).handedOut).toBe(false);

  await tick(true);
  await reopenedFor(() => students[0].call(updateOrder, { ...one(placed), body: { size: "L" } }));
  const stale = { orders: [{ id: placed.id, version: placed.version }], handedOut: true };
  expect((await organiser.refusal(api.tickHandOuts, { body: stale })).code).toBe("order_changed");
  expect((await shown()).handedOut).toBe(false);
  await tick(true, (await shown()).version);
  expect((await shown()).handedOut).toBe(true);
});

test("an undo takes back only the tick that it saw", async () => {
  const { organiser, placed } = await afterFirstList();
  const args = (handedOut: boolean, tickId: string) => ({
    body: { orders: [{ id: placed.id, version: placed.version, tickId }], handedOut },
  });
  const shown = async () => (await organiser.call(api.listHandOuts)).items[0].orders[0];

  await organiser.call(api.tickHandOuts, args(true, "mine"));
  await organiser.call(api.tickHandOuts, args(false, "mine"));
  expect((await shown()).handedOut).toBe(false);

  await organiser.call(api.tickHandOuts, args(true, "first"));
  await organiser.call(api.tickHandOuts, args(true, "second"));
  for (const seen of ["mine", "first", "second"]) {
    expect((await organiser.refusal(api.tickHandOuts, args(false, seen))).code).toBe(
      "tick_changed",
    );
  }
  await organiser.call(api.tickHandOuts, args(false, (await shown()).tickId!));
  expect((await shown()).handedOut).toBe(false);
});

test("another class's order cannot be ticked", async () => {
  const { placed } = await afterFirstList();
  const { organiser } = await world.people.newClass([]);
  const body = { orders: [{ id: placed.id, version: placed.version }], handedOut: true };
  expect((await organiser.refusal(api.tickHandOuts, { body })).status).toBe(404);
});

test("the newest twenty lists show, each with its changes, and a half-written one never", async () => {
  const { organiser, classId, students, order, overview, reopenedFor } = await afterFirstList();
  const stored = () =>
    world.db.selectFrom("printerLists").selectAll().where("classId", "=", classId).execute();
  const [first] = await stored();
  await world.services.database.write((db) =>
    db
      .insertInto("printerLists")
      .values({ ...first, id: "left by a crash", number: 0 })
      .execute(),
  );
  for (let number = 2; number <= 23; number++) {
    await reopenedFor(() => order(students[1]));
    expect((await overview()).lists.at(-1).number).toBe(Math.max(1, number - 20));
    await organiser.download(api.createPrinterSheet);
  }
  const { lists } = await overview();
  expect(lists.map(({ number, changes }) => [number, changes.quantities])).toEqual(
    Array.from({ length: 20 }, (_, at) => [23 - at, [navy(1)]]),
  );
  expect(await stored()).toHaveLength(22);
});
