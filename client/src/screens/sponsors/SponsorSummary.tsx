import { mdiBookOutline, mdiStoreOutline } from "@mdi/js";
import { formatEuros } from "@yearbook/common/rules/money";
import type { SponsorTotals } from "@yearbook/common/schemas/sponsors";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { Badge } from "../../components/feedback/Badge";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Caption, Display, Label } from "../../components/text/Typography";
import { useLanguage } from "../../translations/i18n";
import { useSponsorsText } from "../../translations/sponsors";

export function SponsorSummary({ count, totalCents, paidCents, copies }: SponsorTotals) {
  const t = useSponsorsText();
  const language = useLanguage();
  const paid = t("paidPart", { amount: formatEuros(paidCents, language) });
  return (
    <Card surface="raised">
      <View>
        <Caption>{t("raised")}</Caption>
        <Display>{formatEuros(totalCents, language)}</Display>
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
