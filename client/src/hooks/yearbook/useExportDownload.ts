import { useMutation } from "@tanstack/react-query";
import { createExportLink } from "@yearbook/common/endpoints/exports";
import type { ExportKind } from "@yearbook/common/schemas/exports";
import { useEffect, useRef, useState } from "react";
import { ApiError } from "../../services/api/apiError";
import { call } from "../../services/api/http";
import { refreshAfterWrite } from "../../services/storage/queryClient";
import { saveLink } from "../../services/files/saveFile";
import { SERVER_URL } from "../../services/api/serverUrl";

/** Downloads an export of any size. Leaving the screen cancels it. */
export function useExportDownload() {
  const [progress, setProgress] = useState<{ bytes: number; total: number }>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    async mutationFn(kinds: ExportKind[]) {
      const { signal } = (running.current = new AbortController());
      setProgress(undefined);
      const link = await call(createExportLink, { body: { kinds }, signal });
      const file = { name: link.fileName, mediaType: "application/zip" };
      await saveLink(SERVER_URL + link.path, file, {
        signal,
        onProgress: (bytes) =>
          setProgress({ bytes, total: Math.max(bytes, link.approximateBytes) }),
      });
    },
    onSettled: () => void refreshAfterWrite(),
  });

  function cancel() {
    reset();
    running.current?.abort();
  }

  /** The phone gives no reason that could be put into words when a transfer fails. */
  const brokeOff = error !== null && !(error instanceof ApiError);
  return { start: mutate, cancel, reset, isPending, isSuccess, error, brokeOff, progress };
}
