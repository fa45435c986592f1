import { getRound } from "@yearbook/common/endpoints/clothing";
import { createExport } from "@yearbook/common/endpoints/exports";
import * as api from "@yearbook/common/endpoints/printer";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";

// An export makes a list, and its refusal means that someone has reopened ordering.
const AFTER_EXPORT = { invalidates: [api.getOverview, getRound] };

const REFRESH_MS = 20_000;

/** Nearly every clothing screen changes it, so it is fetched on each return, however quick. */
export const useOverview = (enabled = true) =>
  useApiQuery(api.getOverview, {}, { enabled, staleTime: 0, pollMs: REFRESH_MS });

export const useSavePrinterDetails = () =>
  useApiMutation(api.updatePrinterDetails, {
    invalidates: [api.getOverview],
    onSuccess: (details, cache) => cache.update(api.getOverview, (old) => ({ ...old, details })),
  });

export const useOrderExport = () => useDownload(createExport, AFTER_EXPORT);

export const usePrinterSheet = () => useDownload(api.createPrinterSheet, AFTER_EXPORT);
