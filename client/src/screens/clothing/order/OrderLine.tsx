import { unitPriceFor } from "@yearbook/common/rules/clothing/price";
import { mdiAlert, mdiChevronRight, mdiTagOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { View } from "react-native";
import { Touchable } from "../../../components/buttons/Touchable";
import { Badge } from "../../../components/feedback/Badge";
import { Icon } from "../../../components/icons/Icon";
import { Body, Caption, Label } from "../../../components/text/Typography";
import { useClothingText } from "../../../translations/clothing";
import { ItemThumb } from "../ItemThumb";
import { describeOrder, useFormats } from "../useFormats";

interface Line {
  order: NamedOrder;
  item: ClothingItem;
}

export function withItems(orders: NamedOrder[], items: ClothingItem[]): Line[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  return orders.flatMap((order) => {
    const item = byId.get(order.itemId);
    return item ? [{ order, item }] : [];
  });
}

export function useOwnerName() {
  const t = useClothingText();
  return ({ guestId, ownerName }: NamedOrder) =>
    guestId ? t("line.guest", { name: ownerName }) : ownerName;
}

const LAYOUT = "gap-2 rounded-2xl py-3 pl-3 pr-4";

export function OrderLine(props: Line & { canChange: boolean; showOwner?: boolean }) {
  const { order, item, canChange, showOwner } = props;
  const t = useClothingText();
  const navigation = useNavigation();
  const { money } = useFormats();
  const ownerName = useOwnerName();
  const unavailable = [...item.sizeOptions, ...item.colourOptions].find(
    (option) => option.unavailable && [order.sizeId, order.colourId].includes(option.id),
  );
  const unitPrice = unitPriceFor(item, order);
  const prices = { from: money(order.orderedPriceCents), to: money(unitPrice) };

  const content = (
    <>
      <View className="flex-row items-center gap-3">
        <ItemThumb item={item} colourId={order.colourId} />
        <View className="flex-1">
          <Label>{showOwner ? ownerName(order) : item.name}</Label>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Body className="shrink">
              {describeOrder(order, showOwner ? item.name : undefined)}
            </Body>
            {!showOwner && <Label>{money(order.quantity * unitPrice)}</Label>}
          </View>
          {order.enteredByName !== null && (
            <Caption>{t("line.enteredBy", { name: order.enteredByName })}</Caption>
          )}
        </View>
        {canChange && (
          <View className="-mx-2">
            <Icon path={mdiChevronRight} tone="muted" />
          </View>
        )}
      </View>
      {unavailable && (
        <Badge
          mood="warn"
          icon={mdiAlert}
          label={t("line.chooseAgain", { name: unavailable.name })}
        />
      )}
      {!showOwner && prices.from !== prices.to && (
        <Badge icon={mdiTagOutline} label={t("line.priceChanged", prices)} />
      )}
    </>
  );
  return canChange ? (
    <Touchable
      className={LAYOUT}
      onPress={() => navigation.navigate("EditOrder", { orderId: order.id })}
    >
      {content}
    </Touchable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}
