import type { Access } from "@yearbook/common/endpoints/endpoint";
import type { User } from "@yearbook/common/schemas/accounts";
import { useMemo } from "react";
import { chosenClassStore, pickClass, tokenStore, userStore } from "../../services/account/session";
import { createStore } from "../../services/storage/store";
import { useStore } from "../device/useStore";

function readSession() {
  const user = tokenStore.get() ? userStore.get() : null;
  const schoolClass = pickClass(user, chosenClassStore.get());
  const allowed: Record<Access, boolean> = {
    public: true,
    user: user !== null,
    member: schoolClass !== undefined,
    organiser: schoolClass?.role === "organiser",
    operator: user?.isOperator ?? false,
  };
  return { user, schoolClass, allowed };
}

const sessionStore = createStore(readSession());
for (const source of [tokenStore, userStore, chosenClassStore]) {
  source.subscribe(() => sessionStore.set(readSession()));
}

/** Who is signed in and in which class, if at all. Most screens want the two hooks below. */
export const useSession = () => useStore(sessionStore);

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
