import { mdiArrowDown, mdiArrowUp, mdiDotsVertical, mdiPlus, mdiTshirtCrewOutline } from "@mdi/js";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { Card } from "../../../components/cards/Card";
import { Row } from "../../../components/cards/Row";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { Icon } from "../../../components/icons/Icon";
import { ListScreen } from "../../../components/screen/ListScreen";
import { useCollection, useReorderItems } from "../../../hooks/clothing/useCollection";
import { useOrdering } from "../../../hooks/clothing/useRound";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { ItemThumb } from "../ItemThumb";
import { hindranceOf } from "../offer";
import { useFormats } from "../useFormats";
import { ItemActions } from "./ItemActions";

export default function CollectionScreen({ navigation, route }: ScreenProps<"Collection">) {
  const roundId = route.params?.roundId;
  const t = useClothingText();
  const { money } = useFormats();
  const collection = useCollection(roundId);
  const isOver = useOrdering(roundId).query.data?.newest === false;
  const reorder = useReorderItems();
  const [openId, setOpenId] = useState<string>();
  const items = collection.data ?? [];
  const openItem = items.find(({ id }) => id === openId);

  function move(from: number, to: number) {
    const itemIds = items.map(({ id }) => id);
    itemIds.splice(to, 0, ...itemIds.splice(from, 1));
    return reorder.run({ body: { itemIds, roundId: items[0]?.roundId } });
  }

  function renderItem(item: ClothingItem, index: number) {
    const { name, priceCents, orderedQuantity: pieces } = item;
    const hindrance = hindranceOf(item);
    const facts = [
      hindrance && t(`hindrances.${hindrance}`),
      money(priceCents),
      t("pieces", { pieces }),
    ];
    return (
      <Card flush className="flex-row items-center pr-1">
        <View className="flex-1">
          <Row
            leading={<ItemThumb item={item} />}
            label={name}
            detail={facts.filter(Boolean).join(" · ")}
            trailing={
              <View className="-ml-3 -mr-4">
                <Icon path={mdiDotsVertical} tone="muted" />
              </View>
            }
            onPress={() => setOpenId(item.id)}
          />
        </View>
        <View>
          <IconButton
            icon={mdiArrowUp}
            label={t("collection.up", { name })}
            disabled={index === 0}
            onPress={() => move(index, index - 1)}
          />
          <IconButton
            icon={mdiArrowDown}
            label={t("collection.down", { name })}
            disabled={index === items.length - 1}
            onPress={() => move(index, index + 1)}
          />
        </View>
      </Card>
    );
  }

  return (
    <>
      <ListScreen
        movesRows
        query={collection}
        items={items}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={mdiTshirtCrewOutline}
            title={t("tab.empty")}
            text={t("tab.emptyOrganiser")}
          />
        }
        footer={
          !isOver && (
            <Button
              icon={mdiPlus}
              label={t("collection.add")}
              onPress={() => navigation.navigate("NewItem")}
            />
          )
        }
      />
      {openItem && (
        <ItemActions
          item={openItem}
          {...{ roundId, isOver }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
