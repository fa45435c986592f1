import { createExport } from "@yearbook/common/endpoints/exports";
import * as api from "@yearbook/common/endpoints/printer";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";

const REFRESH_MS = 20_000;

/** Nearly every clothing screen changes it, so it is fetched on each return, however quick. */
export const useOverview = (enabled = true) =>
  useApiQuery(api.getOverview, {}, { enabled, staleTime: 0, pollMs: REFRESH_MS });

export const useSavePrinterDetails = () =>
  useApiMutation(api.updatePrinterDetails, {
    onSuccess: (details, cache) => cache.update(api.getOverview, (old) => ({ ...old, details })),
  });

export const useOrderExport = () => useDownload(createExport);

export const usePrinterSheet = () => useDownload(api.createPrinterSheet);
