import AsyncStorage from "@react-native-async-storage/async-storage";
import { CACHE_LIMITS, cacheStorage } from "./cacheStorage";

test("the oldest replies make room, and one that is too large is not kept", async () => {
  const large = "x".repeat(CACHE_LIMITS.total * 0.4);
  for (const key of ["a", "b", "a", "c"]) await cacheStorage.setItem(key, large);
  expect(await AsyncStorage.getItem("b")).toBeNull();
  expect(await AsyncStorage.getItem("a")).toHaveLength(large.length);

  await cacheStorage.setItem("a", "x".repeat(CACHE_LIMITS.entry));
  expect(await AsyncStorage.getItem("a")).toBeNull();
  expect(await AsyncStorage.getItem("c")).toHaveLength(large.length);
});
