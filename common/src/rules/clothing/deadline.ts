import { Refusal } from "../../refusals/refusal";
import type { Round, RoundChange } from "../../schemas/rounds";

// Instants are ISO text in UTC, which sorts as time does.

/** Closed from the deadline itself, and before there is one. */
export const roundState = (deadline: string | null, now: string): Round["state"] =>
  deadline !== null && now < deadline ? "open" : "closed";

/** Ordering has been open, and is not now. */
export const hasClosed = (deadline: string | null, now: string): boolean =>
  deadline !== null && roundState(deadline, now) === "closed";

export function requireOpen(deadline: string | null, now: string): asserts deadline is string {
  if (deadline === null) throw new Refusal("ordering_not_open");
  if (roundState(deadline, now) === "closed") throw new Refusal("ordering_closed");
}

export function kindOfChange(
  before: string | null,
  after: string,
  now: string,
): RoundChange["kind"] {
  if (before === null) return "opened";
  if (roundState(after, now) === "closed") return "closed";
  if (roundState(before, now) === "closed") return "reopened";
  return after > before ? "extended" : "shortened";
}
