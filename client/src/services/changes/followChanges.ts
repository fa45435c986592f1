import { focusManager } from "@tanstack/react-query";
import { getChanges } from "@yearbook/common/endpoints/changes";
import { tokenStore } from "../account/session";
import { connectionStore } from "../api/connection";
import { call } from "../api/http";
import { refreshAfterWrite, retryFailedReads } from "../storage/queryClient";

const ASK_EVERY_MS = 5000;

/** Asks the server whether anything has changed while the app is in front, and refreshes if so. */
export function followChanges() {
  // The first stamp counts as a change: the screens may have been loaded before it was made.
  let known: string | undefined;
  let isAsking = false;

  async function ask() {
    const isWanted = tokenStore.get() && focusManager.isFocused();
    if (isAsking || !isWanted || connectionStore.get() !== "online") return;
    isAsking = true;
    // A failure reaches the connection store by itself, and the next turn asks again.
    const reply = await call(getChanges, {}).catch(() => undefined);
    isAsking = false;
    if (!reply) return;
    void (reply.stamp === known ? retryFailedReads() : refreshAfterWrite());
    known = reply.stamp;
  }

  const timer = setInterval(ask, ASK_EVERY_MS);
  return () => clearInterval(timer);
}
