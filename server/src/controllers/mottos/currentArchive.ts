import { mottoSearch, type MottoSearch } from "@yearbook/common/rules/mottos/search";
import { forClass, type ClassYears } from "@yearbook/common/rules/mottos/year";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { LRUCache } from "lru-cache";
import { allMottos, archiveVersion } from "../../models/mottos";
import type { Context, Services } from "../call";

export interface Archive {
  version: string;
  /** By title. */
  mottos: Motto[];
  searchFor(years: ClassYears): MottoSearch;
}

const SEARCHES_KEPT = 6;
const titleOrder = new Intl.Collator("de");
const loaded = new WeakMap<Services, Archive>();

/** Asks the database for the version every time, so that another process's change shows at once. */
export async function currentArchive({ services, db }: Context): Promise<Archive> {
  // The version is read first: entries newer than it are only loaded again, never kept too long.
  const version = await archiveVersion(db);
  const kept = loaded.get(services);
  if (kept?.version === version) return kept;

  const mottos = (await allMottos(db)).sort(
    (a, b) => titleOrder.compare(a.title, b.title) || titleOrder.compare(a.id, b.id),
  );
  const searches = new LRUCache<string, MottoSearch, ClassYears>({
    max: SEARCHES_KEPT,
    memoMethod: (_key, _stale, { context }) =>
      mottoSearch(mottos.map((motto) => forClass(motto, context))),
  });
  const searchFor = (years: ClassYears) =>
    searches.memo(`${years.year} ${years.schoolYears}`, { context: years });
  const archive = { version, mottos, searchFor };
  loaded.set(services, archive);
  return archive;
}
