import { del, get, set } from "idb-keyval";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { PickedFile } from "../files/pickFiles";

const pickedHere = new Map<string, Blob | undefined>();

/** A private window or a full disk stores no file. It is then sent from memory alone. */
export async function keepFile(writeId: string, picked: PickedFile) {
  pickedHere.set(writeId, picked.file);
  await set(writeId, picked.file).catch(() => undefined);
}

export async function keptFile(writeId: string, picked: PickedFile): Promise<PickedFile> {
  const file = pickedHere.get(writeId) ?? (await get<Blob>(writeId).catch(() => undefined));
  if (!file) throw new Refusal("file_not_kept");
  return { ...picked, file };
}

export async function forgetFile(writeId: string) {
  pickedHere.delete(writeId);
  await del(writeId).catch(() => undefined);
}
