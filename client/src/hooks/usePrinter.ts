import { getRound } from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import * as api from "@yearbook/common/endpoints/printer";
import { roundState } from "@yearbook/common/rules/clothing/deadline";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery } from "./useApiQuery";
import { useDownload } from "./useDownload";
import { useServerNow } from "./useServerNow";

// An export makes a list, and its refusal means that someone has reopened ordering.
const AFTER_EXPORT = { invalidates: [api.getOverview, getRound] };

export const useOverview = (enabled = true) => useApiQuery(api.getOverview, {}, { enabled });

export const useSavePrinterDetails = () =>
  useApiMutation(api.updatePrinterDetails, {
    invalidates: [api.getOverview],
    onSuccess: (details, cache) => cache.update(api.getOverview, (old) => ({ ...old, details })),
  });

export const useOrderExport = () => useDownload(createExport, AFTER_EXPORT);

export const usePrinterSheet = () => useDownload(api.createPrinterSheet, AFTER_EXPORT);

/** Whether orders can be exported. It turns at the deadline, by the server's clock. */
export function useExportWindow() {
  const { data, refetch } = useApiQuery(getRound, {});
  const now = new Date(useServerNow()).toISOString();
  const deadline = data?.deadline;
  return { deadline, isClosed: !!deadline && roundState(deadline, now) === "closed", refetch };
}
