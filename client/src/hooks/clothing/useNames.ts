import * as api from "@yearbook/common/endpoints/backPrint";
import type { NameList } from "@yearbook/common/schemas/backPrint";
import type { ReplyCache } from "../../services/storage/replyCache";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { ofRound } from "./useRound";

export const useNames = (roundId?: string) => useApiQuery(api.listNames, ofRound(roundId));

const showsSavedList = (list: NameList, cache: ReplyCache) =>
  cache.update(api.listNames, (old) => (old.roundId === list.roundId ? list : old));

export const useSetNameStyle = () =>
  useApiMutation(api.setNameStyle, { onSuccess: showsSavedList, inOrder: true });

export const useAddNames = () => useApiMutation(api.addNames);
export const useCorrectName = () => useApiMutation(api.correctName);
export const useStrikeName = () => useApiMutation(api.strikeName);
