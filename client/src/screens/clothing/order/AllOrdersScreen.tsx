import { mdiAccountPlus, mdiFormatListBulleted, mdiMagnify, mdiPencil } from "@mdi/js";
import { sumOf } from "@yearbook/common/rules/arrays";
import { matchesFilter } from "@yearbook/common/rules/clothing/orderFilter";
import type { OrderFilter } from "@yearbook/common/schemas/orders";
import { useState } from "react";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/cards/Card";
import { Row } from "../../../components/cards/Row";
import { RowGroup } from "../../../components/cards/RowGroup";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { SearchBox } from "../../../components/inputs/SearchBox";
import { ListScreen } from "../../../components/screen/ListScreen";
import { Sheet } from "../../../components/overlays/Sheet";
import { searchPeople } from "../../../components/pickers/searchPeople";
import { Caption } from "../../../components/text/Typography";
import { useCollection } from "../../../hooks/clothing/useCollection";
import { useAllOrders } from "../../../hooks/clothing/useOrders";
import { useOrdering } from "../../../hooks/clothing/useRound";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { ItemThumb } from "../ItemThumb";
import { hindranceOf } from "../offer";
import { GuestSheet, type Guest } from "./GuestSheet";
import { withItems, type Line } from "./lines";
import { OrderFilters } from "./OrderFilters";
import { OrderLine } from "./OrderLine";
import { TextLine } from "./TextLine";

export default function AllOrdersScreen({ navigation, route }: ScreenProps<"AllOrders">) {
  const { roundId, itemId, with: only } = route.params ?? {};
  const t = useClothingText();
  const orders = useAllOrders(roundId);
  const collection = useCollection(roundId);
  const isOpen = useOrdering(roundId).phase === "open";
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<OrderFilter>({ itemId, with: only });
  const [guest, setGuest] = useState<Guest>();
  const [isChoosing, setChoosing] = useState(false);
  const items = collection.data ?? [];
  const offered = items.filter((item) => !hindranceOf(item));
  const all = orders.data ?? [];
  const named = searchPeople(all, typed, ({ ownerName }) => ownerName);
  const matches = named.filter((order) => matchesFilter(order, filter));
  const pieces = sumOf(matches, ({ quantity }) => quantity);

  function showAll() {
    setTyped("");
    setFilter({});
  }

  function renderLine(line: Line) {
    const { guest: name, guestId: id, ownerName } = line.order;
    return (
      <Card flush>
        {filter.with ? (
          <TextLine {...line} canChange={isOpen} />
        ) : (
          <OrderLine {...line} showOwner canChange={isOpen} />
        )}
        {name && id !== null && !filter.with && (
          <Button
            compact
            variant="text"
            className="-mt-2 mb-1 max-w-full self-start"
            icon={mdiPencil}
            label={t("allOrders.correctName")}
            aria-label={t("allOrders.correctNameOf", { name: ownerName })}
            onPress={() => setGuest({ id, ...name })}
          />
        )}
      </Card>
    );
  }

  function orderForSomeone(id: string) {
    setChoosing(false);
    navigation.navigate("NewOrder", { itemId: id, whom: "member" });
  }

  return (
    <>
      <ListScreen
        query={collection.data ? orders : collection}
        items={withItems(matches, items)}
        keyOf={({ order }) => order.id}
        renderItem={renderLine}
        header={
          all.length > 0 && (
            <>
              <OrderFilters {...{ items, filter }} orders={named} onChange={setFilter} />
              <Caption role="status" className="-mb-1 px-1">
                {t("availability.orders", { count: matches.length })} ·{" "}
                {t("allOrders.pieces", { count: pieces })}
              </Caption>
            </>
          )
        }
        pinned={<SearchBox label={t("allOrders.search")} value={typed} onChange={setTyped} />}
        empty={
          all.length > 0 ? (
            <EmptyState
              icon={mdiMagnify}
              title={t("allOrders.noMatch")}
              action={{ label: t("allOrders.showAll"), variant: "outlined", onPress: showAll }}
            />
          ) : (
            <EmptyState
              icon={mdiFormatListBulleted}
              title={t("allOrders.empty")}
              text={t("allOrders.emptyText")}
            />
          )
        }
        footer={
          isOpen &&
          offered.length > 0 && (
            <Button
              icon={mdiAccountPlus}
              label={t("allOrders.forSomeone")}
              onPress={() => setChoosing(true)}
            />
          )
        }
      />
      {guest && <GuestSheet guest={guest} onClose={() => setGuest(undefined)} />}
      {isChoosing && (
        <Sheet title={t("allOrders.whichItem")} onClose={() => setChoosing(false)}>
          <RowGroup>
            {offered.map((item) => (
              <Row
                key={item.id}
                leading={<ItemThumb item={item} />}
                label={item.name}
                onPress={() => orderForSomeone(item.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
