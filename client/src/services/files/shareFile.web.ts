import type { ReceivedFile } from "./receivedFile";
import { saveBytes } from "./saveFile";

export const CAN_SHARE_PICTURES =
  "canShare" in navigator &&
  navigator.canShare({ files: [new File([], "picture.png", { type: "image/png" })] });

/** Call it straight from a tap: a browser opens its share sheet only then. */
export async function shareFile(file: ReceivedFile): Promise<void> {
  if (!CAN_SHARE_PICTURES) return saveBytes(file);
  const files = [new File([file.bytes], file.name, { type: file.mediaType })];
  // It also rejects when the sheet is closed without a choice.
  await navigator
    .share({ files })
    .catch((error: Error) => (error.name === "AbortError" ? undefined : saveBytes(file)));
}
