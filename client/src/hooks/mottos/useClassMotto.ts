import * as api from "@yearbook/common/endpoints/classMotto";
import type { MottoVote } from "@yearbook/common/schemas/ideas";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

/** The motto that the class decided on (`text` and `subline`), or null. */
export const useClassMotto = () => useApiQuery(api.getMottoState, {}).data?.motto ?? null;

/** The motto and the latest vote. */
export const useMottoState = () => useApiQuery(api.getMottoState, {});

const showVote = (vote: MottoVote, cache: ReplyCache) =>
  cache.update(api.getMottoState, (state) => ({ ...state, vote }));
const changesVote = { onSuccess: showVote };

export const useOpenMottoVote = () => useApiMutation(api.openMottoVote, changesVote);
export const useOpenRunOff = () => useApiMutation(api.openRunOff, changesVote);
export const useUpdateMottoVote = () => useApiMutation(api.updateMottoVote, changesVote);
export const useDeleteMottoVote = () => useApiMutation(api.deleteMottoVote);

export const useMottoChoice = (id: string) =>
  useApiQuery(api.getMottoChoice, { params: { id } }, { persist: false });

export const useChooseMotto = () =>
  useApiMutation(api.chooseMotto, {
    onSuccess(vote, cache, { params, body }) {
      showVote(vote, cache);
      cache.update(api.getMottoChoice, () => body, { params });
    },
  });

export const useDecideMotto = () =>
  useApiMutation(api.decideMotto, {
    onSuccess: (motto, cache) => cache.update(api.getMottoState, (state) => ({ ...state, motto })),
  });

export const useClearMotto = () => useApiMutation(api.clearMotto);
