import type { ReceivedFile } from "./receivedFile";

export const SHARES_FILES = false;

const KEEP_BLOB_MS = 60_000;

export function forgetSavedFiles() {}

/** The browser streams the file to disk and shows the progress itself. */
export async function saveLink(href: string, { name }: Pick<ReceivedFile, "name">) {
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

export async function saveBytes({ name, mediaType, bytes }: ReceivedFile) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  await saveLink(url, { name });
  setTimeout(() => URL.revokeObjectURL(url), KEEP_BLOB_MS);
}
