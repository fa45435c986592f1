import { Refusal } from "@yearbook/common/refusals/refusal";
import { partnersOf } from "@yearbook/common/rules/clothing/minimums";
import { newId } from "../../adapters/ids";
import { itemsOf, saveItem, type Item } from "../../models/clothing/items";
import type { Context } from "../call";

interface Sharing {
  minimum?: number | null;
  sharesMinimumWith?: string[];
}

/** Gives all that share the item's minimum the same one. Returns the item, which it does not save. */
export async function shareMinimum({ db }: Context, item: Item, asked: Sharing): Promise<Item> {
  if (asked.minimum === undefined && !asked.sharesMinimumWith) return item;
  const others = (await itemsOf(db, item.roundId)).filter(({ id }) => id !== item.id);
  const current = partnersOf(item, others).map(({ id }) => id);
  const wanted = new Set(asked.sharesMinimumWith ?? current);
  wanted.delete(item.id);
  const partners = others.filter(({ id }) => wanted.has(id));
  if (partners.length < wanted.size) throw new Refusal("unknown_item");

  const isSameGroup = wanted.size === current.length && current.every((id) => wanted.has(id));
  const minimumGroup = isSameGroup ? item.minimumGroup : newId();
  const minimum = item.minimum ?? (asked.minimum === null ? null : (partners[0]?.minimum ?? null));
  for (const partner of partners) {
    if (isSameGroup && partner.minimum === minimum) continue;
    await saveItem(db, { ...partner, minimum, minimumGroup, version: partner.version + 1 });
  }
  return { ...item, minimum, minimumGroup };
}
