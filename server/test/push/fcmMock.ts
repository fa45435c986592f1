import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { jwtVerify } from "jose";

const [PROJECT, ACCOUNT] = ["yearbook-test", "push@yearbook-test.example"];

interface Reply {
  status: number;
  body: object | string;
  headers?: Record<string, string>;
}

function failure(code: number, status: string, errorCode?: string, message = "Failed."): Reply {
  const type = "type.googleapis.com/google.firebase.fcm.v1.FcmError";
  const details = errorCode && [{ "@type": type, errorCode }];
  return { status: code, body: { error: { code, message, status, details } } };
}

export const FCM_FAILURES = {
  unregistered: failure(404, "NOT_FOUND", "UNREGISTERED"),
  badToken: failure(
    400,
    "INVALID_ARGUMENT",
    "INVALID_ARGUMENT",
    "The registration token is not a valid FCM registration token",
  ),
  badMessage: failure(400, "INVALID_ARGUMENT"),
  noSuchProject: failure(404, "NOT_FOUND"),
  unavailable: failure(503, "UNAVAILABLE", "UNAVAILABLE"),
  badGateway: { status: 502, body: "<!DOCTYPE html><title>Error 502</title>" },
  quota: {
    ...failure(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED"),
    headers: { "retry-after": "60" },
  },
};

/** Google's OAuth token address and FCM HTTP v1, both on loopback. */
export async function startFcmMock(folder: string) {
  const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const accepted: any[] = [];
  /** Each is used up by one send. */
  const failures: Reply[] = [];
  const accessTokens = new Set<string>();

  async function grant(form: URLSearchParams): Promise<Reply> {
    const rules = { issuer: ACCOUNT, audience: `${url}/token`, maxTokenAge: "1h" };
    const jwt = await jwtVerify(form.get("assertion")!, publicKey, rules).catch(() => null);
    const valid =
      form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      jwt?.payload.scope === "https://www.googleapis.com/auth/firebase.messaging";
    if (!valid) return { status: 400, body: { error: "invalid_grant" } };
    const access_token = crypto.randomUUID();
    accessTokens.add(`Bearer ${access_token}`);
    return { status: 200, body: { access_token, expires_in: 3599, token_type: "Bearer" } };
  }

  function send(request: IncomingMessage, body: string): Reply {
    if (request.url !== `/v1/projects/${PROJECT}/messages:send`) return FCM_FAILURES.noSuchProject;
    if (!accessTokens.has(request.headers.authorization!)) return failure(401, "UNAUTHENTICATED");
    if (failures.length) return failures.shift()!;
    const { message } = JSON.parse(body);
    const size = Buffer.byteLength(JSON.stringify([message.notification, message.data]));
    const onlyText = Object.values(message.data).every((value) => typeof value === "string");
    if (size > 4096 || !onlyText) return FCM_FAILURES.badMessage;
    accepted.push(message);
    return { status: 200, body: { name: `projects/${PROJECT}/messages/${accepted.length}` } };
  }

  const server = createServer(async (request, response) => {
    const sent = await text(request);
    const { status, body, headers } =
      request.url === "/token" ? await grant(new URLSearchParams(sent)) : send(request, sent);
    response.writeHead(status, headers).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const credentialsFile = join(folder, "service-account.json");
  const account = {
    type: "service_account",
    project_id: PROJECT,
    client_email: ACCOUNT,
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    token_uri: `${url}/token`,
  };
  writeFileSync(credentialsFile, JSON.stringify(account));

  return {
    accepted,
    failures,
    accessTokens,
    settings: { FCM_URL: url, FCM_CREDENTIALS_FILE: credentialsFile },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
