import type { Parsed } from "@yearbook/common/endpoints/endpoint";
import type { placeOrder } from "@yearbook/common/endpoints/orders";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { OrderRow } from "../../models/clothing/orders";
import { membershipOf } from "../../models/members";
import { requireOrganiser, type MemberContext } from "../call";
import { guestIdFor } from "./guests";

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
