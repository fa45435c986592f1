import { SAMPLE_LIMITS } from "@yearbook/common/limits/samples";
import { SAMPLE_LINES, newSampleSchema, type SampleLine } from "@yearbook/common/schemas/samples";
import { View } from "react-native";
import { RowGroup } from "../../components/cards/RowGroup";
import { showToast } from "../../hooks/prompts/toast";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { useField } from "../../components/fields/useField";
import { Labelled } from "../../components/inputs/Labelled";
import { Toggle } from "../../components/inputs/Toggle";
import { Screen } from "../../components/screen/Screen";
import { useForm } from "../../hooks/forms/useForm";
import { useRequestSample, useSamples } from "../../hooks/clothing/useSamples";
import type { ScreenProps } from "../../routes/types";
import { useSamplesText } from "../../translations/samples";
import { NotHandled } from "./NotHandled";

export default function RequestSampleScreen({ navigation }: ScreenProps<"RequestSample">) {
  const t = useSamplesText();
  const { items: earlier = [], handled } = useSamples().data ?? {};
  const request = useRequestSample();
  const form = useForm(newSampleSchema, { address: "" });
  const chosen = useField({ form, name: "line" });
  const isAwaited = (wanted: SampleLine) =>
    earlier.some(({ line, status }) => line === wanted && status === "requested");

  const send = form.submit(async (body) => {
    await request.mutateAsync({ body });
    showToast(t("sent"));
    navigation.popTo("Samples");
  });

  if (handled === false)
    return (
      <Screen>
        <NotHandled />
      </Screen>
    );
  return (
    <Screen footer={<SubmitButton form={form} label={t("send")} onPress={send} />}>
      <Labelled label={t("line")} error={chosen.error}>
        <View role="radiogroup" aria-label={t("line")}>
          <RowGroup>
            {SAMPLE_LINES.map((line) => (
              <Toggle
                key={line}
                inset
                kind="radio"
                label={t(`lines.${line}`)}
                detail={isAwaited(line) ? t("waiting") : t(`lineDetails.${line}`)}
                disabled={isAwaited(line)}
                value={chosen.value === line}
                onChange={() => chosen.onChange(line)}
              />
            ))}
          </RowGroup>
        </View>
      </Labelled>
      <TextField
        form={form}
        name="address"
        label={t("address")}
        placeholder={t("addressExample")}
        hint={t("addressHint")}
        autoComplete="street-address"
        multiline
        limit={SAMPLE_LIMITS.addressLength}
      />
    </Screen>
  );
}
