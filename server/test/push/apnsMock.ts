import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { createSecureServer, type Http2ServerRequest, type Http2Session } from "node:http2";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { jwtVerify } from "jose";
import { selfSigned } from "../selfSigned";

const [KEY_ID, TEAM_ID, TOPIC] = ["ABC123DEFG", "DEF123GHIJ", "org.example.yearbook"];

type Failure = [status: number, reason: string];

/** Apple's provider API on loopback: HTTP/2 over TLS, an ES256 provider token, JSON reasons. */
export async function startApnsMock(folder: string) {
  const { key, cert, certFile } = selfSigned(folder);
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const keyFile = join(folder, "AuthKey.p8");
  writeFileSync(keyFile, privateKey.export({ type: "pkcs8", format: "pem" }));
  const accepted: { token: string; headers: any; payload: any }[] = [];
  /** Each is used up by one request. "drop" cuts the connection. */
  const failures: (Failure | "drop")[] = [];

  async function check({ method, url, headers }: Http2ServerRequest, body: string) {
    const jwt = headers.authorization?.replace(/^bearer /, "") ?? "";
    const rules = { issuer: TEAM_ID, algorithms: ["ES256"], maxTokenAge: "1h" };
    const verified = await jwtVerify(jwt, publicKey, rules).catch(() => null);
    if (method !== "POST") return [405, "MethodNotAllowed"];
    if (!url.startsWith("/3/device/")) return [404, "BadPath"];
    if (verified?.protectedHeader.kid !== KEY_ID) return [403, "InvalidProviderToken"];
    if (!/\/[\da-f]{64,}$/.test(url)) return [400, "BadDeviceToken"];
    if (headers["apns-topic"] !== TOPIC) return [400, "DeviceTokenNotForTopic"];
    if (Buffer.byteLength(body) > 4096) return [413, "PayloadTooLarge"];
  }

  const sessions = new Set<Http2Session>();
  const server = createSecureServer({ key, cert }, async (request, response) => {
    const body = await text(request);
    const failure = failures.shift() ?? ((await check(request, body)) as Failure | undefined);
    if (failure === "drop") return request.stream.session?.destroy();
    if (failure) return void response.writeHead(failure[0]).end(`{"reason":"${failure[1]}"}`);
    const token = request.url.split("/").pop()!;
    accepted.push({ token, headers: request.headers, payload: JSON.parse(body) });
    response.writeHead(200, { "apns-id": crypto.randomUUID() }).end();
  }).on("session", (session) => sessions.add(session));
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    accepted,
    failures,
    settings: {
      APNS_URL: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
      APNS_CA_FILE: certFile,
      APNS_KEY_FILE: keyFile,
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
      APNS_TOPIC: TOPIC,
    },
    close() {
      for (const session of sessions) session.destroy();
      server.close();
    },
  };
}
