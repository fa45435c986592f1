import { Refusal } from "@yearbook/common/refusals/refusal";
import { roundState } from "@yearbook/common/rules/clothing/deadline";
import type { Deadline } from "../../data/mail/round";
import { classById } from "../../models/classes";
import type { RoundRow } from "../../models/clothing/rounds";
import { roundOf } from "../../views/rounds";
import type { Context } from "../call";

type Choice = { roundId?: string } | undefined;

export type RoundCall = Context & { classId: string; query: Choice; body: Choice };

export const roundIdIn = ({ query, body }: Pick<RoundCall, "query" | "body">) =>
  body?.roundId ?? query?.roundId;

/** The round that a request names, or else the newest. */
export const roundMeant = (call: RoundCall) => roundOf(call.db, call.classId, roundIdIn(call));

/** For what only the newest round allows. */
export async function newestRoundMeant(call: RoundCall) {
  const round = await roundMeant(call);
  if (!round.newest) throw new Refusal("round_over");
  return round;
}

/** The deadline for a mail to name, or null unless ordering is open. */
export async function openDeadline(
  { db, now }: Context,
  { classId, deadline }: Pick<RoundRow, "classId" | "deadline">,
): Promise<Deadline | null> {
  if (deadline === null || roundState(deadline, now) === "closed") return null;
  return { deadline, timeZone: (await classById(db, classId)).timeZone };
}
