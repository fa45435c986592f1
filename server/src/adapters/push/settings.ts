import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";
import { readEnvironment, type Environment } from "../../config/settings";

/** A setting that names a file, and stands for what `read` makes of its text. */
const file = <Content>(expected: string, read: (text: string) => Content) =>
  z.string({ error: `must name ${expected}` }).transform((path, context) => {
    try {
      return read(readFileSync(path, "utf8"));
    } catch (error) {
      // Only the code: a parser's message would quote the key.
      const { code = "other content" } = error as { code?: string };
      context.addIssue(`must name ${expected} (${path}: ${code})`);
      return z.NEVER;
    }
  });

function privateKey(pem: string, type: "ec" | "rsa"): string {
  if (createPrivateKey(pem).asymmetricKeyType !== type) throw new Error("wrong kind of key");
  return pem;
}

const needed = z.string({ error: "must be set along with the other APNS_ settings" }).trim();

const apnsSchema = z.object({
  APNS_KEY_FILE: file("Apple's .p8 key", (pem) => privateKey(pem, "ec")),
  APNS_KEY_ID: needed,
  APNS_TEAM_ID: needed,
  APNS_TOPIC: needed,
  APNS_URL: z
    .url({ protocol: /^https$/, error: "must be an https URL" })
    .default("https://api.push.apple.com"),
  APNS_CA_FILE: file("a certificate in PEM form", (pem) => pem).optional(),
});

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => privateKey(pem, "rsa")),
  token_uri: z.url(),
});

const fcmSchema = z.object({
  FCM_CREDENTIALS_FILE: file("a Firebase service account's JSON key", (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ),
  FCM_URL: z
    .url({ protocol: /^https?$/, error: "must be a URL" })
    .default("https://fcm.googleapis.com"),
});

export type ApnsSettings = z.output<typeof apnsSchema>;
export type FcmSettings = z.output<typeof fcmSchema>;
export type ServiceAccount = z.output<typeof serviceAccountSchema>;

/** Off while none of a gateway's settings is given. Half of them stop the start. */
function ifGiven<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const given = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return given ? readEnvironment(schema, environment) : undefined;
}

export const readPushSettings = (environment: Environment) => ({
  apns: ifGiven(apnsSchema, environment),
  fcm: ifGiven(fcmSchema, environment),
});
