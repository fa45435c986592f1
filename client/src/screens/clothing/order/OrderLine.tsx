import {
  mdiAlert,
  mdiCancel,
  mdiCheckCircle,
  mdiChevronRight,
  mdiPackageVariantClosed,
  mdiPrinter,
  mdiTagOutline,
} from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { orderSumFor, unitPriceFor } from "@yearbook/common/rules/clothing/price";
import { memo } from "react";
import { View } from "react-native";
import { Touchable } from "../../../components/buttons/Touchable";
import { Badge } from "../../../components/feedback/Badge";
import { Icon } from "../../../components/icons/Icon";
import { Body, Caption, Label } from "../../../components/text/Typography";
import { useItemParams } from "../../../hooks/prints/usePrints";
import { useClothingText } from "../../../translations/clothing";
import { ItemThumb } from "../ItemThumb";
import { describeOrder, useFormats } from "../useFormats";
import { useOwnerName, useUnavailableText, type Line } from "./lines";

const STANDINGS = {
  atPrinter: { mood: "info", icon: mdiPrinter },
  ready: { mood: "success", icon: mdiPackageVariantClosed },
  collected: { mood: "info", icon: mdiCheckCircle },
  notMade: { mood: "warn", icon: mdiCancel },
} as const;

const LAYOUT = "gap-2 rounded-2xl py-3 pl-3 pr-4";

export const OrderLine = memo(function OrderLine(
  props: Line & { canChange: boolean; showOwner?: boolean },
) {
  const { order, item, canChange, showOwner } = props;
  const t = useClothingText();
  const navigation = useNavigation();
  const { money } = useFormats();
  const ownerName = useOwnerName();
  const unavailable = useUnavailableText()(props);
  const prices = { from: money(order.orderedPriceCents), to: money(unitPriceFor(item, order)) };
  const { standing = "ordered" } = order;

  const itemParams = useItemParams(item);
  const leadsOn = canChange || !showOwner;
  const open = () =>
    canChange
      ? navigation.navigate("EditOrder", { orderId: order.id })
      : navigation.navigate("Garment", { ...itemParams, colourId: order.colourId });

  const content = (
    <>
      <View className="flex-row items-center gap-3">
        <ItemThumb item={item} colourId={order.colourId} plain={showOwner} />
        <View className="flex-1">
          <Label>{showOwner ? ownerName(order) : item.name}</Label>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Body className="min-w-0 shrink">
              {describeOrder(order, showOwner ? item.name : undefined)}
            </Body>
            {!showOwner && !item.notMade && <Label>{money(orderSumFor(item, order))}</Label>}
          </View>
          {order.enteredByName !== null && (
            <Caption>{t("line.enteredBy", { name: order.enteredByName })}</Caption>
          )}
        </View>
        {leadsOn && (
          <View className="-mx-2">
            <Icon path={mdiChevronRight} tone="muted" />
          </View>
        )}
      </View>
      {!showOwner && standing !== "ordered" && (
        <Badge {...STANDINGS[standing]} label={t(`line.standings.${standing}`)} />
      )}
      {!!unavailable && (
        <Badge
          mood="warn"
          icon={mdiAlert}
          label={canChange ? t("line.chooseAgain", { unavailable }) : unavailable}
        />
      )}
      {!showOwner && !item.notMade && prices.from !== prices.to && (
        <Badge icon={mdiTagOutline} label={t("line.priceChanged", prices)} />
      )}
    </>
  );
  return leadsOn ? (
    <Touchable className={LAYOUT} onPress={open}>
      {content}
    </Touchable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
});
