/** A browser has no secure store. This is its local storage, guarded by the page's policy. */
export { default as secretStorage } from "@react-native-async-storage/async-storage";
