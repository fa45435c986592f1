import { getRandomBytes } from "expo-crypto";

/** A random idempotency key. `randomUUID` would fail in a browser without HTTPS. */
export const newKey = (): string =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
