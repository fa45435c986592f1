import { withNamesakeNumber } from "@yearbook/common/rules/names";
import { variantName } from "@yearbook/common/rules/printer/lists";
import type { HandOut } from "@yearbook/common/schemas/printer";
import { Text, View } from "react-native";
import { useMoney } from "../../hooks/account/useMoney";
import { usePrinterText } from "../../translations/printer";
import { Touchable } from "../../components/buttons/Touchable";
import { TickMark } from "../../components/inputs/TickMark";
import { Body, Caption, Title } from "../../components/text/Typography";

/** Surname first, as the list is sorted. */
export const listedName = ({ surname, firstName, namesakeNumber }: HandOut) =>
  withNamesakeNumber([surname, firstName].filter(Boolean).join(", "), namesakeNumber);

interface Props {
  person: HandOut;
  isDone: boolean;
  onToggle: () => unknown;
}

/** What one person gets. The whole card is the tick box. */
export function ParcelCard({ person, isDone, onToggle }: Props) {
  const t = usePrinterText();
  const money = useMoney();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={onToggle}
      className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 shadow-sm ${isDone ? "bg-success-soft" : "bg-card"}`}
    >
      <View className="flex-1 gap-1">
        <Title className="text-left" style={{ writingDirection: "ltr" }}>
          {listedName(person)}
        </Title>
        {person.kind !== "member" && <Caption>{t(`handOut.${person.kind}`)}</Caption>}
        {person.orders.map((order) => {
          const line = variantName(order);
          const isGivenEarlier = order.handedOut && !isDone;
          return (
            <Body key={order.id} tone={isGivenEarlier ? "success" : "ink"}>
              <Text className={order.quantity > 1 ? "font-extrabold" : "font-normal"}>
                {order.quantity} ×
              </Text>{" "}
              {isGivenEarlier ? t("handOut.lineDone", { line }) : line}
            </Body>
          );
        })}
      </View>
      <View className="items-end gap-1">
        <TickMark value={isDone} size={32} tone="success" />
        <Caption>{money(person.sumCents)}</Caption>
      </View>
    </Touchable>
  );
}
