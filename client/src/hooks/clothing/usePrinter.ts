import { createExport } from "@yearbook/common/endpoints/exports";
import * as api from "@yearbook/common/endpoints/printer";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useDownload } from "../api/useDownload";
import { ofRound } from "./useRound";

export const useOverview = (roundId?: string, enabled = true) =>
  useApiQuery(api.getOverview, ofRound(roundId), { enabled });

export const useSavePrinterDetails = () =>
  useApiMutation(api.updatePrinterDetails, {
    onSuccess: (details, cache, { body }) =>
      cache.update(api.getOverview, (old) =>
        old.roundId === body?.roundId ? { ...old, details } : old,
      ),
  });

export const useOrderExport = () => useDownload(createExport);

export const usePrinterSheet = () => useDownload(api.createPrinterSheet);
