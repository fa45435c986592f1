import { useNavigation } from "@react-navigation/native";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { backPrintNameSchema, type Answer } from "@yearbook/common/schemas/orders";
import { z } from "zod";
import { QueryView } from "../../../components/feedback/QueryView";
import { showToast } from "../../../hooks/prompts/toast";
import { ToggleField } from "../../../components/fields/ChoiceFields";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { TextField } from "../../../components/fields/TextField";
import { Screen } from "../../../components/screen/Screen";
import { Body } from "../../../components/text/Typography";
import { useAnswer, useUpdateAnswer } from "../../../hooks/clothing/useOrders";
import { useEditForm } from "../../../hooks/forms/useEditForm";
import { useMe } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";

const schema = z
  .discriminatedUnion("isPrinted", [
    z.object({ isPrinted: z.literal(true), name: backPrintNameSchema }),
    z.object({ isPrinted: z.literal(false), name: z.string() }),
  ])
  .transform(({ isPrinted, name }) => ({ backPrintName: isPrinted ? name : null }));

function BackPrintForm({ answer }: { answer: Answer }) {
  const t = useClothingText();
  const kit = useKitText();
  const navigation = useNavigation();
  const update = useUpdateAnswer();
  const { displayName } = useMe();
  const form = useEditForm(schema, answer, {
    valuesOf: ({ backPrintName }) => ({
      isPrinted: backPrintName !== null,
      name: backPrintName ?? displayName,
    }),
    fields: { isPrinted: t("backPrint.print"), name: t("backPrint.name") },
  });
  const save = form.submit(async (_, { whole }) => {
    await update.mutateAsync({ body: whole });
    showToast(kit("saved"));
    navigation.goBack();
  });
  return (
    <Screen footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}>
      <Body>{t("backPrint.intro")}</Body>
      <ToggleField form={form} name="isPrinted" label={t("backPrint.print")} />
      {form.watch("isPrinted") && (
        <TextField
          form={form}
          name="name"
          label={t("backPrint.name")}
          limit={CLOTHING_LIMITS.backPrintLength}
          autoCorrect={false}
          onSubmitEditing={save}
        />
      )}
    </Screen>
  );
}

export default function BackPrintScreen() {
  return <QueryView query={useAnswer()}>{(answer) => <BackPrintForm answer={answer} />}</QueryView>;
}
