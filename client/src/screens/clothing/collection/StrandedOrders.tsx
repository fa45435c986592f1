import { useNavigation } from "@react-navigation/native";
import { optionsOf, type OptionKind } from "@yearbook/common/rules/clothing/options";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import type { NamedOrder } from "@yearbook/common/schemas/orders";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Swatch } from "../../../components/clothing/Swatch";
import { Notice } from "../../../components/feedback/Notice";
import { showToast } from "../../../hooks/prompts/toast";
import { Chip } from "../../../components/inputs/Chip";
import { Labelled } from "../../../components/inputs/Labelled";
import { confirm } from "../../../hooks/prompts/confirm";
import { Caption } from "../../../components/text/Typography";
import { useMoveOrders } from "../../../hooks/clothing/useCollection";
import { useOrdering } from "../../../hooks/clothing/useRound";
import { useClothingText } from "../../../translations/clothing";
import { available } from "../offer";
import { useOwnerName } from "../order/lines";

export function useOwnerList() {
  const ownerName = useOwnerName();
  return (orders: NamedOrder[]) => [...new Set(orders.map(ownerName))].join(", ");
}

interface Props {
  item: ClothingItem;
  kind: OptionKind;
  option: ItemOption;
  orders: NamedOrder[];
}

/** The orders that still use an unavailable size or colour, and the way to move them all. */
export function StrandedOrders({ item, kind, option, orders }: Props) {
  const t = useClothingText();
  const navigation = useNavigation();
  const isOpen = useOrdering().phase === "open";
  const moveOrders = useMoveOrders();
  const names = useOwnerList()(orders);
  const targets = available(optionsOf(item, kind));

  async function moveTo({ id, name }: ItemOption) {
    const isSure = await confirm({
      title: t("availability.moveTitle", { from: option.name, to: name }),
      message: t("availability.moveMessage", { names }),
      action: t("availability.move"),
    });
    const request = { params: { id: item.id, optionId: option.id }, body: { toOptionId: id } };
    if (isSure && (await moveOrders.run(request))) showToast(t("availability.moved", { name }));
  }

  return (
    <Notice
      mood="warn"
      title={t("availability.remaining", { count: orders.length, name: option.name })}
    >
      <View className="gap-2 pt-2">
        {isOpen && targets.length > 0 && (
          <Labelled label={t("availability.moveTo")}>
            <View className="flex-row flex-wrap gap-2">
              {targets.map((target) => (
                <Chip
                  key={target.id}
                  role="button"
                  label={target.name}
                  leading={kind === "colour" && <Swatch swatch={target.swatch} />}
                  onPress={() => moveTo(target)}
                />
              ))}
            </View>
          </Labelled>
        )}
        {!isOpen && (
          <>
            <Caption>{t("availability.reopenFirst")}</Caption>
            <Button
              variant="outlined"
              label={t("availability.toDeadline")}
              onPress={() => navigation.navigate("Deadline")}
            />
          </>
        )}
        <Caption>{names}</Caption>
      </View>
    </Notice>
  );
}
