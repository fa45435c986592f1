import * as api from "@yearbook/common/endpoints/clothing";
import { getRoster, sendReminder } from "@yearbook/common/endpoints/orders";
import { DAY } from "@yearbook/common/rules/durations";
import type { Round } from "@yearbook/common/schemas/rounds";
import { useEffect, useReducer } from "react";
import type { ReplyCache } from "../../services/storage/replyCache";
import { clockOffsetStore, serverNow } from "../../services/api/serverClock";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useStore } from "../device/useStore";

export type Ordering =
  | { phase: "loading" | "notOpened"; deadline: null }
  | { phase: "open" | "closed"; deadline: string };

function orderingOf(round: Round | undefined): Ordering {
  if (!round?.deadline) return { phase: round ? "notOpened" : "loading", deadline: null };
  const isOpen = round.state === "open" && serverNow() < Date.parse(round.deadline);
  return { phase: isOpen ? "open" : "closed", deadline: round.deadline };
}

/** The arguments that name a round. Without an id they mean the newest. */
export const ofRound = (roundId?: string) => (roundId ? { query: { roundId } } : {});

/** Screens use `serverNow`. This time differs in every reply, and would only redraw them. */
export const timeless = (round: Round): Round => ({ ...round, serverTime: "" });

/** Whether ordering is open by the server's clock. Renders again the moment the deadline passes. */
export function useOrdering(roundId?: string) {
  const query = useApiQuery(api.getRound, ofRound(roundId), { select: timeless });
  const clockOffset = useStore(clockOffsetStore);
  const [wakings, wake] = useReducer((count: number) => count + 1, 0);
  const ordering = orderingOf(query.data);
  const closesAt = ordering.phase === "open" ? Date.parse(ordering.deadline) : null;

  useEffect(() => {
    if (closesAt === null) return;
    // A delay of more than 24 days would overflow and fire at once.
    const timer = setTimeout(wake, Math.min(closesAt - serverNow(), DAY));
    return () => clearTimeout(timer);
  }, [closesAt, clockOffset, wakings]);

  return { ...ordering, query };
}

const showsSavedRound = {
  onSuccess: (round: Round, cache: ReplyCache) =>
    cache.update(api.getRound, (old) => (old.id === round.id ? round : old)),
};

export const useSetDeadline = () => useApiMutation(api.setDeadline, showsSavedRound);
export const useCloseRound = () => useApiMutation(api.closeRound, showsSavedRound);
export const useReopenRound = () => useApiMutation(api.reopenRound, showsSavedRound);
export const useRoundChanges = () => useApiQuery(api.listRoundChanges, {});

export const useRoster = (enabled = true) => useApiQuery(getRoster, {}, { enabled });
export const useSendReminder = () => useApiMutation(sendReminder);
