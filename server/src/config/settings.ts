import { isIP } from "node:net";
import { resolve } from "node:path";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { emailSchema } from "@yearbook/common/schemas/accounts";
import { z } from "zod";
import { StartError } from "./startError";

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/;

export const SECRET_LENGTH = 16;

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}` });

export const localUrl = (host: string, port: number): string =>
  `http://${host.includes(":") ? `[${host}]` : host}:${port}`;

const commaList = (text: string) => text.split(/[\s,;]+/).filter(Boolean);

const listOf = (item: z.ZodType<string, string>) =>
  z.string().default("").transform(commaList).pipe(z.array(item));

function isAddressRange(text: string): boolean {
  const [, address = "", bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const family = isIP(address);
  return family > 0 && Number(bits ?? 0) <= (family === 4 ? 32 : 128);
}

const proxySchema = z
  .string()
  .refine(
    (text) => /^(loopback|linklocal|uniquelocal)$/.test(text) || isAddressRange(text),
    "must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8",
  );

const storageSchema = z.object({
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: url(/^postgres(ql)?$/, "postgres://user:password@host/yearbook").optional(),
  SERVER_SECRET: z
    .string()
    .min(SECRET_LENGTH, `must have at least ${SECRET_LENGTH} characters`)
    .optional(),
  S3_URL: url(/^https?$/, "https://store.example.org/yearbook")
    .refine((text) => !/^\w+:\/\/[^/]*@/.test(text), "must hold no keys")
    .optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
});

const servingSchema = z.object({
  HOST: z
    .string()
    .refine(
      (host) => URL.canParse(localUrl(host, 0)) && !host.includes("/"),
      "must be a host name or an IP address, with no port",
    )
    .default("127.0.0.1"),
  PORT: z.coerce
    .number({ error: "must be a number" })
    .refine((port) => Number.isInteger(port) && port >= 0 && port < 65536, "must be 0 to 65535")
    .default(3000),
  PUBLIC_URL: url(/^https?$/, "https://yearbook.example.org").optional(),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.org").optional(),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
  MAIL_PER_HOUR: z.coerce
    .number({ error: "must be a number" })
    .refine((count) => Number.isInteger(count) && count >= 5, "must be a whole number from 5 up")
    .optional(),
  CLASS_STORAGE_GB: z.coerce
    .number({ error: "must be a number, such as 10 or 2.5" })
    .positive("must be more than 0")
    .default(MEDIA_LIMITS.classStorageGigabytes),
  OPERATOR_EMAILS: listOf(emailSchema),
  TRUST_PROXY: listOf(proxySchema),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "must look like ABCDE12345.org.example.yearbook")
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must look like org.example.yearbook")
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "must be 32 hex pairs with colons between"),
  ),
  IMPRINT: z.string().optional(),
  PRIVACY_NOTICE: z.string().optional(),
  TERMS: z.string().optional(),
  SUPPORT_EMAIL: emailSchema.optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Environment = Record<string, string | undefined>;

/** Reads the variables that `schema` names. An empty one counts as not set. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartError(`The setting ${String(issue?.path[0])} is wrong: ${issue?.message}.`);
}

export const SETTING_NAMES = Object.keys({ ...storageSchema.shape, ...servingSchema.shape });

/** Where the data lives. The commands that do not serve need no more than this. */
export function readStorageSettings(environment: Environment) {
  const given = readEnvironment(storageSchema, environment);
  const { S3_URL, S3_ACCESS_KEY_ID = "", S3_SECRET_ACCESS_KEY = "" } = given;
  const s3Given = [S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY];
  if (s3Given.some(Boolean) && !s3Given.every(Boolean)) {
    throw new StartError("Set S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together.");
  }
  const keys = { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY };
  return {
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    secret: given.SERVER_SECRET,
    bucket: S3_URL ? { url: S3_URL, region: given.S3_REGION, ...keys } : undefined,
  };
}

export function readSettings(environment: Environment) {
  const given = readEnvironment(servingSchema, environment);
  if (Boolean(given.ANDROID_PACKAGE) !== given.ANDROID_CERT_SHA256.length > 0) {
    throw new StartError("Set ANDROID_PACKAGE and ANDROID_CERT_SHA256 together.");
  }
  if (!given.SMTP_URL && !LOOPBACK.test(given.HOST)) {
    throw new StartError(`Set SMTP_URL: on ${given.HOST}, sign-in codes can only go out by mail.`);
  }
  const publicUrl = new URL(given.PUBLIC_URL ?? localUrl(given.HOST, given.PORT));
  if (publicUrl.pathname !== "/") {
    throw new StartError("The setting PUBLIC_URL is wrong: it must have no path.");
  }
  return {
    host: given.HOST,
    port: given.PORT,
    publicUrl: publicUrl.origin,
    ...readStorageSettings(environment),
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `Yearbook Planner <no-reply@${publicUrl.hostname}>`,
    mailPerHour: given.MAIL_PER_HOUR,
    classStorageBytes: Math.round(given.CLASS_STORAGE_GB * 2 ** 30),
    operatorEmails: given.OPERATOR_EMAILS,
    trustedProxies: given.TRUST_PROXY,
    iosAppId: given.IOS_APP_ID,
    androidPackage: given.ANDROID_PACKAGE,
    androidCertificates: given.ANDROID_CERT_SHA256,
    imprint: given.IMPRINT ?? null,
    privacy: given.PRIVACY_NOTICE ?? null,
    terms: given.TERMS ?? null,
    supportEmail: given.SUPPORT_EMAIL ?? null,
    logLevel: given.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
export type StorageSettings = ReturnType<typeof readStorageSettings>;
