import type { Motto } from "../../schemas/mottos";
import { tagKey } from "./themes";

/** An entry's first tag is its main one, so two entries can share that too. */
function subjectsOf({ tags, keywords }: Motto): string[] {
  const themes = tags.map(tagKey);
  const main = themes.slice(0, 1).map((theme) => `main:${theme}`);
  return [...main, ...themes, ...keywords.map((keyword) => keyword.toLowerCase())];
}

/** Mottos in the same language that share keywords or themes. What few have counts most. */
export function similarMottos(motto: Motto, archive: readonly Motto[], limit: number): Motto[] {
  const sharers = new Map(subjectsOf(motto).map((subject) => [subject, new Set<Motto>()]));
  for (const other of archive) {
    if (other.id === motto.id || other.language !== motto.language) continue;
    for (const subject of subjectsOf(other)) sharers.get(subject)?.add(other);
  }
  const scores = new Map<Motto, number>();
  for (const others of sharers.values()) {
    for (const other of others) scores.set(other, (scores.get(other) ?? 0) + others.size ** -0.5);
  }
  return [...scores]
    .sort(([, a], [, b]) => b - a)
    .slice(0, limit)
    .map(([other]) => other);
}
