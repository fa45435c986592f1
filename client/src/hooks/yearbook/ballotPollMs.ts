import type { BallotState } from "@yearbook/common/schemas/polls";
import { serverNow } from "../api/useServerNow";

const TURNOUT_MS = 20_000;
const SOONEST_MS = 1000;

/** When to ask about an open vote again: now and then for its turnout, and as it closes. */
export function ballotPollMs(ballot: BallotState | null | undefined): number | false {
  if (ballot?.status !== "open") return false;
  const left = ballot.closesAt ? Date.parse(ballot.closesAt) - serverNow() : TURNOUT_MS;
  return left < -TURNOUT_MS ? TURNOUT_MS : Math.min(TURNOUT_MS, Math.max(SOONEST_MS, left));
}
