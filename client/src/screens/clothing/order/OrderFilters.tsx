import { mdiMenuDown } from "@mdi/js";
import { optionKey, optionsOf, type OptionKind } from "@yearbook/common/rules/clothing/options";
import { matchesFilter } from "@yearbook/common/rules/clothing/orderFilter";
import { sortSizes } from "@yearbook/common/rules/clothing/sizes";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { NamedOrder, OrderFilter } from "@yearbook/common/schemas/orders";
import { useState } from "react";
import { View } from "react-native";
import { RowGroup } from "../../../components/cards/RowGroup";
import { Icon } from "../../../components/icons/Icon";
import { Chip } from "../../../components/inputs/Chip";
import { Toggle } from "../../../components/inputs/Toggle";
import { Sheet } from "../../../components/overlays/Sheet";
import { useClothingText } from "../../../translations/clothing";

const FACETS = ["itemId", "colour", "size"] as const;
type Facet = (typeof FACETS)[number];

interface Props {
  items: ClothingItem[];
  orders: NamedOrder[];
  filter: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

/** Each size or colour once, however the items spell it. */
function optionsAcross(items: ClothingItem[], kind: OptionKind) {
  const all = items.flatMap((item) => optionsOf(item, kind));
  const distinct = [...new Map(all.map((one) => [optionKey(kind, one.name), one])).values()];
  return (kind === "size" ? sortSizes(distinct) : distinct).map(({ name }) => ({
    value: name,
    name,
  }));
}

export function OrderFilters({ items, orders, filter, onChange }: Props) {
  const t = useClothingText();
  const [opened, open] = useState<Facet>();
  const titleOf = (facet: Facet) => t(facet === "itemId" ? "allOrders.item" : facet);
  const chosen = { ...filter, itemId: items.find(({ id }) => id === filter.itemId)?.name };

  /** Those that would find an order, given the other filters. */
  function choicesOf(facet: Facet) {
    const offered =
      facet === "itemId"
        ? items.map(({ id, name }) => ({ value: id, name }))
        : optionsAcross(items, facet);
    return [{ value: undefined, name: t("allOrders.any") }, ...offered]
      .map(({ value, name }) => {
        const next = { ...filter, [facet]: value };
        const count = orders.filter((order) => matchesFilter(order, next)).length;
        return { value, name, next, count };
      })
      .filter(({ value, count }) => count > 0 || !value || value === filter[facet]);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {FACETS.map((facet) => (
        <Chip
          key={facet}
          role="button"
          label={chosen[facet] ?? titleOf(facet)}
          selected={!!chosen[facet]}
          leading={
            !chosen[facet] && (
              <View className="-mx-1">
                <Icon path={mdiMenuDown} size={20} />
              </View>
            )
          }
          onPress={() => open(facet)}
        />
      ))}
      {(!!filter.with || items.some(({ personalText }) => personalText)) && (
        <Chip
          label={t("allOrders.texts")}
          selected={!!filter.with}
          onPress={() => onChange({ ...filter, with: filter.with ? undefined : "personalText" })}
        />
      )}
      {opened && (
        <Sheet title={titleOf(opened)} onClose={() => open(undefined)}>
          <View role="radiogroup" aria-label={titleOf(opened)}>
            <RowGroup>
              {choicesOf(opened).map(({ value, name, next, count }) => (
                <Toggle
                  key={value ?? ""}
                  inset
                  kind="radio"
                  label={name}
                  detail={t("availability.orders", { count })}
                  value={value === filter[opened]}
                  onChange={() => {
                    onChange(next);
                    open(undefined);
                  }}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </View>
  );
}
