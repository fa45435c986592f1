import * as api from "@yearbook/common/endpoints/broadcasts";
import { olderPage } from "../api/olderPage";
import { useApiMutation } from "../api/useApiMutation";
import { useApiPages, useApiQuery } from "../api/useApiQuery";
import { useWrites } from "../api/useWrites";

export const useBroadcasts = () => useApiPages(api.listBroadcasts, {}, olderPage);
export const useBroadcastReach = () => useApiQuery(api.getBroadcastReach, {}, { persist: false });
export const useSendBroadcast = () => useApiMutation(api.sendBroadcast);
export const useUnsettledBroadcasts = () => useWrites(api.sendBroadcast);
export const useDeleteBroadcast = () => useApiMutation(api.deleteBroadcast);
