import type { SchoolClass, User } from "@yearbook/common/schemas/accounts";
import { secretStorage } from "../storage/secretStorage";
import { createSavedStore, createStore } from "../storage/store";
import { tabStorage } from "../storage/tabStorage";

export const tokenStore = createSavedStore<string | null>("token", null, secretStorage);

/** The last reply of `GET /me`, so that the app starts without a connection. */
export const userStore = createSavedStore<User | null>("user", null);

/** A tab keeps its class, so that a link opened beside it takes no draft elsewhere. */
export const chosenClassStore = createSavedStore<string | null>("class", null, tabStorage);

/** The server no longer knew the token, so the sign-in screen owes an explanation. */
export const wasSignedOutStore = createStore(false);

export function pickClass(user: User | null, chosenId: string | null): SchoolClass | undefined {
  return user?.classes.find(({ id }) => id === chosenId) ?? user?.classes[0];
}

export const currentClass = () => pickClass(userStore.get(), chosenClassStore.get());

export const isInClass = (classId: string) =>
  userStore.get()?.classes.some(({ id }) => id === classId) ?? false;

export async function beginSession(token: string, user: User) {
  wasSignedOutStore.set(false);
  await Promise.all([tokenStore.save(token), userStore.save(user)]);
}

export async function endSession() {
  await Promise.all([userStore.save(null), tokenStore.save(null), chosenClassStore.save(null)]);
}
