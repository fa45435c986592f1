import * as api from "@yearbook/common/endpoints/broadcasts";
import { olderPage } from "./olderPage";
import { useApiMutation } from "./useApiMutation";
import { useApiPages, useApiQuery } from "./useApiQuery";

const invalidates = [api.listBroadcasts, api.getBroadcastReach];

export const useBroadcasts = () => useApiPages(api.listBroadcasts, {}, olderPage);
export const useBroadcastReach = () => useApiQuery(api.getBroadcastReach, {}, { persist: false });
export const useSendBroadcast = () => useApiMutation(api.sendBroadcast, { invalidates });
export const useDeleteBroadcast = () => useApiMutation(api.deleteBroadcast, { invalidates });
