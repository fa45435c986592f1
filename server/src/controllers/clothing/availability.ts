import type * as api from "@yearbook/common/endpoints/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { requireOpen } from "@yearbook/common/rules/clothing/deadline";
import { optionById, optionsOf } from "@yearbook/common/rules/clothing/options";
import { availableAgainMail, movedMail, unavailableMail } from "../../data/mail/orders";
import { classById } from "../../models/classes";
import { offerOf, saveItem } from "../../models/clothing/items";
import { changeOrders, usesOfItem } from "../../models/clothing/orders";
import { found, type Controller } from "../call";
import { membersAmong, usesOfOption } from "./itemChanges";
import { itemReplies } from "./items";
import { tellOfChange } from "./notices";
import { openDeadline } from "./openDeadline";

export const setAvailability: Controller<typeof api.setAvailability> = async (call) => {
  const { db, classId, params, body } = call;
  const { item } = found(await offerOf(db, classId, params.id));
  const { option } = found(optionById(item, params.optionId));
  if (option.unavailable !== body.unavailable) {
    option.unavailable = body.unavailable;
    await saveItem(db, item);
    await tellOfChange(call, {
      classId,
      to: membersAmong(usesOfOption(await usesOfItem(db, item.id), option.id)),
      page: "clothing",
      wordings: option.unavailable
        ? unavailableMail(item.name, option.name, await openDeadline(call, classId))
        : availableAgainMail(item.name, option.name),
    });
  }
  return (await itemReplies(call))(item);
};

export const moveOrders: Controller<typeof api.moveOrders> = async (call) => {
  const { db, classId, params, body, now } = call;
  const { item, deadline } = found(await offerOf(db, classId, params.id));
  requireOpen(deadline, now);
  const { kind, option: from } = found(optionById(item, params.optionId));
  if (!from.unavailable) throw new Refusal("option_still_available", { name: from.name });
  const to = optionsOf(item, kind).find(({ id }) => id === body.toOptionId);
  if (!to) {
    throw new Refusal("invalid_input", { cause: `toOptionId: must be a ${kind} of this item` });
  }
  if (to.unavailable) throw new Refusal("option_unavailable", { name: to.name });

  const column = `${kind}Id`;
  const moved = await changeOrders(
    db,
    { classId, itemId: item.id, [column]: from.id },
    { [column]: to.id, updatedAt: now },
  );
  const { timeZone } = await classById(db, classId);
  await tellOfChange(call, {
    classId,
    to: membersAmong(moved),
    page: "clothing",
    wordings: movedMail(item.name, { from: from.name, to: to.name }, { deadline, timeZone }),
  });
  return { moved: moved.length };
};
