import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";
import { i18n } from "../../translations/i18n";
import { cacheIndexStore } from "../storage/cacheStorage";
import { followChanges } from "../changes/followChanges";
import { connectionStore } from "../api/connection";
import { noticeDeletedAccount } from "../account/deletedAccount";
import { wipeDataOfLostAccess } from "../account/deviceData";
import { watchDeviceNetwork } from "../api/deviceNetwork";
import { probeServer } from "../api/http";
import { arrivalStore, watchIncomingLinks } from "../links/incomingLinks";
import { keepAppOnDevice } from "../chunks/offlineApp";
import { prefetchInvitation } from "../links/prefetchInvitation";
import {
  appearanceStore,
  hiddenStepsStore,
  languageStore,
  resolveLanguage,
} from "../storage/preferences";
import { startPush } from "../push/push";
import { clockOffsetStore } from "../api/serverClock";
import { chosenClassStore, tokenStore, userStore } from "../account/session";
import { endRetiredTokens, retiredTokensStore } from "../account/signOut";
import { sendWrites } from "../writes/sendWrites";
import { loadWrites } from "../writes/writeStore";

const RETRY_EVERY_MS = 5000;

const SAVED_STORES = [
  tokenStore,
  retiredTokensStore,
  userStore,
  chosenClassStore,
  appearanceStore,
  languageStore,
  hiddenStepsStore,
  clockOffsetStore,
  cacheIndexStore,
  arrivalStore,
];

function applyLanguage() {
  const language = resolveLanguage(languageStore.get());
  void i18n.changeLanguage(language);
  if (Platform.OS === "web") document.documentElement.lang = language;
}

function sendWhatWaits() {
  if (connectionStore.get() === "disconnected") return;
  void endRetiredTokens();
  void sendWrites();
}

function followConnection() {
  // React Query would listen to the browser alone, which knows nothing of our server.
  onlineManager.setEventListener((setOnline) =>
    connectionStore.subscribe(() => setOnline(connectionStore.get() === "online")),
  );
  onlineManager.subscribe((isOnline) => isOnline && sendWhatWaits());
  watchDeviceNetwork((isConnected) => connectionStore.set(isConnected ? "online" : "disconnected"));
  function check() {
    if (connectionStore.get() === "online") sendWhatWaits();
    else void probeServer();
  }
  setInterval(check, RETRY_EVERY_MS);
  focusManager.subscribe((isFocused) => isFocused && check());
}

/** Reads what the device has saved, then starts what runs beside the screens. */
export async function startServices() {
  // A store that cannot be read keeps its first value, and the app still starts.
  await Promise.allSettled([...SAVED_STORES.map((store) => store.load()), loadWrites()]);
  applyLanguage();
  languageStore.subscribe(applyLanguage);
  wipeDataOfLostAccess();
  noticeDeletedAccount();
  followConnection();
  followChanges();
  keepAppOnDevice();
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  await watchIncomingLinks();
  prefetchInvitation();
  void startPush();
  sendWhatWaits();
}
