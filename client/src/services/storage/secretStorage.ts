import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { KeyValueStorage } from "./store";

export const secretStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
