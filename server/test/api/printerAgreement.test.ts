import * as clothing from "@yearbook/common/endpoints/clothing";
import * as orders from "@yearbook/common/endpoints/orders";
import { getOverview, listHandOuts } from "@yearbook/common/endpoints/printer";
import { HOUR } from "@yearbook/common/rules/durations";
import fc from "fast-check";
import { expect, test } from "vitest";
import { exportOf, hasPdfToText, NEEDS_PDFTOTEXT } from "../exportFiles";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const { sizes: SIZES, colours: COLOURS } = HOODIE;
const ITEMS = ["Hoodie", "Polo"];

type Line = [item: string, size: string, colour: string, quantity: number | string];

/** Pieces by "item, size, colour", without those that come to nothing. */
function tally(lines: Line[]) {
  const sums: Record<string, number> = {};
  for (const [item, size, colour, quantity] of lines) {
    const variant = `${item}, ${size}, ${colour}`;
    sums[variant] = (sums[variant] ?? 0) + (Number(quantity) || 0);
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

/** Reads grids from rows of cells, as the workbook and the printer sheet lay them out. */
function gridLines(rows: any[][]): Line[] {
  let item: string;
  return rows.flatMap(([label, ...cells]) => {
    const first = label?.replace(" *", "");
    if (ITEMS.includes(first)) item = first;
    if (!COLOURS.includes(first)) return [];
    const lines = SIZES.map((size, column): Line => [item, size, first, cells[column]]);
    expect(Number(cells[SIZES.length])).toBe(lines.reduce((sum, line) => sum + (+line[3] || 0), 0));
    return lines;
  });
}

const printedLines = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(
    ([, count, ...names]) => [...names, count.replace("−", "-")] as Line,
  );

const choice = {
  size: fc.constantFrom(...SIZES),
  colour: fc.constantFrom(...COLOURS),
  quantity: fc.integer({ min: 1, max: 10 }),
};
const step = fc.record({
  kind: fc.constantFrom(
    ..."order order order edit cancel swap reopen extend wait export".split(" "),
  ),
  pick: fc.nat(59),
  choice: fc.record(choice),
});

async function startClass() {
  const { organiser, students, item: hoodie } = await openShop(world);
  const polo = await organiser.call(clothing.createItem, { body: { ...HOODIE, name: "Polo" } });
  /** What the server has confirmed, kept apart from anything it reports later. */
  const confirmed = new Map<string, any>();
  let printed = {};

  async function check() {
    await organiser.send(clothing.closeRound);
    const lines = [...confirmed.values()].map((o): Line => [o.name, o.size, o.colour, o.quantity]);
    const expected = tally(lines);
    const before = await organiser.call(getOverview);
    const zip = await exportOf(organiser);
    const overview = await organiser.call(getOverview);
    const workbook = await zip.workbook("orders.xlsx");
    const sheet = zip.pdf("printer-sheet.pdf");
    const views = {
      overview: overview.grids.flatMap(({ name, rows }) =>
        gridLines([[name], ...rows.map((row) => [row.colour.name, ...row.quantities, row.total])]),
      ),
      handOuts: (await organiser.call(listHandOuts)).items
        .flatMap((person) => person.orders)
        .map((o) => [o.item, o.size, o.colour, o.quantity]),
      csv: zip.csv("orders.csv").map((row) => row.slice(2)),
      workbookOrders: workbook.Orders.slice(1).map((row) => row.slice(2)),
      workbookGrids: gridLines(workbook.Totals),
      sheet: gridLines(sheet.split("\n").map((line) => line.replace(" *", "").split(" "))),
      handOutList: printedLines(zip.pdf("hand-out-list.pdf"), /(\d+) × (\w+), (\w+), (\w+)/g),
    };
    for (const [view, seen] of Object.entries(views))
      expect(tally(seen as Line[]), view).toEqual(expected);
    expect(views.csv).toHaveLength(confirmed.size);
    expect(overview.valueCents).toBe(overview.pieces * HOODIE.priceCents);

    if (before.changesSinceLastList) {
      const newest = sheet.split("Earlier:")[0];
      const changes = printedLines(newest, /^([+−]\d+) (\w+), (\w+), (\w+)$/gm);
      const earlier = Object.entries(printed).map(
        ([name, sum]) => [...name.split(", "), sum] as Line,
      );
      expect(tally([...earlier, ...changes])).toEqual(expected);
    } else if (before.lists.length > 0) {
      expect([overview.lists, expected]).toEqual([before.lists, printed]);
    }
    printed = expected;
  }

  async function play({ kind, pick, choice }) {
    const item = [hoodie, polo][pick % 2];
    const some = [...confirmed.values()][pick % confirmed.size];
    if (kind === "order") {
      const by = students[pick % 3];
      const reply = await by.send(orders.placeOrder, { body: { itemId: item.id, ...choice } });
      const { id }: any = await reply.json();
      if (reply.ok) confirmed.set(id, { id, by, name: item.name, ...choice });
    } else if (kind === "edit" && some) {
      const reply = await some.by.send(orders.updateOrder, { ...one(some), body: choice });
      if (reply.ok) Object.assign(some, choice);
    } else if (kind === "cancel" && some) {
      if ((await some.by.send(orders.cancelOrder, one(some))).ok) confirmed.delete(some.id);
    } else if (kind === "swap") {
      const [from, to] = pick < 30 ? item.colourOptions : item.colourOptions.toReversed();
      const params = { id: item.id, optionId: from.id };
      await organiser.call(clothing.setAvailability, { params, body: { unavailable: true } });
      const reply = await organiser.send(clothing.moveOrders, {
        params,
        body: { toOptionId: to.id },
      });
      await organiser.call(clothing.setAvailability, { params, body: { unavailable: !reply.ok } });
      for (const order of reply.ok ? confirmed.values() : []) {
        if (order.name === item.name) order.colour = to.name;
      }
    } else if (kind === "reopen") await organiser.send(clothing.reopenRound);
    else if (kind === "extend")
      await organiser.call(clothing.setDeadline, { body: { deadline: world.in(3 * HOUR) } });
    else if (kind === "wait") await world.advance(2 * HOUR);
    else if (kind === "export") {
      await check();
      if (pick % 4 > 0) await organiser.call(clothing.reopenRound);
    }
  }
  return { play, check };
}

test.skipIf(!hasPdfToText)(`every view agrees with the confirmed orders ${NEEDS_PDFTOTEXT}`, () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async (steps) => {
      const { play, check } = await startClass();
      for (const each of steps) await play(each);
      await check();
    }),
    { numRuns: 10, endOnFailure: true },
  ),
);
