import type { KeyValueStorage } from "./store";

const NOTHING = "null";

/** Each tab keeps its own value, across reloads. A new tab starts from the one saved last. */
export const tabStorage: KeyValueStorage = {
  async getItem(key) {
    const value = sessionStorage.getItem(key) ?? localStorage.getItem(key) ?? NOTHING;
    sessionStorage.setItem(key, value);
    return value;
  },
  async setItem(key, value) {
    sessionStorage.setItem(key, value);
    localStorage.setItem(key, value);
  },
  async removeItem(key) {
    sessionStorage.setItem(key, NOTHING);
    localStorage.removeItem(key);
  },
};
