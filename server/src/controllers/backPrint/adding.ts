import type * as api from "@yearbook/common/endpoints/backPrint";
import { BACK_PRINT_LIMITS } from "@yearbook/common/limits/backPrint";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { planPaste, type PastePlan } from "@yearbook/common/rules/backPrint/paste";
import * as names from "../../models/clothing/backPrintNames";
import { listedNamesOf } from "../../views/backPrints";
import type { Call, Controller } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { newNameRow } from "./following";
import { nameListOf, PUT_BACK } from "./names";

const skippedIn = ({ rows }: PastePlan) =>
  rows.flatMap(({ row, name, reason, isAdded }) =>
    reason && !isAdded ? { row, name, reason } : [],
  );

export const addNames: Controller<typeof api.addNames> = async (call) => {
  const { db, body } = call;
  const round = await roundMeant(call);
  const plan = planPaste(body, await listedNamesOf(db, round));
  if (plan.rows.every(({ reason }) => reason === "heading")) throw new Refusal("no_names_found");
  if (plan.isAmbiguous) throw new Refusal("name_order_unclear", { example: plan.example ?? "" });

  const stored = await names.nameRowsOf(db, { roundId: round.id });
  const byId = new Map(stored.map((row) => [row.id, row]));
  const rows = plan.rows
    .filter(({ isAdded }) => isAdded)
    .map((planned): names.NameRow => {
      const { match, reason } = planned;
      const member = match?.omitted && reason !== "similar" && byId.get(match.id);
      return member ? { ...member, ...PUT_BACK } : newNameRow(round, planned);
    });
  const limit = BACK_PRINT_LIMITS.addedNames;
  if ([...stored, ...rows].filter(({ userId }) => userId === null).length > limit) {
    throw new Refusal("too_many_added_names", { limit });
  }
  await names.saveNameRows(db, rows);
  return { ...(await nameListOf(call, round)), added: rows.length, skipped: skippedIn(plan) };
};

/** No pasted word is stored for a repeated request, so it hears what would be skipped now. */
export async function rereadAddedNames(call: Call<typeof api.addNames>) {
  const list = await nameListOf(call, await roundMeant(call));
  return { ...list, skipped: skippedIn(planPaste(call.body, [...list.items, ...list.omitted])) };
}
