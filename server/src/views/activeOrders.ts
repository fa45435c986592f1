import { compareNames, fullName } from "@yearbook/common/rules/names";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import type { Db } from "../models/database/database";
import { membersOf } from "../models/members";
import { guestsOf } from "../models/clothing/guests";
import { itemsOf, type Item } from "../models/clothing/items";
import { activeOrderRows, type OrderRow } from "../models/clothing/orders";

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

export interface ActiveOrder extends OrderRow {
  owner: Owner;
  enteredByName: string | null;
  item: Item;
  size: ItemOption;
  colour: ItemOption;
}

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

/** Active orders in the order placed, each with its item, size and colour but without names. */
export async function orderedPiecesOf(db: Db, classId: string, userId?: string) {
  const rows = await activeOrderRows(db, classId, userId);
  if (rows.length === 0) return [];
  const items = new Map((await itemsOf(db, classId)).map((item) => [item.id, item]));
  return rows.flatMap((row) => {
    const item = items.get(row.itemId);
    const size = item?.sizeOptions.find(({ id }) => id === row.sizeId);
    const colour = item?.colourOptions.find(({ id }) => id === row.colourId);
    // Outside a transaction, an order may have gone between the queries.
    return item && size && colour ? [Object.assign(row, { item, size, colour })] : [];
  });
}

/**
 * A class's active orders, or one member's, by surname and then in the order placed. Only inside a
 * transaction that holds the class's lock is this one snapshot.
 */
export async function activeOrdersOf(
  db: Db,
  classId: string,
  userId?: string,
): Promise<ActiveOrder[]> {
  const orders = await orderedPiecesOf(db, classId, userId);
  if (orders.length === 0) return [];
  const owners = new Map((await ownersOf(db, classId)).map((owner) => [owner.id, owner]));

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
