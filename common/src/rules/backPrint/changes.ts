import { BACK_PRINT_LIMITS } from "../../limits/backPrint";
import type { ListChanges } from "../../schemas/printer";
import { countBy } from "./nameParts";

/** A name as one of the printer's lists gave it. It is null once erased with its account. */
export interface SentName {
  id: string;
  name: string | null;
}

/** Those of `names` whose own entry in `others` is missing, or reads differently. */
export function alteredAmong(names: readonly SentName[], others: readonly SentName[]) {
  const byId = new Map(others.map(({ id, name }) => [id, name]));
  return names.filter(({ id, name }) => byId.get(id) !== name);
}

/** Those of `names` that `others` lacks, counting namesakes. */
function lackingIn(others: readonly SentName[], names: readonly SentName[]) {
  const spare = countBy(others, ({ name }) => name ?? "");
  return names.filter(({ name }) => {
    const count = spare.get(name ?? "") ?? 0;
    spare.set(name ?? "", count - 1);
    return count <= 0;
  });
}

/** That the names have changed, and then old and new of each one that may still be told. */
export function changedNames(
  before: readonly SentName[],
  after: readonly SentName[],
): ListChanges["facts"] {
  const pairs = new Map<string, { from: string | null; to: string | null }>();
  // Entries that stayed go first, or one could be taken for its renamed namesake.
  const [old, fresh] = [alteredAmong(before, after), alteredAmong(after, before)];
  for (const { id, name } of lackingIn(fresh, old)) pairs.set(id, { from: name, to: "" });
  for (const { id, name } of lackingIn(old, fresh)) {
    pairs.set(id, { from: "", ...pairs.get(id), to: name });
  }
  if (pairs.size === 0) return [];
  const told = [...pairs.values()].filter(({ from, to }) => from !== null && to !== null);
  const details = told.length > BACK_PRINT_LIMITS.changesSpelledOut ? [] : told;
  return [{ from: null, to: null }, ...details].map((pair) => ({
    kind: "backPrintNames",
    subject: null,
    ...pair,
  }));
}
