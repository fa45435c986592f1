import type * as api from "@yearbook/common/endpoints/rounds";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { hasClosed } from "@yearbook/common/rules/clothing/deadline";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import { newId } from "../../adapters/ids";
import { countedItemsOf, insertItem, itemsAmong } from "../../models/clothing/items";
import { changeRound, deleteRound, insertRound, type RoundRow } from "../../models/clothing/rounds";
import { deleteTopic } from "../../models/outbox";
import { clearTimer } from "../../models/timers";
import { classAsItIs } from "../../views/printedWith";
import { placedRoundsOf, roundOf } from "../../views/rounds";
import { followClass } from "../backPrint/following";
import { found, type Context, type Controller } from "../call";
import { CONFIRMATION_TIMER } from "./confirmation";
import { eraseSpareFiles } from "../prints/files";
import { copyPrints } from "../prints/prints";
import { clearDeadlineTimers, roundReply, type DeadlineCall } from "./deadline";
import { DEADLINE_NEWS } from "./notices";

export async function startFirstRound(context: Context, classId: string): Promise<void> {
  const round = { id: newId(), classId, number: 1, name: "", nameStyle: "full" } as const;
  await followClass(context, await insertRound(context.db, round));
}

export const listRounds: Controller<typeof api.listRounds> = async (call) => ({
  items: (await placedRoundsOf(call.db, call.classId)).map((round) => roundReply(call, round)),
});

const available = (option: ItemOption) => ({ ...option, unavailable: false });

/** What befell an item in its round, such as a colour running out, stays there. */
async function copyItems({ db }: Context, ids: string[], { id: roundId, classId }: RoundRow) {
  if (ids.length === 0) return;
  const originals = await itemsAmong(db, classId, ids);
  if (originals.length < new Set(ids).size) throw new Refusal("unknown_item");
  for (const [position, original] of originals.entries()) {
    const id = newId();
    await insertItem(db, {
      ...original,
      id,
      roundId,
      position,
      sizeOptions: original.sizeOptions.map(available),
      colourOptions: original.colourOptions.map(available),
      withdrawn: false,
      notMade: false,
      readyAt: null,
      version: 1,
    });
    await copyPrints(db, original.id, id);
  }
}

/** An exported round has what the printer got, which the class may have changed since. */
async function keepAsPrinted({ db }: Context, { id, classId, listedAt, printedWith }: RoundRow) {
  if (listedAt && printedWith) return;
  await changeRound(db, id, { printedWith: JSON.stringify(await classAsItIs(db, classId)) });
}

export const startRound: Controller<typeof api.startRound> = async (call) => {
  const { db, classId, body, now } = call;
  const rounds = await placedRoundsOf(db, classId);
  const last = found(rounds[0]);
  if (!hasClosed(last.deadline, now)) throw new Refusal("round_not_closed");
  const limit = CLOTHING_LIMITS.roundsPerClass;
  if (rounds.length >= limit) throw new Refusal("too_many_rounds", { limit });
  await keepAsPrinted(call, last);
  const round = await insertRound(db, {
    id: newId(),
    classId,
    number: last.number + 1,
    name: body.name,
    nameStyle: last.nameStyle,
  });
  await copyItems(call, body.copyItemIds ?? [], round);
  await followClass(call, round, last);
  await clearDeadlineTimers(call);
  return roundReply(call, { ...round, newest: true });
};

export const roundById = async (call: DeadlineCall, id?: string) =>
  roundReply(call, await roundOf(call.db, call.classId, id));

export const updateRound: Controller<typeof api.updateRound> = async (call) => {
  await changeRound(call.db, call.params.id, call.body);
  return roundById(call, call.params.id);
};

export const discardRound: Controller<typeof api.discardRound> = async (call) => {
  const { db, classId, params } = call;
  const [newest, earlier] = await placedRoundsOf(db, classId);
  if (!earlier) throw new Refusal("only_round");
  const items = await countedItemsOf(db, params.id);
  if (items.some(({ orderedQuantity }) => orderedQuantity > 0))
    throw new Refusal("round_has_orders");
  await deleteRound(db, params.id);
  await eraseSpareFiles(call, classId);
  if (params.id !== newest?.id) return;
  await followClass(call, earlier);
  await clearDeadlineTimers(call);
  await deleteTopic(db, classId, DEADLINE_NEWS.topic);
  await clearTimer(db, { classId, kind: CONFIRMATION_TIMER });
};
