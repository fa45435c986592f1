import { getYearbookProgress } from "@yearbook/common/endpoints/yearbook";
import { queryClient } from "../../services/storage/queryClient";
import { useApiQuery } from "../api/useApiQuery";

// Never fresh, so that any change on a tile's screen shows on coming back.
export const useYearbookProgress = () => useApiQuery(getYearbookProgress, {}, { staleTime: 0 });

/** The tab also shows the motto and the clothing round, which have queries of their own. */
export const refreshShown = () => queryClient.invalidateQueries();
