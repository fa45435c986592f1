import { mdiBookOutline, mdiCheck, mdiClockOutline } from "@mdi/js";
import type { Sponsor } from "@yearbook/common/schemas/sponsors";
import { View } from "react-native";
import { useMoney } from "../../hooks/account/useMoney";
import { Card } from "../../components/cards/Card";
import { Badge } from "../../components/feedback/Badge";
import { Caption, Title } from "../../components/text/Typography";
import { useSponsorsText } from "../../translations/sponsors";

export function SponsorCard({ sponsor, onPress }: { sponsor: Sponsor; onPress: () => unknown }) {
  const t = useSponsorsText();
  const money = useMoney();
  const details = [t(`adSizes.${sponsor.adSize}`), sponsor.contact].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Title className="max-w-full">{sponsor.name}</Title>
          <Title>{money(sponsor.amountCents)}</Title>
        </View>
        <Caption>{details.join(" · ")}</Caption>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {sponsor.paid ? (
          <Badge mood="success" icon={mdiCheck} label={t("paid")} />
        ) : (
          <Badge mood="warn" icon={mdiClockOutline} label={t("unpaid")} />
        )}
        {sponsor.wantsCopy && <Badge icon={mdiBookOutline} label={t("wantsCopy")} />}
      </View>
    </Card>
  );
}
