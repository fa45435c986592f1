import { SAMPLE_LIMITS } from "@yearbook/common/limits/samples";
import {
  SAMPLE_STATUSES,
  sampleResponseSchema,
  type SampleRequest,
} from "@yearbook/common/schemas/samples";
import { useEffect } from "react";
import { showToast } from "../../hooks/prompts/toast";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { ChoiceField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useRespondToSample } from "../../hooks/clothing/useSamples";
import { useKitText } from "../../translations/kit";
import { useSamplesText } from "../../translations/samples";

interface Props {
  request: SampleRequest;
  onClose: () => void;
}

export function SampleResponseSheet({ request, onClose }: Props) {
  const { id, school, status, note } = request;
  const t = useSamplesText();
  const kit = useKitText();
  const respond = useRespondToSample();
  const hasResponse = status !== "requested";
  const close = useWhileShown(onClose);
  const form = useEditForm(sampleResponseSchema, request, {
    valuesOf: ({ status, note }) => ({ status: status === "requested" ? "shipped" : status, note }),
    fields: {
      status: {
        label: t("operator.status"),
        show: (value) => (value ? t(`statuses.${value}`) : ""),
      },
      note: t("operator.note"),
    },
  });
  // A tracking number belongs to "shipped", and a reason to "rejected".
  const { watch, getFieldState, setValue } = form;
  const chosen = watch("status");
  useEffect(() => {
    if (hasResponse && !getFieldState("note").isDirty)
      setValue("note", chosen === status ? note : "");
  }, [chosen, hasResponse, status, note, getFieldState, setValue]);
  const save = form.submit(async (_, { whole }) => {
    await respond.mutateAsync({ params: { id }, body: whole });
    showToast(kit("saved"));
    close();
  });

  return (
    <Sheet
      title={school}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t("operator.tell")} onPress={save} />}
    >
      <ChoiceField
        form={form}
        name="status"
        label={t("operator.status")}
        choices={SAMPLE_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
      />
      <TextField
        form={form}
        name="note"
        label={t("operator.note")}
        hint={t("operator.noteHint")}
        optional
        multiline
        lines={2}
        limit={SAMPLE_LIMITS.noteLength}
      />
    </Sheet>
  );
}
