import { invitationPath } from "@yearbook/common/rules/links";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../config/settings";

const OPENED_IN_THE_APP = [invitationPath("*"), "/app/*"];

/** Tells iOS and Android which app may open this server's links. */
export function serveAppLinks(app: FastifyInstance, settings: Settings): void {
  const { iosAppId, androidPackage, androidCertificates } = settings;
  if (iosAppId) {
    const components = OPENED_IN_THE_APP.map((path) => ({ "/": path }));
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    }));
  }
  if (androidPackage) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: androidPackage,
          sha256_cert_fingerprints: androidCertificates,
        },
      },
    ]);
  }
}
