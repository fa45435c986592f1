import { tokenStore } from "../account/session";

/** Lets the first screen have the connection to itself. */
const HEAD_START_MS = 2000;

// Without the worker the app works as before, except for a reload offline.
const register = () => Promise.allSettled([navigator.serviceWorker.register("/serviceWorker.js")]);

/** Has the service worker store the whole app, once someone is signed in. It needs HTTPS or loopback. */
export function keepAppOnDevice() {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const registerIfSignedIn = () => tokenStore.get() && setTimeout(register, HEAD_START_MS);
  tokenStore.subscribe(registerIfSignedIn);
  window.addEventListener("online", registerIfSignedIn);
  registerIfSignedIn();
}
