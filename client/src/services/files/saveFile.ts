import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppState } from "react-native";
import { newKey } from "../api/newKey";
import type { LinkOptions, ReceivedFile } from "./receivedFile";

/** Whether a file ends in the share sheet, and not among the browser's downloads. */
export const SHARES_FILES: boolean = true;

/** Slashes, and what expo-file-system leaves unescaped although Android refuses it in an address. */
const UNSAFE_IN_NAMES = /[/\\[\]{}<>|^`"]/g;

const downloads = () => new Directory(Paths.cache, "downloads");
let running = 0;

export function forgetSavedFiles() {
  if (downloads().exists) downloads().delete();
}

/** A download may end while the phone is locked, and no sheet opens then. */
const untilInFront = () =>
  new Promise<void>((resolve) => {
    if (AppState.currentState !== "background") return resolve();
    const listener = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      listener.remove();
      resolve();
    });
  });

/** The app that a file is shared with may read it later, so it stays until the next download. */
async function share(name: string, mimeType: string, fill: (file: File) => unknown) {
  if (running === 0) forgetSavedFiles();
  const folder = new Directory(downloads(), newKey());
  folder.create({ intermediates: true });
  const file = new File(folder, name.replace(UNSAFE_IN_NAMES, "_"));
  running++;
  try {
    await fill(file);
    await untilInFront();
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

/** Streams straight to a file, so its size costs no memory. On iOS it goes on in the background. */
export const saveLink = (
  url: string,
  { name, mediaType }: Omit<ReceivedFile, "bytes">,
  { signal, onProgress }: LinkOptions,
): Promise<void> =>
  share(name, mediaType, (file) =>
    File.createDownloadTask(url, file, {
      sessionType: "background",
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    }).downloadAsync(),
  );
