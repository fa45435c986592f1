import type { PickedFile } from "../files/pickFiles";

// The picker has copied the file into the app's cache folder, so its address outlasts a restart.

export const keepFile: (writeId: string, file: PickedFile) => Promise<void> = async () => {};

export const keptFile = async (_writeId: string, file: PickedFile) => file;

export const forgetFile: (writeId: string) => Promise<void> = async () => {};
