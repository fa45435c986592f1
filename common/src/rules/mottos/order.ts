import type { Language } from "../../schemas/basics";
import type { Motto } from "../../schemas/mottos";
import { DAY } from "../durations";

function scatter(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x1000193);
  return Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) >>> 0;
}

/**
 * The reader's language first, mixed in a way that is fixed for each seed. By title the list would
 * open with a hundred "ABI …", and every school would be shown the same ones.
 */
export function browsingOrder(mottos: readonly Motto[], language: Language, seed: string): Motto[] {
  const placeOf = (motto: Motto) =>
    (motto.language === language ? 0 : 2 ** 32) + scatter(seed + motto.id);
  return mottos
    .map((motto) => ({ motto, place: placeOf(motto) }))
    .sort((a, b) => a.place - b.place)
    .map(({ motto }) => motto);
}

/** The same all day: it walks through the entries in the first one's language. */
export function mottoOfTheDay(ordered: readonly Motto[], nowMs: number): Motto | undefined {
  const readable = ordered.filter(({ language }) => language === ordered[0]?.language);
  return readable[Math.floor(nowMs / DAY) % readable.length];
}

/** For a `chance` from 0 up to 1: any but the one on show, in its language where there is one. */
export function surprise(
  mottos: readonly Motto[],
  shown: Pick<Motto, "language"> & { id?: string },
  chance: number,
) {
  const others = mottos.filter(({ id }) => id !== shown.id);
  const readable = others.filter(({ language }) => language === shown.language);
  const pool = readable.length > 0 ? readable : others;
  return pool[Math.floor(chance * pool.length)];
}
