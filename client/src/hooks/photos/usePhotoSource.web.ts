import { useQuery } from "@tanstack/react-query";
import { getPhotoFile } from "@yearbook/common/endpoints/media";
import { photoRequest, type PhotoKind } from "../../services/photos/photoRequest";
import { queryClient } from "../../services/storage/queryClient";
import { queryKeyOf } from "../../services/storage/replyCache";
import type { PhotoSource } from "./usePhotoSource";

// A photo's address lasts as long as its entry in the cache, since making one blocks the page.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== "removed" || query.queryKey[0] !== getPhotoFile.path) return;
  const source = query.state.data as PhotoSource | undefined;
  if (source) URL.revokeObjectURL(source.uri);
});

/** An image element sends no token, so the photo is fetched once and kept in memory. */
export function usePhotoSource(id: string, size: PhotoKind): PhotoSource | undefined {
  const args = { params: { id }, query: { size } };
  return useQuery({
    queryKey: queryKeyOf(getPhotoFile, args),
    staleTime: Infinity,
    persister: undefined,
    retry: 1,
    async queryFn({ queryKey, signal }) {
      const kept = queryClient.getQueryData<PhotoSource>(queryKey);
      if (kept) return kept;
      // Straight into a blob: the bytes never pass through the page's thread.
      const { uri, headers } = photoRequest(id, size);
      const reply = await fetch(uri, { headers, signal });
      if (!reply.ok) throw new Error(`The photo was refused with ${reply.status}.`);
      return { uri: URL.createObjectURL(await reply.blob()) };
    },
  }).data;
}
