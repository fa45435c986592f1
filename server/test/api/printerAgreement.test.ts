import * as clothing from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import * as orders from "@yearbook/common/endpoints/orders";
import { getOverview, listHandOuts } from "@yearbook/common/endpoints/printer";
import { startRound } from "@yearbook/common/endpoints/rounds";
import { HOUR } from "@yearbook/common/rules/durations";
import fc from "fast-check";
import { expect, test } from "vitest";
import { hasPdfToText, NEEDS_PDFTOTEXT, openZip } from "../exportFiles";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const { sizes: SIZES, colours: COLOURS } = HOODIE;
const ITEMS = ["Hoodie", "Polo"];
const TEXT_CENTS = 350;
const quoteWith = (surchargeCents: number) => ({
  sizes: ["S", "M", { name: "L", surchargeCents }],
  personalText: { label: "Nickname", maxLength: 10, surchargeCents: TEXT_CENTS },
});

/** Names, such as item, size and colour, and then a quantity. */
type Line = any[];

const total = (numbers: any[]) => numbers.reduce((sum, each) => sum + (Number(each) || 0), 0);

/** Pieces by their names, without those that come to nothing. */
function tally(lines: Line[]) {
  const sums: Record<string, number> = {};
  for (const line of lines) {
    const names = line.slice(0, -1).join(", ");
    sums[names] = total([sums[names], line.at(-1)]);
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

const untallied = (sums: object) => Object.entries(sums).map(([names, sum]) => [names, sum]);

/** Reads grids from rows of cells, as the workbook and the printer sheet lay them out. */
function gridLines(rows: any[][]): Line[] {
  let item: string;
  return rows.flatMap(([label, ...cells]) => {
    const first = label?.replace(" *", "");
    if (ITEMS.includes(first)) item = first;
    if (!COLOURS.includes(first)) return [];
    expect(Number(cells[SIZES.length])).toBe(total(cells.slice(0, SIZES.length)));
    return SIZES.map((size, column) => [item, size, first, cells[column]]);
  });
}

const printedLines = (text: string, pattern: RegExp): Line[] =>
  [...text.matchAll(pattern)].map(([, count, ...names]) => [...names, count.replace("−", "-")]);

/** Reads the printer's file of texts: a heading, then a text for each piece. */
const textFileLines = (text: string): Line[] =>
  text.split("\r\n\r\n").flatMap((group) => {
    const [heading, ...texts] = group.trim().split("\r\n");
    const [item, colour, size] = heading.split(/, | · /);
    return texts.map((each) => [each, item, size, colour, 1]);
  });

const step = fc.record({
  kind: fc.constantFrom(
    ..."order order order order edit cancel swap drop reprice reopen extend wait export next".split(
      " ",
    ),
  ),
  pick: fc.nat(59),
  choice: fc.record({
    size: fc.constantFrom(...SIZES),
    colour: fc.constantFrom(...COLOURS),
    quantity: fc.integer({ min: 1, max: 10 }),
    personalText: fc.constantFrom(null, null, "Leni", "Benny"),
  }),
});

/** What the server has confirmed in a round, kept apart from anything it reports later. */
const modelOf = (items: any[], surchargeCents: number) => ({
  roundId: items[0].roundId,
  items,
  surchargeCents,
  dropped: new Set<string>(),
  confirmed: new Map<string, any>(),
  printed: { pieces: {}, texts: {} },
});

async function check(organiser, students, round: ReturnType<typeof modelOf>) {
  const query = { roundId: round.roundId };
  const made = [...round.confirmed.values()].filter(({ item }) => !round.dropped.has(item));
  const piecesIn = (all: any[]) => all.map((o) => [o.item, o.size, o.colour, o.quantity]);
  const textsIn = (all: any[]) =>
    all.filter((o) => o.personalText).map((o) => [o.personalText, ...piecesIn([o])[0]]);
  const centsOf = ({ size, personalText, quantity }) =>
    quantity * (2990 + (size === "L" ? round.surchargeCents : 0) + (personalText ? TEXT_CENTS : 0));
  const expected = { pieces: tally(piecesIn(made)), texts: tally(textsIn(made)) };

  const before = await organiser.call(getOverview, { query });
  const zip = openZip(
    await organiser.download(createExport, { body: { kinds: ["orders"], ...query } }),
  );
  const overview = await organiser.call(getOverview, { query });
  const itemsOf = async (by, endpoint) => (await by.call(endpoint, { query })).items;
  const named = (row) => ({ ...row, item: round.items.find(({ id }) => id === row.itemId).name });
  const listed = (await itemsOf(organiser, orders.listOrders)).map(named);
  const parcels = await itemsOf(organiser, listHandOuts);
  const handOuts = parcels.flatMap((person) => person.orders);
  const workbook = await zip.workbook("orders.xlsx");
  const asOrder = ([, , item, size, colour, quantity, , amount, , , personalText]: any[]) => ({
    ...{ item, size, colour, quantity, personalText },
    sumCents: Math.round(amount * 100),
  });
  const [csv, sheetRows] = [
    zip.csv("orders.csv").map(asOrder),
    workbook.Orders.slice(1).map(asOrder),
  ];
  const sheet = zip.pdf("printer-sheet.pdf");
  const handOutList = zip.pdf("hand-out-list.pdf");

  const byOrder = { listed, handOuts, csv, sheetRows };
  for (const [view, seen] of Object.entries(byOrder)) {
    expect(seen, view).toHaveLength(made.length);
    expect({ pieces: tally(piecesIn(seen)), texts: tally(textsIn(seen)) }, view).toEqual(expected);
  }
  const pieceViews = {
    overview: overview.grids.flatMap(({ name, rows }) =>
      gridLines([[name], ...rows.map((row) => [row.colour.name, ...row.quantities, row.total])]),
    ),
    totals: piecesIn((await itemsOf(organiser, orders.orderTotals)).map(named)),
    workbookGrids: gridLines(workbook.Totals),
    sheet: gridLines(sheet.split("\n").map((line) => line.replace(" *", "").split(" "))),
    handOutList: printedLines(handOutList, /(\d+) × (\w+), (\w+), (\w+)/g),
  };
  for (const [view, seen] of Object.entries(pieceViews))
    expect(tally(seen), view).toEqual(expected.pieces);
  const textViews = {
    file: zip.names.includes("personal-texts.txt")
      ? textFileLines(zip.text("personal-texts.txt"))
      : [],
    workbook: (workbook["Personal texts"] ?? [])
      .slice(1)
      .map(([item, colour, size, , text]) => [text, item, size, colour, 1]),
    handOutList: printedLines(handOutList, /(\d+) × (\w+), (\w+), (\w+), “(\w+)”/g).map(
      ([item, size, colour, text, count]) => [text, item, size, colour, count],
    ),
  };
  for (const [view, seen] of Object.entries(textViews))
    expect(tally(seen), view).toEqual(expected.texts);

  const own = (await Promise.all(students.map((by) => itemsOf(by, orders.listOrders)))).flat();
  const cents = total(made.map(centsOf));
  for (const [view, seen] of Object.entries({ listed, parcels, csv, sheetRows, own })) {
    expect(total(seen.map(({ sumCents }) => sumCents)), view).toBe(cents);
  }
  expect(overview).toMatchObject({ valueCents: cents, people: parcels.length });

  if (before.changesSinceLastList) {
    const newest = sheet.split("Earlier:")[0];
    const changed = (was: object, pattern: RegExp) =>
      tally([...untallied(was), ...printedLines(newest, pattern)]);
    expect({
      pieces: changed(round.printed.pieces, /^([+−]\d+) (\w+, \w+, \w+)$/gm),
      texts: changed(round.printed.texts, /^([+−]\d+) “(\w+)” \((.+)\)$/gm),
    }).toEqual(expected);
  } else if (before.lists.length > 0) {
    expect([overview.lists, expected]).toEqual([before.lists, round.printed]);
  }
  round.printed = expected;
}

async function startClass() {
  const { organiser, students, item: hoodie } = await openShop(world);
  const change = (item, body) => organiser.call(clothing.updateItem, { ...one(item), body });
  const collection = async () => (await organiser.call(clothing.listItems)).items;
  await change(hoodie, quoteWith(200));
  await organiser.call(clothing.createItem, {
    body: { ...HOODIE, ...quoteWith(200), name: "Polo" },
  });
  const rounds = [modelOf(await collection(), 200)];
  const extend = () =>
    organiser.call(clothing.setDeadline, { body: { deadline: world.in(3 * HOUR) } });

  async function play({ kind, pick, choice }) {
    const round = rounds.at(-1);
    const item = round.items[pick % 2];
    // Of any round, so that changes to an earlier one are tried too.
    const { confirmed } = rounds[pick % rounds.length];
    const some = [...confirmed.values()][pick % confirmed.size];
    if (kind === "order") {
      const by = students[pick % 3];
      const reply = await by.send(orders.placeOrder, { body: { itemId: item.id, ...choice } });
      const { id }: any = await reply.json();
      if (reply.ok) round.confirmed.set(id, { id, by, item: item.name, ...choice });
    } else if (kind === "edit" && some) {
      const reply = await some.by.send(orders.updateOrder, { ...one(some), body: choice });
      if (reply.ok) Object.assign(round.confirmed.get(some.id), choice);
    } else if (kind === "cancel" && some) {
      if ((await some.by.send(orders.cancelOrder, one(some))).ok) round.confirmed.delete(some.id);
    } else if (kind === "swap") {
      const [from, to] = pick < 30 ? item.colourOptions : item.colourOptions.toReversed();
      const params = { id: item.id, optionId: from.id };
      await organiser.call(clothing.setAvailability, { params, body: { unavailable: true } });
      const reply = await organiser.send(clothing.moveOrders, {
        params,
        body: { toOptionId: to.id },
      });
      await organiser.call(clothing.setAvailability, { params, body: { unavailable: !reply.ok } });
      for (const order of reply.ok ? round.confirmed.values() : []) {
        if (order.item === item.name) order.colour = to.name;
      }
    } else if (kind === "drop") {
      const notMade = !round.dropped.delete(item.name);
      await change(item, { notMade });
      if (notMade) round.dropped.add(item.name);
    } else if (kind === "reprice") {
      round.surchargeCents = pick * 10;
      for (const each of round.items) await change(each, quoteWith(round.surchargeCents));
    } else if (kind === "reopen") await organiser.send(clothing.reopenRound);
    else if (kind === "extend") await extend();
    else if (kind === "wait") await world.advance(2 * HOUR);
    else if (kind === "export") {
      await organiser.send(clothing.closeRound);
      await check(organiser, students, round);
      if (pick % 4 > 0) await organiser.call(clothing.reopenRound);
    } else if (kind === "next" && rounds.length < 3) {
      await organiser.send(clothing.closeRound);
      const copyItemIds = round.items.map(({ id }) => id);
      await organiser.call(startRound, { body: { name: "Next", copyItemIds } });
      rounds.push(modelOf(await collection(), round.surchargeCents));
      await extend();
    }
  }

  async function checkAll() {
    for (const round of rounds) {
      if (round === rounds.at(-1)) await organiser.send(clothing.closeRound);
      await check(organiser, students, round);
    }
  }
  return { play, checkAll };
}

test.skipIf(!hasPdfToText)(
  `in every round, every view agrees with the confirmed orders ${NEEDS_PDFTOTEXT}`,
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 45 }), async (steps) => {
        const { play, checkAll } = await startClass();
        for (const each of steps) await play(each);
        await checkAll();
      }),
      { numRuns: 8, endOnFailure: true },
    ),
  180_000,
);
