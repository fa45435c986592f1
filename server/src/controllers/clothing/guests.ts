import type * as api from "@yearbook/common/endpoints/orders";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { fullName, type PersonName } from "@yearbook/common/rules/names";
import { newId } from "../../adapters/ids";
import * as guests from "../../models/clothing/guests";
import type { OrderRow } from "../../models/clothing/orders";
import { lock } from "../../models/database/database";
import { eraseListedTexts } from "../../models/exports/printerLists";
import type { Controller, MemberContext } from "../call";

/** Order writes share the class's lock, so those about guests need one of their own. */
const lockGuests = ({ db, classId }: MemberContext) => lock(db, `guests ${classId}`);

const isCalled = (name: PersonName) => (guest: PersonName) =>
  fullName(guest).toLowerCase() === fullName(name).toLowerCase();

/** A name that was used before means the same guest, whose orders then stay together. */
export async function guestIdFor(call: MemberContext, name: PersonName): Promise<string> {
  const { db, classId } = call;
  await lockGuests(call);
  const all = await guests.guestsOf(db, classId);
  const known = all.find(isCalled(name));
  if (known) return known.id;
  const limit = CLOTHING_LIMITS.guestsPerClass;
  if (all.length >= limit) throw new Refusal("too_many_guests", { limit });
  const id = newId();
  await guests.insertGuest(db, { ...name, id, classId });
  return id;
}

/** A guest has no account to delete, so their name goes with their last order. */
export async function forgetGuestOf(call: MemberContext, { id, guestId }: OrderRow): Promise<void> {
  if (guestId === null) return;
  await lockGuests(call);
  await eraseListedTexts(call.db, { id });
  await guests.deleteGuestWithoutOrders(call.db, guestId);
}

export const renameGuest: Controller<typeof api.renameGuest> = async (call) => {
  const { db, classId, params, body } = call;
  const others = (await guests.guestsOf(db, classId)).filter(({ id }) => id !== params.id);
  const same = others.find(isCalled(body));
  if (same) {
    await guests.passOnGuestOrders(db, same.id, params.id);
    await guests.deleteGuestWithoutOrders(db, same.id);
  }
  await guests.saveGuestName(db, params.id, body);
};
