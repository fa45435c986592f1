import { useQuery } from "@tanstack/react-query";
import { getPhotoFile } from "@yearbook/common/endpoints/media";
import type { PhotoSize } from "@yearbook/common/schemas/media";
import { useLayoutEffect, useState } from "react";
import { send } from "../services/http";
import type { ReceivedFile } from "../services/receivedFile";
import { queryKeyOf } from "../services/replyCache";
import type { PhotoSource } from "./usePhotoSource";

/** An image element sends no token, so the photo is fetched and kept in memory. */
export function usePhotoSource(id: string, size: PhotoSize): PhotoSource | undefined {
  const args = { params: { id }, query: { size } };
  const { data: blob } = useQuery({
    queryKey: queryKeyOf(getPhotoFile, args),
    staleTime: Infinity,
    persister: undefined,
    retry: 1,
    async queryFn({ signal }) {
      const options = { signal, asFile: true, timeoutMs: 0 } as const;
      const { bytes, mediaType } = (await send(getPhotoFile, args, options)) as ReceivedFile;
      return new Blob([bytes], { type: mediaType });
    },
  });

  const [source, setSource] = useState<PhotoSource>();
  useLayoutEffect(() => {
    if (!blob) return setSource(undefined);
    const uri = URL.createObjectURL(blob);
    setSource({ uri });
    return () => URL.revokeObjectURL(uri);
  }, [blob]);
  return source;
}
