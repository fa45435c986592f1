import { OPTION_KINDS, optionsOf } from "@yearbook/common/rules/clothing/options";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { RowGroup } from "../../../components/cards/RowGroup";
import { QueryView } from "../../../components/feedback/QueryView";
import { Toggle } from "../../../components/inputs/Toggle";
import { Screen } from "../../../components/screen/Screen";
import { confirm } from "../../../hooks/prompts/confirm";
import { Body } from "../../../components/text/Typography";
import { useSetAvailability } from "../../../hooks/clothing/useCollection";
import { useAllOrders } from "../../../hooks/clothing/useOrders";
import type { ScreenProps } from "../../../routes/types";
import { useClothingText } from "../../../translations/clothing";
import { WithItem } from "../WithItem";
import { StrandedOrders, useOwnerList } from "./StrandedOrders";

function Options({ item, orders }: { item: ClothingItem; orders: NamedOrder[] }) {
  const t = useClothingText();
  const ownerList = useOwnerList();
  const setAvailability = useSetAvailability();
  const ordersIn = ({ id }: ItemOption) =>
    orders.filter(
      (order) => order.itemId === item.id && [order.sizeId, order.colourId].includes(id),
    );

  async function toggle(option: ItemOption) {
    const unavailable = !option.unavailable;
    const touched = ordersIn(option);
    if (unavailable && touched.length > 0) {
      const isSure = await confirm({
        title: t("availability.markTitle", { name: option.name }),
        message: t("availability.markMessage", { names: ownerList(touched) }),
        action: t("availability.mark"),
      });
      if (!isSure) return;
    }
    await setAvailability.run({
      params: { id: item.id, optionId: option.id },
      body: { unavailable },
    });
  }

  return (
    <>
      <Body>{t("availability.intro")}</Body>
      {OPTION_KINDS.flatMap((kind) =>
        optionsOf(item, kind)
          .filter((option) => option.unavailable && ordersIn(option).length > 0)
          .map((option) => (
            <StrandedOrders key={option.id} orders={ordersIn(option)} {...{ item, kind, option }} />
          )),
      )}
      {(["colour", "size"] as const).map((kind) => (
        <RowGroup key={kind} title={t(`${kind}s`)}>
          {optionsOf(item, kind).map((option) => (
            <Toggle
              key={option.id}
              inset
              label={option.name}
              detail={t("availability.orders", { count: ordersIn(option).length })}
              value={!option.unavailable}
              onChange={() => toggle(option)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

export default function AvailabilityScreen({ route }: ScreenProps<"Availability">) {
  const query = useAllOrders(route.params.roundId);
  return (
    <WithItem {...route.params}>
      {(item) => (
        <Screen title={item.name} onRefresh={() => query.refetch()}>
          <QueryView query={query}>{(orders) => <Options {...{ item, orders }} />}</QueryView>
        </Screen>
      )}
    </WithItem>
  );
}
