import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startApnsMock } from "./apnsMock";
import { startFcmMock } from "./fcmMock";

export const IPHONE_TOKEN = "0a1b2c3d".repeat(8);
export const ANDROID_TOKEN = `fK3dQ9xTRmy:APA91b${"Hx-_7".repeat(27)}`;

/** Both gateways with throw-away keys, and the settings that point a server at them. */
export async function startPushMocks() {
  const folder = mkdtempSync(join(tmpdir(), "yearbook-push-"));
  const [apns, fcm] = await Promise.all([startApnsMock(folder), startFcmMock(folder)]);
  return {
    apns,
    fcm,
    settings: { ...apns.settings, ...fcm.settings },
    close() {
      apns.close();
      fcm.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
