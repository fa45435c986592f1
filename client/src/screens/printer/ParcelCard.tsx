import { withNamesakeNumber } from "@yearbook/common/rules/names";
import { CHANGE_WORDS } from "@yearbook/common/rules/printer/changeWords";
import { variantName } from "@yearbook/common/rules/printer/lists";
import type { HandOut } from "@yearbook/common/schemas/printer";
import { Text, View } from "react-native";
import { Touchable } from "../../components/buttons/Touchable";
import { Card } from "../../components/cards/Card";
import { TickMark } from "../../components/inputs/TickMark";
import { Body, Caption, Label, Title } from "../../components/text/Typography";
import { useMoney } from "../../hooks/account/useMoney";
import { isHandedOut, type Line } from "../../hooks/clothing/useHandOuts";
import { useLanguage } from "../../translations/i18n";
import { usePrinterText } from "../../translations/printer";

/** Surname first, as the list is sorted. */
export const listedName = ({ surname, firstName, namesakeNumber }: HandOut) =>
  withNamesakeNumber([surname, firstName].filter(Boolean).join(", "), namesakeNumber);

function LineText({ line, isAwaited }: { line: Line; isAwaited: boolean }) {
  const t = usePrinterText();
  const { quoted } = CHANGE_WORDS[useLanguage()];
  return (
    <View className="shrink grow">
      <Body>
        <Text className={line.quantity > 1 ? "font-extrabold" : "font-normal"}>
          {line.quantity} ×
        </Text>{" "}
        {variantName(line)}
      </Body>
      {!!line.personalText && <Label>{quoted(line.personalText)}</Label>}
      {isAwaited && <Caption tone="warn">{t("handOut.awaited")}</Caption>}
    </View>
  );
}

interface Props {
  person: HandOut;
  /** Items that a part delivery has not brought. */
  awaitedIds: string[];
  onTick: (lines: Line[], handedOut: boolean) => unknown;
}

/** What one person gets. Their name ticks all that has arrived, and each of several lines itself. */
export function ParcelCard({ person, awaitedIds, onTick }: Props) {
  const t = usePrinterText();
  const money = useMoney();
  const { orders, kind, sumCents } = person;
  const isDone = isHandedOut(person);
  const isAwaited = (line: Line) => !line.handedOut && awaitedIds.includes(line.itemId);
  const arrived = orders.filter((line) => !isAwaited(line));
  const meant = arrived.length > 0 ? arrived : orders;
  const mark = isDone || (orders.some((line) => line.handedOut) && "mixed");
  const only = orders.length === 1 && orders[0];
  const about = [kind !== "member" && t(`handOut.${kind}`), money(sumCents)];

  return (
    <Card flush surface={isDone ? "success" : "card"}>
      <Touchable
        role="checkbox"
        aria-checked={mark}
        onPress={() => onTick(meant, !meant.every((line) => line.handedOut))}
        className="flex-row items-center gap-3 rounded-2xl px-4 py-3"
      >
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Title className="shrink text-left" style={{ writingDirection: "ltr" }}>
              {listedName(person)}
            </Title>
            <Caption className="shrink">{about.filter(Boolean).join(" · ")}</Caption>
          </View>
          {only && <LineText line={only} isAwaited={isAwaited(only)} />}
        </View>
        <TickMark value={mark} size={32} tone="success" />
      </Touchable>
      {!only && (
        <View
          role="group"
          aria-label={listedName(person)}
          className="mx-4 border-t border-canvas pb-2 pt-1"
        >
          {orders.map((line) => (
            <Touchable
              key={line.id}
              role="checkbox"
              aria-checked={line.handedOut}
              onPress={() => onTick([line], !line.handedOut)}
              className="min-h-11 flex-row items-center gap-3 rounded-xl py-1 pr-1"
            >
              <LineText line={line} isAwaited={isAwaited(line)} />
              <TickMark value={line.handedOut} size={24} tone="success" />
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}
