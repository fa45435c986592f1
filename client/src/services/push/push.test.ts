import { waitFor } from "@testing-library/react-native";
import { getPushSupport, registerPushToken } from "@yearbook/common/endpoints/broadcasts";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { ME, NO_CONNECTION, goOnline, serve } from "../../../test/render";
import { linkedClassStore, wantedPathStore } from "../links/incomingLinks";
import { askForPush, startPush } from "./push";
import { pushStateStore } from "./pushState";
import { connectionStore } from "../api/connection";
import { beginSession } from "../account/session";

// Has no getExpoPushTokenAsync, so a call to Expo's relay would fail these tests.
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "device-1" })),
  addPushTokenListener: jest.fn(() => ({})),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockTap("/app/clothing?class=class-9"),
  clearLastNotificationResponse: jest.fn(),
}));

const mockTap = (path) => ({ notification: { request: { content: { data: { path } } } } });
const native: any = Notifications;
const permit = (granted: boolean, canAskAgain = true) => {
  native.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  native.requestPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
};

test("a tap opens its page in its class, also when it starts the app", async () => {
  await startPush();
  expect([wantedPathStore.get(), linkedClassStore.get()]).toEqual(["/app/clothing", "class-9"]);
  native.addNotificationResponseReceivedListener.mock.calls[0][0](mockTap("/app/broadcasts"));
  expect(wantedPathStore.get()).toBe("/app/broadcasts");
});

test("nothing is asked of the phone while the server cannot push to it", async () => {
  const asked = serve(getPushSupport, { platforms: [] });
  permit(true);
  await beginSession("session-1", ME);
  await waitFor(() => expect(asked).toHaveLength(1));
  expect(pushStateStore.get()).toBe("unavailable");
  expect(native.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test("the device token is sent after a yes, and again when the phone renews it", async () => {
  serve(getPushSupport, { platforms: ["ios", "android"] });
  const sent = serve(registerPushToken);
  permit(false);
  await beginSession("session-2", ME);
  await waitFor(() => expect(pushStateStore.get()).toBe("askable"));
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();

  permit(true);
  await askForPush();
  await waitFor(() => expect(native.addPushTokenListener).toHaveBeenCalled());
  await native.addPushTokenListener.mock.calls[0][0]({ data: "device-2" });
  expect(sent.map(({ body }) => body)).toEqual([
    { token: "device-1", platform: Platform.OS },
    { token: "device-2", platform: Platform.OS },
  ]);
});

test("a registration that fails is made up for on reconnecting", async () => {
  serve(getPushSupport, { platforms: ["ios", "android"] });
  serve(registerPushToken, NO_CONNECTION);
  permit(true);
  await beginSession("session-3", ME);
  await waitFor(() => expect(connectionStore.get()).toBe("unreachable"));
  const sent = serve(registerPushToken);
  goOnline();
  await waitFor(() => expect(sent).toHaveLength(1));
});

test("a no sends no token", async () => {
  serve(getPushSupport, { platforms: ["ios", "android"] });
  const sent = serve(registerPushToken);
  permit(false, false);
  await beginSession("session-4", ME);
  await askForPush();
  expect(pushStateStore.get()).toBe("blocked");
  expect(sent).toEqual([]);
});
