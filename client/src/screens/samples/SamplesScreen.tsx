import { mdiPackageVariant } from "@mdi/js";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { confirm } from "../../hooks/prompts/confirm";
import { SampleCard } from "../../components/samples/SampleCard";
import { Body } from "../../components/text/Typography";
import { useSamples, useWithdrawSample } from "../../hooks/clothing/useSamples";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useSamplesText } from "../../translations/samples";

export default function SamplesScreen({ navigation }: ScreenProps<"Samples">) {
  const t = useSamplesText();
  const { timeZone } = useCurrentClass();
  const samples = useSamples();
  const withdrawal = useWithdrawSample();
  const hasRequests = !!samples.data?.items.length;
  const ask = { label: t("request"), onPress: () => navigation.navigate("RequestSample") };

  async function withdraw(id: string) {
    const question = { title: t("withdrawTitle"), message: t("withdrawMessage") };
    if (await confirm({ ...question, action: t("withdraw"), destructive: true })) {
      await withdrawal.run({ params: { id } });
    }
  }

  return (
    <ListScreen
      query={samples}
      items={samples.data?.items}
      keyOf={({ id }) => id}
      header={hasRequests && <Body tone="muted">{t("intro")}</Body>}
      renderItem={(request) => (
        <SampleCard request={request} timeZone={timeZone}>
          {request.status === "requested" && (
            <Button
              compact
              variant="destructive"
              label={t("withdraw")}
              onPress={() => withdraw(request.id)}
            />
          )}
        </SampleCard>
      )}
      empty={
        <EmptyState
          icon={mdiPackageVariant}
          title={t("emptyTitle")}
          text={t("intro")}
          action={ask}
        />
      }
      footer={hasRequests && <Button {...ask} />}
    />
  );
}
