import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Motto } from "@yearbook/common/schemas/mottos";

export interface Archive {
  version: string;
  /** As stored, with their placeholders. */
  items: Motto[];
}

interface Part {
  version: string;
  /** Releases up to 1.1.0 stored neither keywords nor the classic mark. */
  items: (Omit<Motto, "keywords" | "classic"> & Partial<Motto>)[];
  parts: number;
}

// Outside the reply cache, which would evict it. Android reads at most 2 MB an entry.
const PREFIX = "yearbook.archive.";
const MOTTOS_PER_PART = 400;

const savedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort();

export async function forgetArchive() {
  const keys = await savedKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function saveArchive({ version, items }: Archive) {
  await forgetArchive();
  const parts = Math.max(1, Math.ceil(items.length / MOTTOS_PER_PART));
  for (let at = 0; at < parts; at++) {
    const some = items.slice(at * MOTTOS_PER_PART, (at + 1) * MOTTOS_PER_PART);
    const key = PREFIX + String(at).padStart(3, "0");
    await AsyncStorage.setItem(key, JSON.stringify({ version, parts, items: some }));
  }
}

/** Nothing, unless every part of one version is there. */
export async function loadArchive(): Promise<Archive | undefined> {
  const values = await Promise.all((await savedKeys()).map((key) => AsyncStorage.getItem(key)));
  const parts = values.flatMap((value) => (value ? (JSON.parse(value) as Part) : []));
  const [first] = parts;
  if (first?.parts !== parts.length) return undefined;
  if (parts.some(({ version }) => version !== first.version)) return undefined;
  const stored = parts.flatMap(({ items }) => items);
  const items = stored.map((motto) => ({ keywords: [], classic: false, ...motto }));
  return { version: first.version, items };
}
