import { Refusal } from "@yearbook/common/refusals/refusal";
import { optionById } from "@yearbook/common/rules/clothing/options";
import { sumOf } from "@yearbook/common/rules/printer/grids";
import { itemChangeMail } from "../../data/mail/orders";
import type { Item } from "../../models/clothing/items";
import type { usesOfItem } from "../../models/clothing/orders";
import type { Context } from "../call";
import { tellOfChange } from "./notices";

type Use = Awaited<ReturnType<typeof usesOfItem>>[number];

const allOptions = (item: Item) => [...item.sizeOptions, ...item.colourOptions];

export const usesOfOption = (uses: Use[], id: string) =>
  uses.filter(({ sizeId, colourId }) => sizeId === id || colourId === id);

/** Guests have no account, so nobody can be told for them. */
export const membersAmong = (orders: { userId: string | null }[]) => [
  ...new Set(orders.flatMap(({ userId }) => userId ?? [])),
];

export function requireUsedOptionsKept(before: Item, after: Item, uses: Use[]): void {
  for (const { id, name } of allOptions(before)) {
    if (optionById(after, id)) continue;
    const count = sumOf(usesOfOption(uses, id), ({ orders }) => orders);
    if (count > 0) throw new Refusal("option_in_use", { name, count });
  }
}

/** Each person hears of the new price and of those new names that are in their own orders. */
export async function tellOfItemChange(context: Context, before: Item, after: Item, uses: Use[]) {
  const everyone = membersAmong(uses);
  const renames = [
    { from: before.name, to: after.name, concerned: new Set(everyone) },
    ...allOptions(before).map(({ id, name }) => ({
      from: name,
      to: optionById(after, id)?.option.name ?? name,
      concerned: new Set(membersAmong(usesOfOption(uses, id))),
    })),
  ].filter(({ from, to }) => from !== to);
  const renamesFor = (userId: string) => renames.filter(({ concerned }) => concerned.has(userId));
  const price =
    before.priceCents === after.priceCents
      ? null
      : { from: before.priceCents, to: after.priceCents };

  await tellOfChange(context, {
    classId: after.classId,
    to: everyone.filter((userId) => price || renamesFor(userId).length > 0),
    page: "clothing",
    wordings: (userId) => itemChangeMail(after.name, renamesFor(userId), price),
  });
}
