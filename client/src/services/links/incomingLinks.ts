import { APP_PAGES } from "@yearbook/common/rules/links";
import { readInvitationPage } from "./invitationPage";
import { watchLinkSource } from "./linkSource";
import { chosenClassStore, isInClass } from "../account/session";
import { createSavedStore, createStore } from "../storage/store";

/** How far someone has come in getting in. It survives a reload and a switch to the mail app. */
interface Arrival {
  inviteCode?: string;
  /** The address that a code was sent to, and until when that code holds. */
  codeSent?: { email: string; validUntil: number };
}

export const arrivalStore = createSavedStore<Arrival>("arrival", {});

export const changeArrival = (change: Arrival) =>
  arrivalStore.save({ ...arrivalStore.get(), ...change });

/** The address and code of a mailed link. They are never saved. */
export const mailedCodeStore = createStore<{
  email: string;
  code: string;
  linkKey?: string;
} | null>(null);

/** The page that a link asked for. The navigator opens it as soon as the person may see it. */
export const wantedPathStore = createStore<string | null>(null);

/** The class of that page, while it is not known whether the person is in it. */
export const linkedClassStore = createStore<string | null>(null);

/** The invitation that this tab is still to follow. The saved one would open in all of them. */
export const openedInvitationStore = createStore<string | null>(null);

export const inviteCodeIn = (link: string) => /\/join\/([\w-]+)/.exec(link)?.[1];

/** Follows a path of the app, from a link or a tapped notification. */
export function openPath(link: string) {
  const { pathname, searchParams, hash } = new URL(link, "https://app.invalid");
  const inviteCode = inviteCodeIn(pathname);
  const fragment = new URLSearchParams(hash.slice(1));
  const [email, code] = [fragment.get("email"), fragment.get("code")];
  const classId = searchParams.get("class");
  searchParams.delete("class");

  if (classId && isInClass(classId)) void chosenClassStore.save(classId);
  else linkedClassStore.set(classId);
  if (email && code)
    mailedCodeStore.set({ email, code, linkKey: fragment.get("key") ?? undefined });
  if (inviteCode) {
    void changeArrival({ inviteCode });
    openedInvitationStore.set(inviteCode);
  } else if (pathname.startsWith("/app/") && pathname !== APP_PAGES.signIn) {
    const query = searchParams.toString();
    wantedPathStore.set(query ? `${pathname}?${query}` : pathname);
  }
}

export function watchIncomingLinks() {
  const { email, validUntil } = readInvitationPage()?.posted ?? {};
  if (email && validUntil) void changeArrival({ codeSent: { email, validUntil } });
  return watchLinkSource(openPath);
}
