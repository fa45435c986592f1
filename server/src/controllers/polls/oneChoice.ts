import { Refusal } from "@yearbook/common/refusals/refusal";
import { ranked, statusAt } from "@yearbook/common/rules/polls";
import type { PollRow } from "../../models/polls";
import { voteCounts } from "../../models/votes";
import type { MemberContext } from "../call";
import { cast, ownChoices, requireOpen } from "./ballot";

/** To the ballot, a vote between options is a poll with one question, named after its kind. */
export interface OneChoice<Option> {
  poll: PollRow;
  options: Option[];
}

type Identified = { id: string };

/** Best first; null until the vote has closed. */
export async function countedOptions<Option extends Identified>(
  { db, now }: MemberContext,
  { poll, options }: OneChoice<Option>,
  amongEquals: (a: Option, b: Option) => number,
) {
  if (statusAt(poll, now) !== "closed") return null;
  const counts = new Map((await voteCounts(db, poll.id)).map((row) => [row.choiceId, row.count]));
  const counted = options.map((option) => ({ ...option, count: counts.get(option.id) ?? 0 }));
  return ranked(counted, amongEquals);
}

export async function ownOption(call: MemberContext, poll: PollRow) {
  const [choice] = await ownChoices(call, poll);
  return { optionId: choice?.choiceId ?? null };
}

/** As with `cast`, for a `slowRoute` only. */
export async function chooseOption(
  call: MemberContext & { body: { optionId: string } },
  { poll, options }: OneChoice<Identified>,
  unknown: "unknown_motto_option" | "unknown_design_option",
): Promise<void> {
  const choiceId = call.body.optionId;
  requireOpen(call, poll);
  if (!options.some(({ id }) => id === choiceId)) throw new Refusal(unknown);
  await cast(call, poll, [{ questionId: poll.kind, choiceId }]);
}
