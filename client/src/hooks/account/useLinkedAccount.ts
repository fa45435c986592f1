import { useEffect, useEffectEvent } from "react";
import { chosenClassStore, isInClass, userStore } from "../../services/account/session";
import {
  linkedClassStore,
  mailedCodeStore,
  wantedPathStore,
} from "../../services/links/incomingLinks";
import { refreshAfterWrite } from "../../services/storage/queryClient";
import { useAccountText } from "../../translations/account";
import { useStore } from "../device/useStore";
import { confirm } from "../prompts/confirm";
import { useSignOut } from "./useAccount";

/**
 * Follows a link into its class. Where the link is for another account, or a class that this one
 * is not in, it says so and offers to switch. Returns whether that is settled.
 */
export function useLinkedAccount(isSignedIn: boolean): boolean {
  const t = useAccountText();
  const signOut = useSignOut();
  const mailed = useStore(mailedCodeStore);
  const classId = useStore(linkedClassStore);

  /** Resolves to whether the person has signed out. */
  async function offerSwitch(title: string) {
    const message = t("link.signedInAs", { email: userStore.get()?.email ?? "" });
    const choices = { action: t("link.switch"), cancel: t("link.stay") };
    if (await confirm({ title, message, ...choices })) await signOut();
    return userStore.get() === null;
  }

  const followSignIn = useEffectEvent(async (link: NonNullable<typeof mailed>) => {
    mailedCodeStore.set(null);
    if (link.email === userStore.get()?.email) return;
    if (await offerSwitch(t("link.otherAccount", link))) mailedCodeStore.set(link);
  });

  const followClass = useEffectEvent(async (id: string) => {
    // They may have joined it on another device.
    if (!isInClass(id)) await refreshAfterWrite();
    if (isInClass(id)) void chosenClassStore.save(id);
    else if (await offerSwitch(t("link.otherClass"))) return;
    else wantedPathStore.set(null);
    linkedClassStore.set(null);
  });

  useEffect(() => void (isSignedIn && mailed && followSignIn(mailed)), [isSignedIn, mailed]);
  useEffect(() => void (isSignedIn && classId && followClass(classId)), [isSignedIn, classId]);
  return classId === null;
}
