import { sumOf } from "@yearbook/common/rules/arrays";
import { gridsOf } from "@yearbook/common/rules/printer/grids";
import type { Grid, PrinterDetails } from "@yearbook/common/schemas/printer";
import { classById, type ClassRow } from "../../models/classes";
import { countsOf } from "../../models/clothing/counts";
import { itemsOf } from "../../models/clothing/items";
import { keyOf, printerDetailsOf } from "../../models/clothing/rounds";
import { giveWay, type Db } from "../../models/database/database";
import { activeOrdersOf, type ActiveOrder, type Owner } from "../../views/activeOrders";
import { backPrintsOf } from "../../views/backPrints";
import { printedWithOf, type PrintedWith } from "../../views/printedWith";
import { plannedPrints, type PlannedPrint } from "../../views/prints";
import type { PlacedRound } from "../../views/rounds";
import { orderedGrids } from "./job";

export interface Parcel {
  owner: Owner;
  orders: ActiveOrder[];
  sumCents: number;
}

/** Everything that the printer's files say. They read nothing else, and get it as plain data. */
export interface Snapshot {
  schoolClass: ClassRow;
  printedWith: PrintedWith;
  /** Empty for a first round that has no name. */
  roundName: string;
  motto: string;
  details: PrinterDetails;
  grids: Grid[];
  /** By surname. */
  parcels: Parcel[];
  /** The round's list of names, by surname. */
  backPrints: { id: string; surname: string; firstName: string; name: string }[];
  /** Of the items that were ordered. */
  prints: PlannedPrint[];
  pieces: number;
  valueCents: number;
}

const inCollectionOrder = (a: ActiveOrder, b: ActiveOrder) =>
  a.item.position - b.item.position ||
  a.item.sizeOptions.indexOf(a.size) - b.item.sizeOptions.indexOf(b.size) ||
  a.item.colourOptions.indexOf(a.colour) - b.item.colourOptions.indexOf(b.colour);

/** Groups orders that are sorted by person. */
export function parcelsOf(orders: readonly ActiveOrder[]): Parcel[] {
  const parcels: Parcel[] = [];
  for (const order of orders) {
    if (parcels.at(-1)?.owner !== order.owner) {
      parcels.push({ owner: order.owner, orders: [], sumCents: 0 });
    }
    const parcel = parcels.at(-1)!;
    parcel.orders.push(order);
    parcel.sumCents += order.sumCents;
  }
  for (const parcel of parcels) parcel.orders.sort(inCollectionOrder);
  return parcels;
}

/** An ordinary class has under a hundred, and its overview need not wait its turn twice. */
const MANY_COUNTS = 1000;

/** The database does the summing, so this reads no single order. */
export async function takeSums(db: Db, roundId: string) {
  const [items, counts] = [await itemsOf(db, roundId), await countsOf(db, { roundId })];
  if (counts.length > MANY_COUNTS) await giveWay(db);
  const grids = gridsOf(items, counts);
  return {
    grids,
    pieces: sumOf(grids, ({ pieces }) => pieces),
    valueCents: sumOf(grids, ({ valueCents }) => valueCents),
  };
}

export async function takeSnapshot(db: Db, round: PlacedRound): Promise<Snapshot> {
  const printedWith = await printedWithOf(db, round);
  const { school, label, motto } = printedWith;
  const schoolClass = { ...(await classById(db, round.classId)), school, label, year: motto.year };
  const sums = await takeSums(db, round.id);
  await giveWay(db);
  const backPrints = await backPrintsOf(db, round);
  const itemIds = orderedGrids(sums).map(({ itemId }) => itemId);
  const orders = await activeOrdersOf(db, keyOf(round));
  await giveWay(db);
  return {
    schoolClass,
    printedWith,
    roundName: round.name,
    motto: [motto.text, motto.subline].filter(Boolean).join("\n"),
    details: printerDetailsOf(round),
    ...sums,
    parcels: parcelsOf(orders),
    backPrints,
    prints: await plannedPrints(db, itemIds, () => ({
      motto,
      names: backPrints.map(({ name }) => name),
    })),
  };
}
