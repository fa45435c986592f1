import { getRound } from "@yearbook/common/endpoints/clothing";
import * as api from "@yearbook/common/endpoints/rounds";
import type { Round } from "@yearbook/common/schemas/rounds";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";
import { timeless } from "./useRound";

/** Newest first. */
export const useRounds = () =>
  useApiQuery(api.listRounds, {}, { select: ({ items }) => items.map(timeless) });

/** A round's name, once the class has another to tell it from. */
export function useRoundName(roundId?: string) {
  const rounds = useRounds().data ?? [];
  return rounds.length > 1 ? rounds.find(({ id }) => id === roundId)?.name : undefined;
}

const changeRounds = (cache: ReplyCache, change: (rounds: Round[]) => Round[]) =>
  cache.update(api.listRounds, ({ items }) => ({ items: change(items) }));

export const useStartRound = () =>
  useApiMutation(api.startRound, {
    onSuccess(round, cache) {
      changeRounds(cache, (rounds) => [round, ...rounds.filter(({ id }) => id !== round.id)]);
      cache.set(getRound, {}, round);
    },
  });

export const useUpdateRound = () =>
  useApiMutation(api.updateRound, {
    onSuccess: (saved, cache) =>
      changeRounds(cache, (rounds) => rounds.map((old) => (old.id === saved.id ? saved : old))),
  });

export const useDiscardRound = () => useApiMutation(api.discardRound);
export const useSetReady = () => useApiMutation(api.setReady);
export const useDeadlineCalendar = () => useDownload(api.getDeadlineCalendar);
