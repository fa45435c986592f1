import { mdiChevronRight } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { DAY, MINUTE } from "@yearbook/common/rules/durations";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Icon } from "../../components/icons/Icon";
import { Caption, Title } from "../../components/text/Typography";
import { useCollection } from "../../hooks/clothing/useCollection";
import { useAnswer } from "../../hooks/clothing/useOrders";
import { useOrdering } from "../../hooks/clothing/useRound";
import { useServerNow } from "../../hooks/api/useServerNow";
import { useClothingText } from "../../translations/clothing";
import { ItemThumb } from "./ItemThumb";
import { useFormats } from "./useFormats";

/** Further ahead, a weekday alone could mean this week's. */
const WEEKDAY_REACH = 6 * DAY;

/** "Order by Friday 20:00", until the person has answered. Otherwise nothing. */
export function OrderNudge() {
  const t = useClothingText();
  const navigation = useNavigation();
  const { when } = useFormats();
  const now = useServerNow(MINUTE);
  const { phase, deadline } = useOrdering();
  const answer = useAnswer().data;
  const item = useCollection().data?.find(({ withdrawn }) => !withdrawn);
  if (phase !== "open" || answer?.state !== "noAnswer" || !item) return null;

  const style = Date.parse(deadline) - now < WEEKDAY_REACH ? "weekday" : "short";
  return (
    <Card
      surface="accent"
      onPress={() => navigation.navigate("Tabs", { screen: "Clothing" }, { pop: true })}
    >
      <View className="flex-row items-center gap-3">
        <ItemThumb item={item} />
        <View className="flex-1">
          <Title>{t("nudge.title", { when: when(deadline, style) })}</Title>
          <Caption>{t("nudge.text")}</Caption>
        </View>
        <Icon path={mdiChevronRight} tone="muted" />
      </View>
    </Card>
  );
}
