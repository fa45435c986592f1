import { uploadPrintOriginal, uploadPrintPicture } from "@yearbook/common/endpoints/prints";
import type { PrintFile } from "@yearbook/common/schemas/prints";
import { useState } from "react";
import { useErrorText } from "../api/useErrorText";
import { useUpload } from "../api/useUpload";

/** Systems disagree on the types of EPS and AI files, so the server tells what an original is. */
const KINDS = {
  picture: [uploadPrintPicture, ["image/png", "image/jpeg"]],
  original: [uploadPrintOriginal, ["*/*"]],
} as const;

/** Picks a file and uploads it as it is: the photo picker would drop a PNG's transparency. */
export function usePrintFile(kind: PrintFile["kind"]) {
  const [endpoint, types] = KINDS[kind];
  const { pick, send, progress } = useUpload(endpoint, [...types]);
  const errorText = useErrorText();
  const [error, setError] = useState<string>();

  /** Resolves to nothing if it is cancelled or fails. */
  async function choose() {
    setError(undefined);
    try {
      const file = await pick();
      return file && (await send(file, { body: { name: file.name } }));
    } catch (failure) {
      setError(errorText(failure));
      return undefined;
    }
  }
  return { choose, error, isBusy: progress !== undefined };
}
