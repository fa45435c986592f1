import { mdiPackageVariant } from "@mdi/js";
import type { SampleRequest } from "@yearbook/common/schemas/samples";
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
import { NotHandled } from "./NotHandled";

const removalOf = ({ status }: SampleRequest) => (status === "requested" ? "withdraw" : "delete");

export default function SamplesScreen({ navigation }: ScreenProps<"Samples">) {
  const t = useSamplesText();
  const { timeZone } = useCurrentClass();
  const samples = useSamples();
  const withdrawal = useWithdrawSample();
  const hasRequests = !!samples.data?.items.length;
  const isHandled = samples.data?.handled !== false;
  const ask = { label: t("request"), onPress: () => navigation.navigate("RequestSample") };

  async function remove(request: SampleRequest) {
    const verb = removalOf(request);
    const question = { title: t(`${verb}Title`), message: t(`${verb}Message`), action: t(verb) };
    if (await confirm({ ...question, destructive: true })) {
      await withdrawal.run({ params: { id: request.id } });
    }
  }

  return (
    <ListScreen
      query={samples}
      items={samples.data?.items}
      keyOf={({ id }) => id}
      header={hasRequests && <Body tone="muted">{t(isHandled ? "intro" : "notHandled")}</Body>}
      renderItem={(request) => (
        <SampleCard request={request} timeZone={timeZone}>
          <Button
            compact
            variant="destructive"
            label={t(removalOf(request))}
            onPress={() => remove(request)}
          />
        </SampleCard>
      )}
      empty={
        isHandled ? (
          <EmptyState
            icon={mdiPackageVariant}
            title={t("emptyTitle")}
            text={t("intro")}
            action={ask}
          />
        ) : (
          <NotHandled />
        )
      }
      footer={hasRequests && isHandled && <Button {...ask} />}
    />
  );
}
