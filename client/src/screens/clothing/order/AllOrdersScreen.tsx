import { mdiAccountPlus, mdiFormatListBulleted, mdiMagnify } from "@mdi/js";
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
import { useCollection } from "../../../hooks/clothing/useCollection";
import { useAllOrders } from "../../../hooks/clothing/useOrders";
import { useOrdering } from "../../../hooks/clothing/useRound";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { ItemThumb } from "../ItemThumb";
import { OrderLine, withItems } from "./OrderLine";

export default function AllOrdersScreen({ navigation }: ScreenProps<"AllOrders">) {
  const t = useClothingText();
  const orders = useAllOrders();
  const collection = useCollection();
  const isOpen = useOrdering().phase === "open";
  const [typed, setTyped] = useState("");
  const [isChoosing, setChoosing] = useState(false);
  const items = collection.data ?? [];
  const offered = items.filter(({ withdrawn }) => !withdrawn);
  const matches = searchPeople(orders.data ?? [], typed, ({ ownerName }) => ownerName);

  function orderForSomeone(itemId: string) {
    setChoosing(false);
    navigation.navigate("NewOrder", { itemId, whom: "member" });
  }

  return (
    <>
      <ListScreen
        query={collection.data ? orders : collection}
        items={withItems(matches, items)}
        keyOf={({ order }) => order.id}
        renderItem={(line) => (
          <Card flush>
            <OrderLine {...line} showOwner canChange={isOpen} />
          </Card>
        )}
        pinned={<SearchBox label={t("allOrders.search")} value={typed} onChange={setTyped} />}
        empty={
          typed ? (
            <EmptyState icon={mdiMagnify} title={t("allOrders.noMatch")} />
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
