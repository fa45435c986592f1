import { mdiCalendarClock, mdiChevronRight, mdiLock } from "@mdi/js";
import { View } from "react-native";
import { Card } from "../../../components/cards/Card";
import { Notice } from "../../../components/feedback/Notice";
import { Icon } from "../../../components/icons/Icon";
import { Caption, Title } from "../../../components/text/Typography";
import type { Ordering } from "../../../hooks/clothing/useRound";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useFormats } from "../useFormats";
import { Countdown } from "./Countdown";

interface Props {
  ordering: Ordering;
  /** Leads to the deadline's own screen. */
  onPress?: () => void;
}

export function RoundCard({ ordering: { phase, deadline }, onPress }: Props) {
  const t = useClothingText();
  const { when } = useFormats();
  const { isOrganiser } = useCurrentClass();
  if (phase === "open") return <Countdown {...{ deadline, onPress }} />;
  if (phase === "closed") {
    return (
      <Card onPress={onPress}>
        <View className="flex-row items-center gap-3">
          <Icon path={mdiLock} size={28} />
          <View className="flex-1">
            <Title>{t("round.closed")}</Title>
            <Caption>{t("round.closedSince", { when: when(deadline) })}</Caption>
          </View>
          {onPress && <Icon path={mdiChevronRight} tone="muted" />}
        </View>
      </Card>
    );
  }
  if (phase === "loading") return null;
  return (
    <Notice
      icon={mdiCalendarClock}
      title={t("round.notOpened")}
      text={t(isOrganiser ? "round.notOpenedOrganiser" : "round.notOpenedStudent")}
    />
  );
}
