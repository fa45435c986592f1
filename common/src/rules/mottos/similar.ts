import type { Motto } from "../../schemas/mottos";
import { likeness } from "./likeness";
import { tagKey } from "./themes";

const COMPARED_BY_TITLE = 200;

/** Mottos in the same language that share a theme. An entry's first tag is its main one. */
export function similarMottos(motto: Motto, archive: readonly Motto[], limit: number): Motto[] {
  const own = motto.tags.map(tagKey);
  const inCommon = (other: Motto) => {
    const keys = other.tags.map(tagKey);
    const shared = keys.filter((key) => own.includes(key)).length;
    return shared && shared + (keys[0] === own[0] ? 0.5 : 0);
  };
  return archive
    .filter((other) => other.id !== motto.id && other.language === motto.language)
    .map((other) => ({ other, score: inCommon(other) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, COMPARED_BY_TITLE)
    .map(({ other, score }) => ({ other, score: score + likeness(motto.title, other.title) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, limit)
    .map(({ other }) => other);
}
