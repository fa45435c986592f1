import { replaceEqualDeep, useQuery } from "@tanstack/react-query";
import { getMe } from "@yearbook/common/endpoints/accounts";
import { call } from "../../services/api/http";
import { queryKeyOf } from "../../services/storage/replyCache";
import { userStore } from "../../services/account/session";
import { useSession } from "./useSession";

/** Keeps the saved user, with their classes and roles, in step with the server. */
export function useFreshUser() {
  const { user } = useSession();
  useQuery({
    queryKey: queryKeyOf(getMe, {}),
    enabled: user !== null,
    persister: undefined,
    notifyOnChangeProps: [],
    async queryFn({ signal }) {
      const before = userStore.get();
      const fresh = await call(getMe, { signal });
      // A change made meanwhile, such as signing out, is newer than this reply.
      if (userStore.get() === before) await userStore.save(replaceEqualDeep(before, fresh));
      return null;
    },
  });
}
