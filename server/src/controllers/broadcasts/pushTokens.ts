import type * as api from "@yearbook/common/endpoints/broadcasts";
import type { PushPlatform } from "@yearbook/common/schemas/broadcasts";
import { givePushToken } from "../../models/sessions";
import { found, type Controller } from "../call";

/** APNs hands out 32 bytes or more in hex. FCM promises no form. */
const platformByForm = (token: string): PushPlatform =>
  /^[\da-f]{64,}$/i.test(token) ? "ios" : "android";

export const registerPushToken: Controller<typeof api.registerPushToken> = async (call) => {
  const token = found(call.body.pushToken ?? call.body.token);
  const { platform = platformByForm(token) } = call.body;
  // Hex has two spellings, which must not count as two phones.
  const stored = platform === "ios" ? token.toLowerCase() : token;
  await givePushToken(call.db, call.sessionId, stored, platform);
};

export const getPushSupport: Controller<typeof api.getPushSupport> = async ({ services }) => ({
  platforms: [...services.pusher.platforms],
});
