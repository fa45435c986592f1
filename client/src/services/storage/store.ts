import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

/** A value outside React that screens can follow with `useStore`. */
export interface Store<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

export function createStore<Value>(initial: Value): Store<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type KeyValueStorage = Pick<typeof AsyncStorage, "getItem" | "setItem" | "removeItem">;

interface SavedStore<Value> extends Omit<Store<Value>, "set"> {
  /** Changes the value at once, and resolves when it is on the device. */
  save(value: Value): Promise<void>;
  load(): Promise<void>;
}

/** A store that survives a restart, and that a browser's tabs share. `load` it before use. */
export function createSavedStore<Value>(
  name: string,
  initial: Value,
  storage: KeyValueStorage = AsyncStorage,
): SavedStore<Value> {
  const key = `yearbook.${name}`;
  const { get, set, subscribe } = createStore(initial);

  async function load() {
    const saved = await storage.getItem(key);
    set(saved === null ? initial : (JSON.parse(saved) as Value));
  }

  function save(value: Value) {
    const saving =
      value === initial ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
    set(value);
    return saving;
  }

  if (Platform.OS === "web") {
    window.addEventListener("storage", (event) => event.key === key && void load());
  }
  return { get, subscribe, save, load };
}
