import { mdiBookOutline, mdiStoreOutline } from "@mdi/js";
import type { SponsorTotals } from "@yearbook/common/schemas/sponsors";
import { View } from "react-native";
import { useMoney } from "../../hooks/account/useMoney";
import { Card } from "../../components/cards/Card";
import { Badge } from "../../components/feedback/Badge";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Caption, Display, Label } from "../../components/text/Typography";
import { useSponsorsText } from "../../translations/sponsors";

export function SponsorSummary({ count, totalCents, paidCents, copies }: SponsorTotals) {
  const t = useSponsorsText();
  const money = useMoney();
  const paid = t("paidPart", { amount: money(paidCents) });
  return (
    <Card surface="raised">
      <View>
        <Caption>{t("raised")}</Caption>
        <Display>{money(totalCents)}</Display>
      </View>
      <ProgressBar progress={paidCents / totalCents} label={paid} tone="success" track="card" />
      <Label tone="success">{paid}</Label>
      <View className="-mx-2.5 -mb-1 flex-row flex-wrap">
        <Badge icon={mdiStoreOutline} label={t("count", { count })} />
        <Badge icon={mdiBookOutline} label={t("copies", { count: copies })} />
      </View>
    </Card>
  );
}
