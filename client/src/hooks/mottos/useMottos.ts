import { queryOptions, useQuery, type QueryKey } from "@tanstack/react-query";
import { getArchive } from "@yearbook/common/endpoints/mottos";
import { browsingOrder } from "@yearbook/common/rules/mottos/order";
import { mottoSearch, type MottoSearch } from "@yearbook/common/rules/mottos/search";
import { forClass } from "@yearbook/common/rules/mottos/year";
import type { Motto } from "@yearbook/common/schemas/mottos";
import {
  forgetArchive,
  loadArchive,
  saveArchive,
  type Archive,
} from "../../services/storage/archiveStorage";
import { userStore } from "../../services/account/session";
import { call } from "../../services/api/http";
import { queryClient } from "../../services/storage/queryClient";
import { useLanguage } from "../../translations/i18n";
import { useCurrentClass, useMe } from "../account/useSession";

async function refreshArchive(queryKey: QueryKey, signal: AbortSignal): Promise<Archive> {
  let kept = queryClient.getQueryData<Archive>(queryKey);
  if (!kept) {
    kept = await loadArchive();
    if (kept && !signal.aborted) queryClient.setQueryData(queryKey, kept);
  }
  const reply = await call(getArchive, { query: { known: kept?.version }, signal });
  if (!reply.items && kept) return kept;
  const archive = { version: reply.version, items: reply.items ?? [] };
  // On a full device the archive still works online, and leaves the room to unsent writes.
  await saveArchive(archive).catch(forgetArchive);
  return archive;
}

function archiveQuery(userId: string) {
  const queryKey = [getArchive.path, userId];
  return queryOptions({
    queryKey,
    queryFn: ({ signal }) => refreshArchive(queryKey, signal),
    persister: undefined,
    structuralSharing: false,
  });
}

/** The archive as stored: from the device at once, and from the server only if it has changed. */
export const useStoredArchive = () => useQuery(archiveQuery(useMe().id));

export async function prefetchArchive() {
  const user = userStore.get();
  if (user) await queryClient.prefetchQuery(archiveQuery(user.id));
}

interface ClassArchive {
  key: string;
  mottos: Motto[];
  search: MottoSearch;
}

// Shared by the list and every detail page, since indexing is the one costly step.
const prepared = new WeakMap<Archive, ClassArchive>();

/** The archive as this class reads it: with its years, and the reader's language first. */
export function useClassArchive() {
  const query = useStoredArchive();
  const { id: classId, year, schoolYears } = useCurrentClass();
  const language = useLanguage();
  const key = `${classId} ${year} ${schoolYears} ${language}`;
  const stored = query.data;
  if (stored && prepared.get(stored)?.key !== key) {
    const mottos = browsingOrder(stored.items, language, classId).map((motto) =>
      forClass(motto, { year, schoolYears }),
    );
    prepared.set(stored, { key, mottos, search: mottoSearch(mottos) });
  }
  return { data: stored && prepared.get(stored), error: query.error, refetch: query.refetch };
}
