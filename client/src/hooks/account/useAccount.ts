import { useQueries } from "@tanstack/react-query";
import { deleteMe, signOut, updateMe } from "@yearbook/common/endpoints/accounts";
import { listMembers } from "@yearbook/common/endpoints/classes";
import { confirm } from "../prompts/confirm";
import { showToast } from "../prompts/toast";
import { call } from "../../services/api/http";
import { queryKeyOf } from "../../services/storage/replyCache";
import { endSession, userStore } from "../../services/account/session";
import { endRetiredTokens, retireToken } from "../../services/account/signOut";
import { discardWrites, writesStore } from "../../services/writes/writeStore";
import { useAccountText } from "../../translations/account";
import { useApiMutation } from "../api/useApiMutation";
import { useErrorText } from "../api/useErrorText";
import { useMe } from "./useSession";
import { forgetCode } from "./useSignIn";

const leaveDevice = () => Promise.all([forgetCode(), discardWrites(() => true), endSession()]);

export const useUpdateMe = () =>
  useApiMutation(updateMe, {
    onSuccess: (user) => userStore.save(user),
  });

export const useDeleteAccount = () => useApiMutation(deleteMe, { onSuccess: leaveDevice });

const countUnsent = () => writesStore.get().filter(({ status }) => status !== "saved").length;

export function useSignOut() {
  const t = useAccountText();
  return async () => {
    const count = countUnsent();
    const question = {
      title: t("settings.unsentTitle"),
      message: t("settings.unsent", { count }),
      action: t("settings.signOut"),
      destructive: true,
    };
    if (count > 0 && !(await confirm(question))) return;
    await retireToken();
    await leaveDevice();
    await endRetiredTokens();
  };
}

/** Needs a connection, since the other devices are out of this one's reach. */
export function useSignOutEverywhere() {
  const t = useAccountText();
  const errorText = useErrorText();
  return async () => {
    const count = countUnsent();
    const unsent = count > 0 ? ` ${t("settings.unsent", { count })}` : "";
    const question = {
      title: t("settings.everywhereTitle"),
      message: t("settings.everywhereText") + unsent,
      action: t("settings.everywhere"),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await call(signOut, { body: { everywhere: true } }).then(leaveDevice, (error: unknown) =>
      showToast(errorText(error), "warn"),
    );
  };
}

/** The classes that have no other organiser, each with its other members by surname. */
export function useClassesToHandOver() {
  const me = useMe();
  const organised = me.classes.filter(({ role }) => role === "organiser");
  const lists = useQueries({
    queries: organised.map(({ id: classId }) => ({
      queryKey: queryKeyOf(listMembers, { params: { classId } }),
      queryFn: () => call(listMembers, { params: { classId } }),
    })),
  });
  const classes = organised
    .map((schoolClass, index) => ({
      schoolClass,
      others: lists[index]?.data?.items.filter(({ userId }) => userId !== me.id) ?? [],
    }))
    .filter(({ others }) => !others.some(({ role }) => role === "organiser"));
  return {
    data: lists.every(({ data }) => data) ? classes : undefined,
    error: lists.find(({ error }) => error)?.error,
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
  };
}
