import { Refusal } from "@yearbook/common/refusals/refusal";
import { statusAt } from "@yearbook/common/rules/polls";
import { newId } from "../../adapters/ids";
import { keyedDigest } from "../../adapters/secrets";
import { StartError } from "../../config/startError";
import { lockClass } from "../../models/classes";
import { eraseTraces } from "../../models/database/database";
import {
  deletePollRow,
  pollById,
  questionsOf,
  savePoll,
  unsealedPolls,
  type PollRow,
} from "../../models/polls";
import { clearTimer, setTimer, type Timer } from "../../models/timers";
import { hasVotes } from "../../models/votes";
import { scrambleSome } from "../../models/voteScrambling";
import type { Context, MemberContext } from "../call";

export const CLOSING_TIMER = "pollCloses";

const timerOf = ({ classId, id }: PollRow) => ({ classId, kind: CLOSING_TIMER, subjectId: id });

export const fingerprint = ({ services }: Context) => keyedDigest(services.secret, "fingerprint");

export const draftPoll = (
  { classId, now }: MemberContext,
  content: Pick<PollRow, "kind" | "title" | "questions">,
): PollRow => ({
  id: newId(),
  classId,
  ...content,
  status: "draft",
  closesAt: null,
  secretFingerprint: null,
  createdAt: now,
});

/**
 * Closes the poll at once. A large one has its votes scrambled a few questions at a time, by a timer
 * that names the next question, and until then is stored like one whose closing time has passed.
 */
async function seal({ db, now }: Context, poll: PollRow, from = 0): Promise<PollRow> {
  const closesAt = poll.closesAt !== null && poll.closesAt < now ? poll.closesAt : now;
  await clearTimer(db, timerOf(poll));
  const questionIds = questionsOf(poll).map(({ id }) => id);
  const next = await scrambleSome(db, poll.id, questionIds, from);
  if (next) {
    await setTimer(db, { ...timerOf(poll), subjectId: `${poll.id} ${next}`, dueAt: now });
  } else {
    eraseTraces(db);
  }
  const sealed = { status: "closed" as const, secretFingerprint: null };
  const closed = { ...poll, closesAt, ...(!next && sealed) };
  await savePoll(db, closed);
  return closed;
}

/** Saves the poll with a new status or closing time. Closing is final. */
export async function steerPoll(
  context: Context,
  poll: PollRow,
  change: Partial<Pick<PollRow, "status" | "closesAt">>,
): Promise<PollRow> {
  const { db, now } = context;
  const current = statusAt(poll, now);
  const { status = current, closesAt = poll.closesAt } = change;
  if (current === "closed" && (status !== "closed" || closesAt !== poll.closesAt)) {
    throw new Refusal("poll_closed");
  }
  if (status === "closed") {
    if (poll.status === "draft") throw new Refusal("poll_not_open");
    if (poll.status === "open") return seal(context, poll);
    await savePoll(db, poll);
    return poll;
  }
  const timeMatters = status === "open" || closesAt !== poll.closesAt;
  if (timeMatters && closesAt !== null && closesAt <= now) throw new Refusal("closing_time_passed");
  if (status === "draft" && (await hasVotes(db, poll.id))) throw new Refusal("poll_has_votes");

  const isOpen = status === "open";
  const secretFingerprint = isOpen ? (poll.secretFingerprint ?? fingerprint(context)) : null;
  const changed = { ...poll, status, closesAt, secretFingerprint };
  await savePoll(db, changed);
  if (isOpen && closesAt) await setTimer(db, { ...timerOf(poll), dueAt: closesAt });
  else await clearTimer(db, timerOf(poll));
  return changed;
}

export async function discardPoll({ db }: Context, poll: PollRow): Promise<void> {
  await clearTimer(db, timerOf(poll));
  await deletePollRow(db, poll.id);
  if (poll.status === "open") eraseTraces(db);
}

export async function closeOnTime(context: Context, { subjectId }: Timer): Promise<void> {
  const [id = "", from = 0] = subjectId.split(" ");
  const poll = await pollById(context.db, id);
  if (poll?.status === "open") await seal(context, poll, Number(from));
}

async function openUnderOtherSecret(context: Context): Promise<PollRow[]> {
  const own = fingerprint(context);
  return (await unsealedPolls(context.db)).filter(
    (poll) => statusAt(poll, context.now) === "open" && poll.secretFingerprint !== own,
  );
}

export async function requireSameSecret(context: Context): Promise<void> {
  if ((await openUnderOtherSecret(context)).length === 0) return;
  throw new StartError(
    "A vote is open that began under another secret, so a changed vote would count twice: " +
      "start with the earlier SERVER_SECRET or DATA_DIR/secret, or, if it is lost, " +
      "end such votes with the ballots cast so far by running `yearbook-planner close-votes`.",
  );
}

/** The way out when the secret is lost. Returns how many it closed. */
export async function closeUnderOtherSecret(context: Context): Promise<number> {
  const polls = await openUnderOtherSecret(context);
  for (const poll of polls) {
    await lockClass(context.db, poll.classId);
    await seal(context, poll);
  }
  return polls.length;
}
