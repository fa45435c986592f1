import type { Access } from "@yearbook/common/endpoints/endpoint";
import type { User } from "@yearbook/common/schemas/accounts";
import { useMemo } from "react";
import { chosenClassStore, pickClass, tokenStore, userStore } from "../../services/account/session";
import { useStore } from "../device/useStore";

/** Who is signed in and in which class, if at all. Most screens want the two hooks below. */
export function useSession() {
  const token = useStore(tokenStore);
  const savedUser = useStore(userStore);
  const chosenId = useStore(chosenClassStore);
  return useMemo(() => {
    const user = token ? savedUser : null;
    const schoolClass = pickClass(user, chosenId);
    const allowed: Record<Access, boolean> = {
      public: true,
      user: user !== null,
      member: schoolClass !== undefined,
      organiser: schoolClass?.role === "organiser",
      operator: user?.isOperator ?? false,
    };
    return { user, schoolClass, allowed };
  }, [token, savedUser, chosenId]);
}

export function useMe(): User {
  const { user } = useSession();
  if (!user) throw new Error("useMe needs a screen that only signed-in people reach");
  return user;
}

/** The class (`id`, `school`, `year`, `label`, `timeZone`, `role` …) with `isOrganiser`. */
export function useCurrentClass() {
  const { schoolClass } = useSession();
  if (!schoolClass) throw new Error("useCurrentClass needs a screen that only members reach");
  return useMemo(
    () => ({ ...schoolClass, isOrganiser: schoolClass.role === "organiser" }),
    [schoolClass],
  );
}
