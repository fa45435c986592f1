import { queryOptions, useQuery, type QueryKey } from "@tanstack/react-query";
import { getArchive } from "@yearbook/common/endpoints/mottos";
import { browsingOrder } from "@yearbook/common/rules/mottos/order";
import { mottoSearch, type MottoSearch } from "@yearbook/common/rules/mottos/search";
import { forClass, type ClassYears } from "@yearbook/common/rules/mottos/year";
import type { Language } from "@yearbook/common/schemas/basics";
import type { Motto } from "@yearbook/common/schemas/mottos";
import {
  forgetArchive,
  loadArchive,
  saveArchive,
  type Archive,
} from "../../services/storage/archiveStorage";
import { currentClass, userStore } from "../../services/account/session";
import { call } from "../../services/api/http";
import { queryClient } from "../../services/storage/queryClient";
import { currentLanguage, useLanguage } from "../../translations/i18n";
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

interface ClassArchive {
  key: string;
  mottos: Motto[];
  search: MottoSearch;
}

// Shared by the list and every detail page, since indexing is the one costly step.
const prepared = new WeakMap<Archive, ClassArchive>();

function prepare(stored: Archive, schoolClass: ClassYears & { id: string }, language: Language) {
  const key = `${schoolClass.id} ${schoolClass.year} ${schoolClass.schoolYears} ${language}`;
  if (prepared.get(stored)?.key !== key) {
    const mottos = browsingOrder(stored.items, language, schoolClass.id).map((motto) =>
      forClass(motto, schoolClass),
    );
    prepared.set(stored, { key, mottos, search: mottoSearch(mottos) });
  }
  return prepared.get(stored);
}

/** The archive as this class reads it: with its years, and the reader's language first. */
export function useClassArchive() {
  const { data, error, refetch } = useStoredArchive();
  const schoolClass = useCurrentClass();
  const language = useLanguage();
  return { data: data && prepare(data, schoolClass, language), error, refetch };
}

/** Has the archive ready before it is opened. */
export async function prefetchArchive() {
  const user = userStore.get();
  if (!user) return;
  const query = archiveQuery(user.id);
  await queryClient.prefetchQuery(query);
  const stored = queryClient.getQueryData(query.queryKey);
  const schoolClass = currentClass();
  if (stored && schoolClass) prepare(stored, schoolClass, currentLanguage());
}
