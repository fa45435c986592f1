import { sumOf } from "@yearbook/common/rules/arrays";
import { GAP, ROW_HEIGHT, type Slot, type Tag } from "./tags";

/** How many names are tried as the last but one of a slot. */
const TRIES = 24;
/** A repeated name keeps this many rows away from itself, where it can. */
const ROWS_APART = 2.5;

const needOf = (tag: Tag) => tag.width + GAP;

/** The place of the widest name that needs no more than this, or -1. `tags` go from narrow to wide. */
function widestWithin(tags: readonly Tag[], room: number): number {
  let [low, high] = [0, tags.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (needOf(tags[middle]!) <= room) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The one or two names that come closest to `aim` without needing more than `room`. */
function closest(tags: readonly Tag[], aim: number, room: number): Tag[] {
  let best = { chosen: [] as Tag[], miss: Infinity };
  const consider = (first: Tag[]) => {
    const used = sumOf(first, needOf);
    const below = widestWithin(tags, aim - used);
    for (const tag of [tags[below], tags[below + 1]]) {
      if (!tag || tag === first[0] || used + needOf(tag) > room) continue;
      // Short names are kept for later, since they are the ones that close gaps.
      const miss = Math.abs(aim - used - needOf(tag)) + first.length * 0.25;
      if (miss < best.miss) best = { chosen: [...first, tag], miss };
    }
  };
  consider([]);
  const last = widestWithin(tags, room);
  for (let place = last; place >= 0; place -= Math.ceil((last + 1) / TRIES))
    consider([tags[place]!]);
  return best.chosen;
}

/** Evenly scattered numbers from 0 to 1, so that neighbouring rows get unlike names. */
export const scatter = (index: number): number => (index * 0.618034) % 1;

const areNear = (a: Slot, b: Slot, size: number) =>
  Math.abs(a.y - b.y) < ROWS_APART * ROW_HEIGHT * size &&
  a.x < b.x + b.width &&
  b.x < a.x + a.width;

/**
 * Deals every name out `rounds` times, so that the slots are about equally full, and says whether
 * they fitted. The narrowest slots choose first, as they have the least choice.
 */
export function pack(
  slots: readonly Slot[],
  tags: readonly Tag[],
  rounds: number,
  size: number,
): boolean {
  const copies = new Map([...tags].sort((a, b) => a.width - b.width).map((tag) => [tag, rounds]));
  const roomOf = (slot: Slot) => slot.width / size + GAP;
  let roomLeft = sumOf(slots, roomOf);
  let needLeft = sumOf(tags, needOf) * rounds;
  const ordinary = needLeft / (tags.length * rounds);
  const order = slots.map((slot, index) => ({
    slot,
    rank: Math.round(roomOf(slot)) + scatter(index),
  }));

  for (const { slot } of order.sort((a, b) => a.rank - b.rank)) {
    if (needLeft > roomLeft) return false;
    let room = roomOf(slot);
    let aim = (room * needLeft) / roomLeft;
    roomLeft -= room;
    const near = slots.filter((other) => areNear(slot, other, size));
    const choice = () => {
      const taken = near.flatMap((other) => other.tags);
      const left = [...copies.keys()];
      const apart = left.filter((tag) => !taken.includes(tag));
      return widestWithin(apart, room) >= 0 ? apart : left;
    };
    const add = (tag: Tag) => {
      slot.tags.push(tag);
      room -= needOf(tag);
      aim -= needOf(tag);
      needLeft -= needOf(tag);
      if (copies.get(tag) === 1) copies.delete(tag);
      else copies.set(tag, copies.get(tag)! - 1);
    };
    while (copies.size > 0 && aim > ordinary * 0.3) {
      const from = choice();
      // A wide slot takes the longest names, for as long as two ordinary ones can still close it.
      const longest = aim > ordinary * 2.4 && from[widestWithin(from, aim - ordinary * 1.4)];
      const chosen = longest ? [longest] : closest(from, aim, room);
      if (chosen.length === 0) break;
      chosen.forEach(add);
    }
  }
  return copies.size === 0;
}
