import { listItems } from "@yearbook/common/endpoints/clothing";
import { sameTextKey } from "@yearbook/common/rules/mottos/fold";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useApiQuery } from "../api/useApiQuery";

const isHoodie = ({ garment }: ClothingItem) =>
  Number(garment === "hoodie" || garment === "zipHoodie");

function coloursOf({ items }: { items: ClothingItem[] }) {
  const offered = items.filter((item) => !item.withdrawn).sort((a, b) => isHoodie(b) - isHoodie(a));
  const byName = new Map<string, { name: string; swatch: string }>();
  for (const { name, swatch, unavailable } of offered.flatMap((item) => item.colourOptions)) {
    const key = sameTextKey(name);
    if (swatch && !unavailable && !byName.has(key)) byName.set(key, { name, swatch });
  }
  return [...byName.values()];
}

/** Each colour that the class's collection offers, the hoodies' first. */
export const useCollectionColours = () => useApiQuery(listItems, {}, { select: coloursOf }).data;
