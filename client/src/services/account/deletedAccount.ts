import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { createStore } from "../storage/store";
import { isTo } from "../writes/write";
import { discardWrites, writesStore } from "../writes/writeStore";
import { userStore, wasSignedOutStore } from "./session";

export const wasDeletedStore = createStore(false);

/** With the account goes the token, so a lost reply to its deletion looks like being signed out. */
export function noticeDeletedAccount() {
  function check() {
    const isDeleted =
      wasSignedOutStore.get() &&
      writesStore
        .get()
        .filter(isTo(deleteMe))
        .some(({ status }) => status === "unconfirmed" || status === "saved");
    if (!isDeleted) return;
    wasSignedOutStore.set(false);
    wasDeletedStore.set(true);
    void discardWrites(() => true);
  }
  writesStore.subscribe(check);
  wasSignedOutStore.subscribe(check);
  userStore.subscribe(() => userStore.get() && wasDeletedStore.set(false));
}
