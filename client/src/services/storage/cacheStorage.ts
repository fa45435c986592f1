import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSavedStore, type KeyValueStorage } from "./store";

/**
 * In characters, which take up to two bytes in a browser and mostly one on Android. Android holds
 * 2 MB an entry and 6 MB in all, a browser 5 MB; the rest stays free for unsent writes.
 */
export const CACHE_LIMITS = { entry: 900_000, total: 2_000_000, entries: 400 };

/** Key and size of each entry, the one written longest ago first. */
export const cacheIndexStore = createSavedStore<[key: string, size: number][]>("cacheIndex", []);

export async function removeCached(isUnwanted: (key: string) => boolean) {
  const index = cacheIndexStore.get();
  const unwanted = index.map(([key]) => key).filter(isUnwanted);
  if (unwanted.length === 0) return;
  await Promise.all([
    AsyncStorage.multiRemove(unwanted),
    cacheIndexStore.save(index.filter(([key]) => !isUnwanted(key))),
  ]);
}

const removeItem = (key: string) => removeCached((other) => other === key);

async function setItem(key: string, value: string) {
  const size = key.length + value.length;
  if (size > CACHE_LIMITS.entry) return removeItem(key);

  const index = cacheIndexStore.get().filter(([other]) => other !== key);
  index.push([key, size]);
  let total = index.reduce((sum, [, entrySize]) => sum + entrySize, 0);
  const evicted: string[] = [];
  for (const [oldKey, oldSize] of index) {
    if (total <= CACHE_LIMITS.total && index.length - evicted.length <= CACHE_LIMITS.entries) break;
    evicted.push(oldKey);
    total -= oldSize;
  }
  await Promise.all([
    evicted.length > 0 && AsyncStorage.multiRemove(evicted),
    cacheIndexStore.save(index.slice(evicted.length)),
    AsyncStorage.setItem(key, value),
  ]);
}

/** AsyncStorage within a budget: the oldest entries make room for new ones. */
export const cacheStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem,
  removeItem,
};
