import { createExport } from "@yearbook/common/endpoints/exports";
import * as api from "@yearbook/common/endpoints/printer";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";

export const useOverview = (enabled = true) => useApiQuery(api.getOverview, {}, { enabled });

export const useSavePrinterDetails = () =>
  useApiMutation(api.updatePrinterDetails, {
    onSuccess: (details, cache) => cache.update(api.getOverview, (old) => ({ ...old, details })),
  });

export const useOrderExport = () => useDownload(createExport);

export const usePrinterSheet = () => useDownload(api.createPrinterSheet);
