import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./store";

/** A phone has no tabs. */
export const tabStorage: KeyValueStorage = AsyncStorage;
