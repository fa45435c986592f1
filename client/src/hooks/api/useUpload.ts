import { useState } from "react";
import type { CallArgs } from "../../services/api/callArgs";
import { pickFiles, type PickedFile } from "../../services/files/pickFiles";
import { requireSizeFor, upload, type UploadEndpoint } from "../../services/files/upload";

export type { PickedFile };

/** Picks and sends one file. `progress` runs from 0 to 1, and is undefined in between uploads. */
export function useUpload<E extends UploadEndpoint>(endpoint: E, mediaTypes: string[]) {
  const [progress, setProgress] = useState<number>();

  /** Undefined if cancelled. Rejects for a file past the endpoint's limit. */
  async function pick(): Promise<PickedFile | undefined> {
    const [file] = await pickFiles(mediaTypes);
    if (file) requireSizeFor(endpoint, file);
    return file;
  }

  function send(file: PickedFile, args: CallArgs<E>) {
    setProgress(0);
    const sending = upload(endpoint, file, { ...args, onProgress: setProgress });
    return sending.finally(() => setProgress(undefined));
  }

  return { pick, send, progress };
}
