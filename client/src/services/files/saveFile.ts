import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { newKey } from "../api/newKey";
import type { LinkOptions, ReceivedFile } from "./receivedFile";

/** Whether a file ends in the share sheet, and not among the browser's downloads. */
export const SHARES_FILES: boolean = true;

const downloads = () => new Directory(Paths.cache, "downloads");
let running = 0;

export function forgetSavedFiles() {
  if (downloads().exists) downloads().delete();
}

/** The app that a file is shared with may read it later, so it stays until the next download. */
async function share(name: string, mimeType: string, fill: (file: File) => unknown) {
  if (running === 0) forgetSavedFiles();
  const folder = new Directory(downloads(), newKey());
  folder.create({ intermediates: true });
  const file = new File(folder, name.replace(/[/\\]/g, "_"));
  running++;
  try {
    await fill(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } catch (error) {
    if (folder.exists) folder.delete();
    throw error;
  } finally {
    running--;
  }
}

export const saveBytes = ({ name, mediaType, bytes }: ReceivedFile): Promise<void> =>
  share(name, mediaType, (file) => file.write(new Uint8Array(bytes)));

/** Streams straight to a file, so its size costs no memory. */
export const saveLink = (
  url: string,
  { name, mediaType }: Omit<ReceivedFile, "bytes">,
  { signal, onProgress }: LinkOptions,
): Promise<void> =>
  share(name, mediaType, (file) =>
    File.downloadFileAsync(url, file, {
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    }),
  );
