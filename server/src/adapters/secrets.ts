import { createHmac, hash, randomBytes, randomInt } from "node:crypto";
import { CompactEncrypt, compactDecrypt } from "jose";

export const randomToken = (bytes: number): string => randomBytes(bytes).toString("base64url");

export const randomSignInCode = (): string => String(randomInt(1_000_000)).padStart(6, "0");

export const digest = (text: string): string => hash("sha256", text, "base64url");

/** A hash that only a holder of the secret can compute or guess against. */
export const keyedDigest = (secret: string, text: string): string =>
  createHmac("sha256", secret).update(text).digest("base64url");

const sealingKey = (secret: string) => Buffer.from(keyedDigest(secret, "sealing"), "base64url");

export const seal = (secret: string, text: string): Promise<string> =>
  new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(sealingKey(secret));

export async function unseal(secret: string, sealed: string): Promise<string> {
  const { plaintext } = await compactDecrypt(sealed, sealingKey(secret));
  return Buffer.from(plaintext).toString();
}
