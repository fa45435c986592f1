import { createSavedStore, createStore } from "../storage/store";

/**
 * `unavailable`: a browser, or a server without this platform's gateway.
 * `blocked`: only the system's settings can turn it on.
 */
type PushState = "unavailable" | "askable" | "blocked" | "on";

export const pushStateStore = createStore<PushState>("unavailable");

/** Whether the person has said "not now" on this device. */
export const pushDeclinedStore = createSavedStore<boolean>("pushDeclined", false);
