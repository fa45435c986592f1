import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Sent } from "@yearbook/common/endpoints/endpoint";
import { previewPrint } from "@yearbook/common/endpoints/prints";
import { useDebounce } from "use-debounce";
import { call } from "../../services/api/http";
import { drawingQuery } from "./useDrawings";
import { TYPING_PAUSE_MS } from "./useLettering";

type Design = Sent<typeof previewPrint, "query">;

const isSame = (a?: Design, b?: Design) => JSON.stringify(a) === JSON.stringify(b);

/** The drawing of a print that is not saved. The last one stays until the next has arrived. */
export function usePreview(wanted: Design | undefined) {
  const [query] = useDebounce(wanted, TYPING_PAUSE_MS, { equalityFn: isSame, leading: true });
  const { data, error, refetch, isPlaceholderData, isLoading } = useQuery({
    ...drawingQuery(previewPrint, { ...query }, (signal) =>
      call(previewPrint, { query: { ...query }, signal }),
    ),
    // The motto and the names are not in the key, so it is fetched again after any write.
    staleTime: Infinity,
    enabled: !!query,
    placeholderData: keepPreviousData,
  });
  const isBehind = !!wanted && (isLoading || isPlaceholderData || !isSame(wanted, query));
  return { drawing: wanted && data, error: wanted && error, refetch, isBehind };
}
