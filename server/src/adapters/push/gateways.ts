import type { PushPlatform } from "@yearbook/common/schemas/broadcasts";
import type { Environment } from "../../config/settings";
import type { Gateway, Pusher } from "./pusher";
import { readPushSettings } from "./settings";
import { shortened } from "./shorten";

/** Pushes through the gateways that the settings turn on, and loads the code of no other. */
export function gatewayPusher(environment: Environment): Pusher {
  const { apns, fcm } = readPushSettings(environment);
  const gateways = new Map<PushPlatform, Promise<Gateway>>();
  if (apns)
    gateways.set(
      "ios",
      import("./apns").then(({ apnsGateway }) => apnsGateway(apns)),
    );
  if (fcm)
    gateways.set(
      "android",
      import("./fcm").then(({ fcmGateway }) => fcmGateway(fcm)),
    );

  return {
    platforms: [...gateways.keys()],
    async send(push) {
      const gateway = await gateways.get(push.platform);
      return gateway ? gateway.send(shortened(push)) : "undeliverable";
    },
    async close() {
      for (const gateway of gateways.values()) await (await gateway).close();
    },
  };
}
