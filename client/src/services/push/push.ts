import { getPushSupport, registerPushToken } from "@yearbook/common/endpoints/broadcasts";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { connectionStore } from "../api/connection";
import { call } from "../api/http";
import { openPath } from "../links/incomingLinks";
import { pushDeclinedStore, pushStateStore } from "./pushState";
import { refreshAfterWrite } from "../storage/queryClient";
import { tokenStore } from "../account/session";

/** The app config makes it Android's default channel. */
const CHANNEL = "notices";
const platform = Platform.OS === "ios" ? "ios" : "android";

let registered: { session: string | null; token: string } | undefined;
let tokenChanges: Notifications.EventSubscription | undefined;

async function register(token: string) {
  const session = tokenStore.get();
  if (!session || (registered?.session === session && registered.token === token)) return;
  await call(registerPushToken, { body: { token, platform } });
  registered = { session, token };
}

async function synchronise() {
  if (!tokenStore.get()) return;
  const { platforms } = await call(getPushSupport, {});
  if (!platforms.includes(platform)) return pushStateStore.set("unavailable");
  // Android shows its question only to an app that has a channel.
  if (platform === "android") {
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Yearbook Planner",
      importance,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  pushStateStore.set(granted ? "on" : canAskAgain ? "askable" : "blocked");
  if (!granted) return;
  // The gateway's own token. Asking for an Expo token would register with Expo's relay.
  await register((await Notifications.getDevicePushTokenAsync()).data as string);
  tokenChanges ??= Notifications.addPushTokenListener(({ data }) =>
    inBackground(register(data as string)),
  );
}

/** A failure loses nothing: mail still arrives, and each return to the app tries again. */
const inBackground = (work: Promise<void>) => work.catch(() => undefined);

export async function askForPush() {
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) await pushDeclinedStore.save(true);
  pushStateStore.set(granted ? "on" : "blocked");
  void inBackground(synchronise());
}

function openTapped(response: Notifications.NotificationResponse | null) {
  const path = response?.notification.request.content.data?.path;
  if (typeof path !== "string") return;
  Notifications.clearLastNotificationResponse();
  openPath(path);
}

export async function startPush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // A notice means that something has changed, perhaps on the screen in front.
  Notifications.addNotificationReceivedListener(() => void refreshAfterWrite());
  Notifications.addNotificationResponseReceivedListener(openTapped);
  openTapped(Notifications.getLastNotificationResponse());

  await inBackground(pushDeclinedStore.load());
  const update = () => inBackground(synchronise());
  tokenStore.subscribe(update);
  connectionStore.subscribe(() => connectionStore.get() === "online" && update());
  AppState.addEventListener("change", (state) => state === "active" && update());
  await update();
}
