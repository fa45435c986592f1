import { createPrivateKey } from "node:crypto";
import { MINUTE } from "@yearbook/common/rules/durations";
import { SignJWT } from "jose";
import { z } from "zod";
import { GATEWAY_TIMEOUT } from "./pusher";
import type { ServiceAccount } from "./settings";

const SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const RENEW_EARLY = 5 * MINUTE;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function requestGrant(account: ServiceAccount) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime("1h")
    .sign(createPrivateKey(account.private_key));
  const response = await fetch(account.token_uri, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    }),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`FCM sign-in: ${response.status} ${reply.slice(0, 200)}`);
  return grantSchema.parse(JSON.parse(reply));
}

/** Keeps one OAuth access token for a service account. Sends that run together share a renewal. */
export function googleAccess(account: ServiceAccount) {
  let current: Promise<string> | undefined;
  let renewAt = Infinity;

  async function renew(): Promise<string> {
    renewAt = Infinity;
    try {
      const grant = await requestGrant(account);
      renewAt = Date.now() + grant.expires_in * 1000 - RENEW_EARLY;
      return grant.access_token;
    } catch (error) {
      renewAt = 0;
      throw error;
    }
  }

  return {
    token(): Promise<string> {
      if (!current || Date.now() >= renewAt) current = renew();
      return current;
    },
    forget(): void {
      renewAt = 0;
    },
  };
}
