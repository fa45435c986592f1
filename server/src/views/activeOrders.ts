import { orderSumOf, unitPriceOf } from "@yearbook/common/rules/clothing/price";
import { compareNames, fullName } from "@yearbook/common/rules/names";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import { guestsOf } from "../models/clothing/guests";
import { itemsOf, type Item } from "../models/clothing/items";
import { activeOrderRows, type OrderRow } from "../models/clothing/orders";
import type { RoundKey } from "../models/clothing/rounds";
import { giveWay, type Db } from "../models/database/database";
import { membersOf } from "../models/members";

/** Whom an order is for. */
export interface Owner {
  /** The user's id, or the guest's. */
  id: string;
  kind: "member" | "removed" | "guest";
  firstName: string;
  surname: string;
  /** 2 for the second member of this name, and so on. */
  namesakeNumber: number;
  distinctName: string;
}

export interface PricedOrder extends OrderRow {
  item: Item;
  size: ItemOption;
  colour: ItemOption;
  unitPriceCents: number;
  sumCents: number;
}

export interface TickedOrder extends PricedOrder {
  /** Null unless the order, as it is now, was handed out. */
  tickId: string | null;
}

export interface ActiveOrder extends TickedOrder {
  owner: Owner;
  enteredByName: string | null;
}

// A cancelled order does not keep its size or colour from being removed.
const optionIn = (options: ItemOption[], id: string): ItemOption =>
  options.find((option) => option.id === id) ?? { id, name: "", swatch: null, unavailable: false };

/** Adds to the row itself: copying thousands of them takes longer than reading them. */
function addPrices<Row extends OrderRow>(row: Row, item: Item): Row & PricedOrder {
  const size = optionIn(item.sizeOptions, row.sizeId);
  const colour = optionIn(item.colourOptions, row.colourId);
  const unitPriceCents = unitPriceOf(item, size, row.personalText);
  const sumCents = row.status === "active" ? orderSumOf(item, row.quantity, unitPriceCents) : 0;
  return Object.assign(row, { item, size, colour, unitPriceCents, sumCents });
}

export const priced = <Row extends OrderRow>(row: Row, item: Item) => addPrices({ ...row }, item);

async function ownersOf(db: Db, classId: string): Promise<Owner[]> {
  const members = (await membersOf(db, classId)).map(
    ({ userId, removed, firstName, surname, namesakeNumber, distinctName }): Owner => ({
      id: userId,
      kind: removed ? "removed" : "member",
      firstName,
      surname,
      namesakeNumber,
      distinctName,
    }),
  );
  const guests = (await guestsOf(db, classId)).map(({ id, firstName, surname }): Owner => {
    const distinctName = fullName({ firstName, surname });
    return { id, kind: "guest", firstName, surname, namesakeNumber: 1, distinctName };
  });
  return [...members, ...guests];
}

/** A round's active orders, or one member's, in the order placed: also those not being made. */
export async function pricedOrdersOf(
  db: Db,
  round: RoundKey,
  userId?: string,
): Promise<TickedOrder[]> {
  const rows = await activeOrderRows(db, round, userId);
  if (rows.length === 0) return [];
  if (!userId) await giveWay(db);
  const items = new Map((await itemsOf(db, round.roundId)).map((item) => [item.id, item]));
  return rows.flatMap((row) => {
    const item = items.get(row.itemId);
    // Outside a transaction, a round may have gone between the queries.
    return item ? [addPrices(row, item)] : [];
  });
}

/**
 * A round's orders that are being made, by surname and then in the order placed. Only while the
 * class is held is this one snapshot.
 */
export async function activeOrdersOf(db: Db, round: RoundKey): Promise<ActiveOrder[]> {
  await giveWay(db);
  const orders = (await pricedOrdersOf(db, round)).filter(({ item }) => !item.notMade);
  if (orders.length === 0) return [];
  await giveWay(db);
  const owners = new Map((await ownersOf(db, round.classId)).map((owner) => [owner.id, owner]));

  const byOwner = new Map<Owner, ActiveOrder[]>();
  for (const order of orders) {
    const owner = owners.get(order.userId ?? order.guestId ?? "");
    if (!owner) continue;
    const enteredByName = owners.get(order.enteredBy ?? "")?.distinctName ?? null;
    if (!byOwner.has(owner)) byOwner.set(owner, []);
    byOwner.get(owner)?.push(Object.assign(order, { owner, enteredByName }));
  }
  return [...byOwner]
    .sort(([a], [b]) => compareNames(a, b) || a.namesakeNumber - b.namesakeNumber)
    .flatMap(([, owned]) => owned);
}
