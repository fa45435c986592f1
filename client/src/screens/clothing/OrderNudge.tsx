import { mdiChevronRight } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { DAY, MINUTE } from "@yearbook/common/rules/durations";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Icon } from "../../components/icons/Icon";
import { Caption, Title } from "../../components/text/Typography";
import { useCollection } from "../../hooks/clothing/useCollection";
import { useParticipation, useMyOrders } from "../../hooks/clothing/useOrders";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useServerNow } from "../../hooks/api/useServerNow";
import { useClothingText } from "../../translations/clothing";
import { ItemThumb } from "./ItemThumb";
import { hindranceOf } from "./offer";
import { useUnavailableText, withItems } from "./order/lines";
import { useFormats } from "./useFormats";

/** Further ahead, a weekday alone could mean this week's. */
const WEEKDAY_REACH = 6 * DAY;

interface CardProps {
  item: ClothingItem;
  title: string;
  text: string;
  surface: "accent" | "warn";
  onPress: () => void;
}

function NudgeCard({ item, title, text, ...card }: CardProps) {
  return (
    <Card {...card}>
      <View className="flex-row items-center gap-3">
        <ItemThumb item={item} />
        <View className="flex-1">
          <Title>{title}</Title>
          <Caption>{text}</Caption>
        </View>
        <Icon path={mdiChevronRight} tone="muted" />
      </View>
    </Card>
  );
}

/** What the person still has to do about clothing: order, or choose again. Otherwise nothing. */
export function OrderNudge() {
  const t = useClothingText();
  const navigation = useNavigation();
  const { when } = useFormats();
  const now = useServerNow(MINUTE);
  const { phase, deadline } = useOrdering();
  const participation = useParticipation().data;
  const items = useCollection().data ?? [];
  const unavailableText = useUnavailableText();
  const stranded = withItems(useMyOrders().data ?? [], items).find(unavailableText);
  if (deadline === null) return null;

  const by = when(deadline, Date.parse(deadline) - now < WEEKDAY_REACH ? "weekday" : "short");
  const openTab = () => navigation.navigate("Tabs", { screen: "Clothing" }, { pop: true });
  if (stranded) {
    const { item, order } = stranded;
    const edit = () => navigation.navigate("EditOrder", { orderId: order.id });
    return (
      <NudgeCard
        surface="warn"
        item={item}
        title={phase === "open" ? t("nudge.chooseAgain", { when: by }) : t("nudge.askOrganisers")}
        text={`${item.name}: ${unavailableText(stranded)}`}
        onPress={phase === "open" ? edit : openTab}
      />
    );
  }
  const item = items.find((candidate) => !hindranceOf(candidate));
  if (phase !== "open" || participation?.state !== "noAnswer" || !item) return null;
  return (
    <NudgeCard
      surface="accent"
      item={item}
      title={t("nudge.title", { when: by })}
      text={t("nudge.text")}
      onPress={openTab}
    />
  );
}
