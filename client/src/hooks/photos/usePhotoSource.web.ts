import { useQuery } from "@tanstack/react-query";
import { getPhotoFile } from "@yearbook/common/endpoints/media";
import type { PhotoSize } from "@yearbook/common/schemas/media";
import { send } from "../../services/api/http";
import { queryClient } from "../../services/storage/queryClient";
import type { ReceivedFile } from "../../services/files/receivedFile";
import { queryKeyOf } from "../../services/storage/replyCache";
import type { PhotoSource } from "./usePhotoSource";

// A photo's address lasts as long as its entry in the cache, since making one blocks the page.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== "removed" || query.queryKey[0] !== getPhotoFile.path) return;
  const source = query.state.data as PhotoSource | undefined;
  if (source) URL.revokeObjectURL(source.uri);
});

/** An image element sends no token, so the photo is fetched once and kept in memory. */
export function usePhotoSource(id: string, size: PhotoSize): PhotoSource | undefined {
  const args = { params: { id }, query: { size } };
  return useQuery({
    queryKey: queryKeyOf(getPhotoFile, args),
    staleTime: Infinity,
    persister: undefined,
    retry: 1,
    async queryFn({ queryKey, signal }) {
      const kept = queryClient.getQueryData<PhotoSource>(queryKey);
      if (kept) return kept;
      const options = { signal, asFile: true, timeoutMs: 0 } as const;
      const { bytes, mediaType } = (await send(getPhotoFile, args, options)) as ReceivedFile;
      return { uri: URL.createObjectURL(new Blob([bytes], { type: mediaType })) };
    },
  }).data;
}
