import { Refusal } from "@yearbook/common/refusals/refusal";
import { statusAt } from "@yearbook/common/rules/polls";
import type { BallotState } from "@yearbook/common/schemas/polls";
import { keyedDigest } from "../../adapters/secrets";
import { countMembers } from "../../models/members";
import type { PollRow } from "../../models/polls";
import { choicesOf, replaceBallot, turnouts, type Choice } from "../../models/votes";
import type { Context, MemberContext } from "../call";
import { fingerprint } from "./lifeCycle";

const voterIn = (poll: PollRow, { services, userId }: MemberContext) => ({
  pollId: poll.id,
  userId,
  voterHash: keyedDigest(services.secret, poll.id + userId),
});

export function requireOpen(context: Context, poll: PollRow): void {
  const status = statusAt(poll, context.now);
  if (status !== "open") throw new Refusal(status === "draft" ? "poll_not_open" : "poll_closed");
  // A process that was running before the poll opened has not been through the check at start.
  if (poll.secretFingerprint !== fingerprint(context)) throw new Refusal("secret_mismatch");
}

/**
 * Replaces the caller's ballot in a poll that `requireOpen` has passed. Call it from a `slowRoute`
 * only: a plain route would store a hash of the request beside the voter, given an Idempotency-Key.
 */
export const cast = (context: MemberContext, poll: PollRow, choices: readonly Choice[]) =>
  replaceBallot(context.db, voterIn(poll, context), choices);

export const ownChoices = async (context: MemberContext, poll: PollRow): Promise<Choice[]> =>
  statusAt(poll, context.now) === "open" ? choicesOf(context.db, voterIn(poll, context)) : [];

/** Looks up the status and turnout of any of these polls. */
export async function ballotStates(context: MemberContext, polls: readonly PollRow[]) {
  const { db, classId, now } = context;
  const pollIds = polls.map(({ id }) => id);
  const byPoll = new Map((await turnouts(db, pollIds, context)).map((row) => [row.pollId, row]));
  const members = await countMembers(db, classId);
  return (poll: PollRow): BallotState => {
    const { voterCount = 0, mine = 0 } = byPoll.get(poll.id) ?? {};
    return {
      id: poll.id,
      status: statusAt(poll, now),
      closesAt: poll.closesAt,
      createdAt: poll.createdAt,
      voterCount,
      memberCount: members,
      hasVoted: mine === 1,
    };
  };
}
