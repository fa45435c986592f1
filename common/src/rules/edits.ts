type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** A form holds "" where a record has null, or no such field. */
const isBlank = (value: unknown) => value === undefined || value === null || value === "";

/** Whether `now` still has all that was seen. It may have more fields, but no more entries. */
function holds(seen: unknown, now: unknown): boolean {
  if (Array.isArray(seen) && Array.isArray(now)) {
    return seen.length === now.length && seen.every((entry, at) => holds(entry, now[at]));
  }
  if (isFields(seen) && isFields(now)) return changedSince(seen, now).length === 0;
  return seen === now || (isBlank(seen) && isBlank(now));
}

/** The names of the fields that are no longer as they were seen. */
export const changedSince = (seen: object, now: object): string[] =>
  Object.entries(seen).flatMap(([name, value]) =>
    holds(value, (now as Fields)[name]) ? [] : name,
  );

export const isSame = (one: unknown, other: unknown) => holds(one, other) && holds(other, one);

export type Side = "mine" | "theirs";

/** What an entry of a list is called. */
export const wordingOf = (entry: unknown) =>
  isFields(entry) ? (entry.name ?? entry.label ?? entry.text) : entry;
const idOf = (entry: unknown) => (isFields(entry) ? (entry.id ?? entry.key) : undefined);

function mergeLists(base: unknown[], mine: unknown[], theirs: unknown[], winner: Side) {
  // An entry that is new has no id yet, and is known by its wording. Equal ones are counted apart.
  const known = new Set(base.map(idOf).filter(Boolean));
  function byKey(list: unknown[]) {
    const entries = new Map<string, unknown>();
    for (const entry of list) {
      let key = JSON.stringify(known.has(idOf(entry)) ? { id: idOf(entry) } : [wordingOf(entry)]);
      while (entries.has(key)) key += "+";
      entries.set(key, entry);
    }
    return entries;
  }
  const [before, own, other] = [byKey(base), byKey(mine), byKey(theirs)];

  const kept = (list: typeof own) =>
    [...list.keys()].filter((key) => before.has(key) && own.has(key) && other.has(key));
  const isMoved = (list: typeof own) => !isSame(kept(list), kept(before));
  const isOwnOrder =
    isMoved(own) && (!isMoved(other) || (winner === "mine" && !isSame(kept(own), kept(other))));
  const [lead, rest] = isOwnOrder ? [own, other] : [other, own];

  const keys = [...lead.keys()];
  let next = keys.length;
  for (const key of [...rest.keys()].reverse()) {
    if (lead.has(key)) next = keys.indexOf(key);
    else keys.splice(next, 0, key);
  }
  return keys
    .map((key) => {
      const isAddedByBoth = !before.has(key) && isFields(own.get(key)) && other.has(key);
      return merge(isAddedByBoth ? {} : before.get(key), own.get(key), other.get(key), winner);
    })
    .filter((entry) => entry !== undefined);
}

/**
 * Joins two people's changes to `base`: lists by entry, objects by field. `winner` decides only
 * where both changed the same thing, so they clash exactly if it makes a difference.
 */
export function merge(base: unknown, mine: unknown, theirs: unknown, winner: Side): unknown {
  if (isSame(mine, base) || isSame(mine, theirs)) return theirs;
  if (isSame(theirs, base)) return mine;
  if (Array.isArray(base) && Array.isArray(mine) && Array.isArray(theirs)) {
    return mergeLists(base, mine, theirs, winner);
  }
  if (isFields(base) && isFields(mine) && isFields(theirs)) {
    const names = Object.keys({ ...theirs, ...mine });
    return Object.fromEntries(
      names.map((name) => [name, merge(base[name], mine[name], theirs[name], winner)]),
    );
  }
  return winner === "mine" ? mine : theirs;
}
