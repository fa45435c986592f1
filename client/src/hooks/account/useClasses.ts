import {
  acceptInvitation,
  createClass,
  listMembers,
  removeMember,
  renewInvitation,
  updateClass,
  updateMember,
} from "@yearbook/common/endpoints/classes";
import type { SchoolClass } from "@yearbook/common/schemas/accounts";
import { chosenClassStore, userStore } from "../../services/account/session";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { useCurrentClass } from "./useSession";

export const switchClass = chosenClassStore.save;

/** Makes a new or changed class the current one, without waiting for `GET /me`. */
async function enterClass(entered: SchoolClass) {
  const user = userStore.get();
  if (!user) return;
  const classes = user.classes.some(({ id }) => id === entered.id)
    ? user.classes.map((known) => (known.id === entered.id ? entered : known))
    : [...user.classes, entered];
  await Promise.all([userStore.save({ ...user, classes }), switchClass(entered.id)]);
}

export const useCreateClass = () => useApiMutation(createClass, { onSuccess: enterClass });
export const useUpdateClass = () => useApiMutation(updateClass, { onSuccess: enterClass });
export const useJoinClass = () => useApiMutation(acceptInvitation, { onSuccess: enterClass });
export const useRenewInvitation = () => useApiMutation(renewInvitation, { onSuccess: enterClass });

/** For organisers the removed members are listed too. */
export function useMemberList() {
  const { isOrganiser } = useCurrentClass();
  return useApiQuery(listMembers, isOrganiser ? { query: { include: "removed" } } : {});
}

export const useUpdateMember = () => useApiMutation(updateMember);
export const useRemoveMember = () => useApiMutation(removeMember);

export const useLeaveClass = () =>
  useApiMutation(removeMember, {
    async onSuccess(_reply, _cache, { params }) {
      const user = userStore.get();
      const classes = user?.classes.filter(({ id }) => id !== params.classId) ?? [];
      if (user) await userStore.save({ ...user, classes });
    },
  });
