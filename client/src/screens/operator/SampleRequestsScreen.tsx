import { mdiPackageVariantClosed } from "@mdi/js";
import { deviceTimeZone } from "@yearbook/common/rules/timeZones";
import {
  SAMPLE_STATUSES,
  type SampleRequest,
  type SampleStatus,
} from "@yearbook/common/schemas/samples";
import { useState } from "react";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { ListScreen } from "../../components/screen/ListScreen";
import { SampleCard } from "../../components/samples/SampleCard";
import { useAllSamples } from "../../hooks/clothing/useSamples";
import { useSamplesText } from "../../translations/samples";
import { SampleResponseSheet } from "./SampleResponseSheet";

export default function SampleRequestsScreen() {
  const t = useSamplesText();
  const samples = useAllSamples();
  const [shownStatus, setShownStatus] = useState<SampleStatus>("requested");
  const [respondingTo, setRespondingTo] = useState<SampleRequest>();
  const having = (wanted: SampleStatus) =>
    samples.data?.items.filter(({ status }) => status === wanted) ?? [];
  const timeZone = deviceTimeZone();

  return (
    <>
      <ListScreen
        query={samples}
        items={having(shownStatus)}
        keyOf={({ id }) => id}
        pinned={
          <ChoiceChips
            scroll
            hideLabel
            label={t("operator.show")}
            choices={SAMPLE_STATUSES.map((value) => ({
              value,
              label: `${t(`statuses.${value}`)} ${having(value).length}`,
            }))}
            value={shownStatus}
            onChange={setShownStatus}
          />
        }
        renderItem={(request) => (
          <SampleCard showSchool request={request} timeZone={timeZone}>
            <Button
              compact
              variant="outlined"
              label={t("operator.answer")}
              aria-label={t("operator.answerFor", { school: request.school })}
              onPress={() => setRespondingTo(request)}
            />
          </SampleCard>
        )}
        empty={
          <EmptyState
            icon={mdiPackageVariantClosed}
            title={t("operator.empty")}
            text={t("operator.emptyText")}
          />
        }
      />
      {respondingTo && (
        <SampleResponseSheet request={respondingTo} onClose={() => setRespondingTo(undefined)} />
      )}
    </>
  );
}
