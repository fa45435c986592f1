import apn from "@parse/node-apn";
import { DAY } from "@yearbook/common/rules/durations";
import { GATEWAY_TIMEOUT, type Gateway } from "./pusher";
import type { ApnsSettings } from "./settings";

const DEAD = new Set(["BadDeviceToken", "Unregistered", "ExpiredToken"]);
const KEEP_FOR_OFFLINE_PHONE = 7 * DAY;

export function apnsGateway(settings: ApnsSettings): Gateway {
  const { hostname, port } = new URL(settings.APNS_URL);
  const provider = new apn.Provider({
    token: {
      key: Buffer.from(settings.APNS_KEY_FILE),
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
    address: hostname,
    port: Number(port || 443),
    ...(settings.APNS_CA_FILE && { ca: [Buffer.from(settings.APNS_CA_FILE)] }),
    requestTimeout: GATEWAY_TIMEOUT,
    // The library would try again at once; the outbox does so with growing pauses.
    connectionRetryLimit: 0,
  });

  return {
    async send({ token, title, body, path }) {
      const notification = new apn.Notification();
      notification.topic = settings.APNS_TOPIC;
      notification.pushType = "alert";
      notification.expiry = Math.floor((Date.now() + KEEP_FOR_OFFLINE_PHONE) / 1000);
      // expo-notifications hands the app only what stands under the key "body".
      notification.rawPayload = {
        aps: { alert: { title, body }, sound: "default" },
        body: { path },
      };
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return "sent";
      const reason = failure.response?.reason ?? failure.error?.message ?? "";
      if (DEAD.has(reason)) return "dead";
      if (reason === "PayloadTooLarge") return "undeliverable";
      throw new Error(`APNs: ${failure.status ?? "no reply"} ${reason}`);
    },
    close: () => provider.shutdown(),
  };
}
