import type * as api from "@yearbook/common/endpoints/broadcasts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { PushPlatform } from "../../adapters/push/pusher";
import { givePushToken } from "../../models/sessions";
import type { Controller } from "../call";

/** APNs hands out 32 bytes or more in hex; FCM an installation id, a colon and the rest. */
function platformByForm(token: string): PushPlatform {
  if (/^[\da-f]{64,}$/i.test(token)) return "ios";
  if (token.includes(":")) return "android";
  const cause = "platform: must be ios or android, as the token's form does not tell";
  throw new Refusal("invalid_input", { cause });
}

export const registerPushToken: Controller<typeof api.registerPushToken> = async (call) => {
  const { token, platform = platformByForm(token) } = call.body;
  // Hex has two spellings, which must not count as two phones.
  const stored = platform === "ios" ? token.toLowerCase() : token;
  await givePushToken(call.db, call.sessionId, stored, platform);
};

export const getPushSupport: Controller<typeof api.getPushSupport> = async ({ services }) => ({
  platforms: [...services.pusher.platforms],
});
