import type { Language } from "../../schemas/basics";
import type { Hit } from "./search";
import { tagKey } from "./themes";

export interface MottoFilter {
  tag?: string;
  language?: Language;
}

/** The hits that pass, and for each tag key and language how many would pass if it were chosen. */
export function filterHits(all: readonly Hit[], { tag, language }: MottoFilter) {
  const wanted = tag ? tagKey(tag) : undefined;
  const hits: Hit[] = [];
  const tagCounts = new Map<string, number>();
  const languageCounts = { de: 0, en: 0 };
  for (const hit of all) {
    const hasTag = !wanted || hit.tagKeys.includes(wanted);
    if (hasTag) languageCounts[hit.motto.language]++;
    if (language && hit.motto.language !== language) continue;
    for (const key of hit.tagKeys) tagCounts.set(key, (tagCounts.get(key) ?? 0) + 1);
    if (hasTag) hits.push(hit);
  }
  return { hits, tagCounts, languageCounts };
}
