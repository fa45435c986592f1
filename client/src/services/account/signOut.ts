import { signOut } from "@yearbook/common/endpoints/accounts";
import { http } from "../api/http";
import { secretStorage } from "../storage/secretStorage";
import { tokenStore } from "./session";
import { createSavedStore } from "../storage/store";

const TIMEOUT_MS = 3000;
const NONE: string[] = [];

/** Tokens that this device has given up, and that the server is still to end with their push token. */
export const retiredTokensStore = createSavedStore("retiredTokens", NONE, secretStorage);

async function endOnServer(token: string) {
  const headers = { Authorization: `Bearer ${token}`, "Content-Type": false };
  const { status } = await http.post(signOut.path, undefined, { headers, timeout: TIMEOUT_MS });
  if (status !== 204 && status !== 401) return;
  const left = retiredTokensStore.get().filter((other) => other !== token);
  await retiredTokensStore.save(left.length > 0 ? left : NONE);
}

export const endRetiredTokens = () => Promise.allSettled(retiredTokensStore.get().map(endOnServer));

/** The server is told at once, or as soon as it can be reached. */
export async function retireToken() {
  const token = tokenStore.get();
  if (token) await retiredTokensStore.save([...retiredTokensStore.get(), token]);
}
