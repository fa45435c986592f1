import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 15_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItem: (key: string) => secrets.get(key) ?? null,
    setItem: (key: string, value: string) => void secrets.set(key, value),
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "GB" }],
}));
jest.mock("expo-screen-orientation", () => ({ OrientationLock: {}, lockAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));
// Importing it needs native modules that jest-expo lacks on Android.
jest.mock("expo-notifications", () => ({}));

// FlashList draws rows only once it knows its size, and Jest lays nothing out.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});
