import type { Parsed } from "@yearbook/common/endpoints/endpoint";
import type { placeOrder } from "@yearbook/common/endpoints/orders";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { fullName, type PersonName } from "@yearbook/common/rules/names";
import { newId } from "../../adapters/ids";
import { guestsOf, insertGuest } from "../../models/clothing/guests";
import type { OrderRow } from "../../models/clothing/orders";
import { lock } from "../../models/database/database";
import { membershipOf } from "../../models/members";
import { requireOrganiser, type MemberContext } from "../call";

/** A name that was used before means the same guest, whose orders then stay together. */
async function guestIdFor({ db, classId }: MemberContext, name: PersonName): Promise<string> {
  await lock(db, `guests ${classId}`);
  const guests = await guestsOf(db, classId);
  const spelled = fullName(name).toLowerCase();
  const known = guests.find((guest) => fullName(guest).toLowerCase() === spelled);
  if (known) return known.id;
  const limit = CLOTHING_LIMITS.guestsPerClass;
  if (guests.length >= limit) throw new Refusal("too_many_guests", { limit });
  const id = newId();
  await insertGuest(db, { ...name, id, classId });
  return id;
}

export async function ownerOfNewOrder(
  call: MemberContext,
  { userId = call.userId, guest }: Parsed<typeof placeOrder, "body">,
): Promise<Pick<OrderRow, "userId" | "guestId" | "enteredBy">> {
  if (!guest && userId === call.userId) return { userId, guestId: null, enteredBy: null };
  requireOrganiser(call);
  const enteredBy = call.userId;
  if (guest) return { userId: null, guestId: await guestIdFor(call, guest), enteredBy };
  const [membership] = await membershipOf(call.db, { classId: call.classId, userId });
  if (!membership || membership.removed) throw new Refusal("unknown_member");
  return { userId, guestId: null, enteredBy };
}
