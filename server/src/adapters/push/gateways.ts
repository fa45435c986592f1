import type { Environment } from "../../config/settings";
import type { Pusher } from "./pusher";

export function gatewayPusher(_environment: Environment): Pusher {
  return { platforms: [], send: async () => "undeliverable", close: async () => {} };
}
