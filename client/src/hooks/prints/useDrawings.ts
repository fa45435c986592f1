import { useQueries } from "@tanstack/react-query";
import type { Endpoint, OutputOf } from "@yearbook/common/endpoints/endpoint";
import { getDrawing, listPrints } from "@yearbook/common/endpoints/prints";
import type { Side } from "@yearbook/common/rules/prints/garmentShapes";
import { sideOf } from "@yearbook/common/rules/prints/positions";
import type { Artwork, NameBox } from "@yearbook/common/schemas/artwork";
import type { Drawing, Print } from "@yearbook/common/schemas/prints";
import { isRefusal } from "../../services/api/apiError";
import { call } from "../../services/api/http";
import { removeCached } from "../../services/storage/cacheStorage";
import { keptForGood, queryClient } from "../../services/storage/queryClient";
import { queryKeyOf } from "../../services/storage/replyCache";

const TRIES_WHEN_BUSY = 4;

export type DrawnPrint = Pick<Print, "position" | "widthMm" | "ink" | "inkOnLight" | "picture"> & {
  artwork?: Artwork | null;
  /** Names to ring. */
  marks?: NameBox[];
};

/**
 * A drawing is large, so it is kept under all that it depends on and never fetched again. Only those
 * of saved prints go onto the device: previews would crowd out every other reply.
 */
export const drawingQuery = (
  endpoint: Endpoint,
  dependsOn: object,
  fetchDrawing: (signal: AbortSignal) => Promise<Drawing>,
) => ({
  queryKey: queryKeyOf(endpoint, { query: dependsOn }),
  queryFn: ({ signal }: { signal: AbortSignal }) => fetchDrawing(signal),
  staleTime: "static" as const,
  persister: undefined,
  structuralSharing: false,
  retry: (failures: number, error: Error) =>
    failures < TRIES_WHEN_BUSY && isRefusal(error, "files_busy"),
});

const savedDrawingQuery = ({ id, roundId, drawingKey, source }: Print) => ({
  ...drawingQuery(getDrawing, { roundId, drawingKey }, (signal) =>
    call(getDrawing, { params: { id }, signal }),
  ),
  persister: keptForGood,
  enabled: source !== "picture",
});

// A drawing that its round no longer has may hold a struck name, or that of a deleted account.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== "updated" || event.action.type !== "success") return;
  const { queryKey, state } = event.query;
  if (queryKey[0] !== listPrints.path) return;
  const { roundId } = (queryKey.at(-1) as { query: { roundId: string } }).query;
  const { items } = state.data as OutputOf<typeof listPrints>;
  void removeCached(
    (key) =>
      key.includes(getDrawing.path) &&
      key.includes(roundId) &&
      !items.some(({ drawingKey }) => key.includes(drawingKey)),
  );
});

/** The prints of these sides with their artwork, as far as it has arrived. */
export function useDrawnPrints(all: readonly Print[], sides: readonly Side[]) {
  const prints = all.filter(({ position }) => sides.includes(sideOf(position)));
  // Both sleeves may carry the same drawing.
  const distinct = [...new Map(prints.map((print) => [print.drawingKey, print])).values()];
  const drawings = useQueries({ queries: distinct.map(savedDrawingQuery) });
  return {
    prints: prints.map((print) => ({
      ...print,
      ...drawings[distinct.findIndex(({ drawingKey }) => drawingKey === print.drawingKey)]?.data,
    })),
    isLoading: drawings.some(({ isLoading }) => isLoading),
    failed: drawings.find(({ error }) => error),
  };
}
