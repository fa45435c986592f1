import { resolve } from "node:path";
import { emailSchema } from "@yearbook/common/schemas/accounts";
import { z } from "zod";
import { StartError } from "./startError";

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/;

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}` });

const commaList = (text: string) => text.split(/[\s,;]+/).filter(Boolean);

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number({ error: "must be a number" })
    .refine((port) => Number.isInteger(port) && port >= 0 && port < 65536, "must be 0 to 65535")
    .default(3000),
  PUBLIC_URL: url(/^https?$/, "https://yearbook.example.org").optional(),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: url(/^postgres(ql)?$/, "postgres://user:password@host/yearbook").optional(),
  SERVER_SECRET: z.string().min(16, "must have at least 16 characters").optional(),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.org").optional(),
  MAIL_FROM: z.string().optional(),
  OPERATOR_EMAILS: z.string().default("").transform(commaList).pipe(z.array(emailSchema)),
  TRUST_PROXY: z.string().default("").transform(commaList),
  IMPRINT: z.string().optional(),
  PRIVACY_NOTICE: z.string().optional(),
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

export const localUrl = (host: string, port: number): string =>
  `http://${host.includes(":") ? `[${host}]` : host}:${port}`;

export function readSettings(environment: Environment) {
  const given = readEnvironment(environmentSchema, environment);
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
    dataDir: resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    secret: given.SERVER_SECRET,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM ?? `Yearbook Planner <no-reply@${publicUrl.hostname}>`,
    operatorEmails: given.OPERATOR_EMAILS,
    trustedProxies: given.TRUST_PROXY,
    imprint: given.IMPRINT ?? null,
    privacy: given.PRIVACY_NOTICE ?? null,
    supportEmail: given.SUPPORT_EMAIL ?? null,
    logLevel: given.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
