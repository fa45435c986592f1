import { gridsOf, sumOf } from "@yearbook/common/rules/printer/grids";
import type { Grid, PrinterDetails } from "@yearbook/common/schemas/printer";
import { digest } from "../../adapters/secrets";
import { classById, type ClassRow } from "../../models/classes";
import { classMotto } from "../../models/classMotto";
import { itemsOf } from "../../models/clothing/items";
import { rosterOf } from "../../models/clothing/roster";
import type { Db } from "../../models/database/database";
import { printerDetailsOf } from "../../models/exports/printerDetails";
import { activeOrdersOf, type ActiveOrder, type Owner } from "../../views/activeOrders";

export interface Parcel {
  owner: Owner;
  orders: ActiveOrder[];
  sumCents: number;
}

/** Everything that the overview and the printer's files say. They read nothing else. */
export interface Snapshot {
  schoolClass: ClassRow;
  motto: string;
  details: PrinterDetails;
  grids: Grid[];
  /** By surname. */
  parcels: Parcel[];
  /** By surname: every member who has not declined, whether they ordered or not. */
  backPrints: { surname: string; firstName: string; name: string }[];
  pieces: number;
  valueCents: number;
}

export const valueOf = ({ quantity, item }: ActiveOrder): number => quantity * item.priceCents;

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
    parcel.sumCents += valueOf(order);
  }
  for (const parcel of parcels) parcel.orders.sort(inCollectionOrder);
  return parcels;
}

export async function takeSnapshot(db: Db, classId: string): Promise<Snapshot> {
  const orders = await activeOrdersOf(db, classId);
  const grids = gridsOf(await itemsOf(db, classId), orders);
  const motto = await classMotto(db, classId);
  return {
    schoolClass: await classById(db, classId),
    motto: [motto?.text, motto?.subline].filter(Boolean).join("\n"),
    details: await printerDetailsOf(db, classId),
    grids,
    parcels: parcelsOf(orders),
    backPrints: (await rosterOf(db, classId)).flatMap(({ surname, firstName, backPrintName }) =>
      backPrintName ? [{ surname, firstName, name: backPrintName }] : [],
    ),
    pieces: sumOf(grids, ({ pieces }) => pieces),
    valueCents: sumOf(grids, ({ valueCents }) => valueCents),
  };
}

/** Equal for two snapshots that say the same, in whatever order and however they came about. */
export function fingerprintOf(snapshot: Snapshot): string {
  const { schoolClass, motto, details, grids, parcels, backPrints } = snapshot;
  const facts = [
    [schoolClass.school, schoolClass.label, schoolClass.year, motto],
    [details.contact, details.deliveryDate, details.note],
    ...grids
      .filter(({ pieces }) => pieces > 0)
      .map((grid) => [grid.itemId, grid.name, grid.priceCents, grid.articleNumber, grid.printNote]),
    ...parcels.flatMap(({ owner, orders }) =>
      orders.map(({ itemId, size, colour, quantity }) => [
        [owner.id, owner.distinctName],
        [itemId, size.id, size.name, colour.id, colour.name, quantity],
        size.unavailable || colour.unavailable,
      ]),
    ),
    ...backPrints.map(({ name }) => name),
  ];
  return digest(String(facts.map((fact) => JSON.stringify(fact)).sort()));
}
