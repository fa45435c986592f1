import type { Standing } from "../../schemas/orders";
import type { Grid, ListChanges, NextStep } from "../../schemas/printer";
import type { Round } from "../../schemas/rounds";

interface OrderInRound {
  updatedAt: string;
  /** Null unless it was handed out. */
  tickId: string | null;
  item: { notMade: boolean; readyAt: string | null };
}

/** A latecomer's order is neither on a list nor in a delivery from before it was placed. */
export function standingOf(order: OrderInRound, { listedAt }: Pick<Round, "listedAt">): Standing {
  const isIn = (instant: string | null) => instant !== null && order.updatedAt <= instant;
  if (order.item.notMade) return "notMade";
  if (order.tickId !== null) return "collected";
  if (isIn(order.item.readyAt)) return "ready";
  return isIn(listedAt) ? "atPrinter" : "ordered";
}

interface Progress extends Pick<Round, "deadline" | "state" | "listedAt"> {
  grids: readonly Pick<Grid, "pieces" | "shortfall" | "unavailablePieces" | "ready">[];
  changesSinceLastList: ListChanges | null;
  piecesToHandOut: number;
}

/** What the committee should do now. */
export function nextStepOf(round: Progress): NextStep {
  if (round.deadline === null) return round.grids.length > 0 ? "setDeadline" : "addItems";
  if (round.state === "open") return "collectOrders";
  const ordered = round.grids.filter(({ pieces }) => pieces > 0);
  const isWanted = ordered.length > 0;
  if (isWanted && round.piecesToHandOut === 0) return "done";
  const isDelivered = ordered.some(({ ready }) => ready);
  // Once the delivery has begun, the printer needs a new list only for other pieces.
  const changes = round.changesSinceLastList;
  if (changes && (!isDelivered || changes.quantities.length + changes.texts.length > 0))
    return "exportAgain";
  if (isDelivered) return "handOut";
  if (round.listedAt !== null) return isWanted ? "announceReady" : "done";
  if (ordered.some(({ unavailablePieces }) => unavailablePieces > 0)) return "resolveUnavailable";
  if (ordered.some(({ shortfall }) => shortfall > 0)) return "decideOnMinimum";
  return isWanted ? "export" : "done";
}
