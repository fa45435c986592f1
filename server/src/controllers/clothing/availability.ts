import type * as api from "@yearbook/common/endpoints/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { requireOpen } from "@yearbook/common/rules/clothing/deadline";
import { requireMade } from "@yearbook/common/rules/clothing/minimums";
import { optionById, optionsOf } from "@yearbook/common/rules/clothing/options";
import { availableAgainMail, movedMail, unavailableMail } from "../../data/mail/orders";
import { offerOf, saveItem } from "../../models/clothing/items";
import { changeOrders } from "../../models/clothing/orders";
import { keyOf } from "../../models/clothing/rounds";
import { priced } from "../../views/activeOrders";
import { roundOf } from "../../views/rounds";
import { found, type Controller } from "../call";
import { ordersOfItem, usesOption } from "./itemChanges";
import { itemReply } from "./items";
import { tellOwners } from "./notices";

export const setAvailability: Controller<typeof api.setAvailability> = async (call) => {
  const { db, classId, params, body } = call;
  const { item } = found(await offerOf(db, classId, params.id));
  const { option } = found(optionById(item, params.optionId));
  if (option.unavailable !== body.unavailable) {
    const round = await roundOf(db, classId, item.roundId);
    // Its owners could never choose again.
    if (!round.newest && body.unavailable) throw new Refusal("round_over");
    option.unavailable = body.unavailable;
    await saveItem(db, item);
    const orders = item.notMade ? [] : await ordersOfItem(call, round, item.id);
    const mail = option.unavailable ? unavailableMail : availableAgainMail;
    await tellOwners(call, round, orders, (own) =>
      own.some(usesOption(option.id)) ? mail(item.name, option.name) : null,
    );
  }
  return itemReply(call, item);
};

export const moveOrders: Controller<typeof api.moveOrders> = async (call) => {
  const { db, classId, params, body, now } = call;
  const { item, deadline } = found(await offerOf(db, classId, params.id));
  requireOpen(deadline, now);
  requireMade(item);
  const { kind, option: from } = found(optionById(item, params.optionId));
  if (!from.unavailable) throw new Refusal("option_still_available", { name: from.name });
  const to = optionsOf(item, kind).find(({ id }) => id === body.toOptionId);
  if (!to) {
    throw new Refusal("invalid_input", { cause: `toOptionId: must be a ${kind} of this item` });
  }
  if (to.unavailable) throw new Refusal("option_unavailable", { name: to.name });

  const round = await roundOf(db, classId, item.roundId);
  const column = `${kind}Id`;
  const filter = { itemId: item.id, [column]: from.id };
  const rows = await changeOrders(db, keyOf(round), filter, { [column]: to.id, updatedAt: now });
  const moved = rows.map((row) => priced(row, item));
  await tellOwners(call, round, moved, (own, terms) =>
    movedMail(item.name, { from: from.name, to: to.name }, own, terms),
  );
  return { moved: moved.length };
};
