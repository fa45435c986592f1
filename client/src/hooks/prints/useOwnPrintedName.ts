import { listNames } from "@yearbook/common/endpoints/backPrint";
import { useMe } from "../account/useSession";
import { useApiQuery } from "../api/useApiQuery";

/** Null for someone who is not printed, and undefined until that is known. */
export function useOwnPrintedName(roundId?: string) {
  const me = useMe();
  const { data } = useApiQuery(listNames, { query: { roundId } });
  return data && (data.items.find(({ userId }) => userId === me.id)?.name ?? null);
}
