import * as api from "@yearbook/common/endpoints/samples";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";

export const useSamples = () => useApiQuery(api.listSamples, {});
export const useRequestSample = () => useApiMutation(api.requestSample);
export const useWithdrawSample = () => useApiMutation(api.withdrawSample);

/** Other people's home addresses are not kept on the operator's device. */
export const useAllSamples = () => useApiQuery(api.listAllSamples, {}, { persist: false });
export const useRespondToSample = () => useApiMutation(api.respondToSample);
