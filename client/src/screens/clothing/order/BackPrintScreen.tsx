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
import { useForm } from "../../../hooks/forms/useForm";
import { useMe } from "../../../hooks/account/useSession";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";

const schema = z.discriminatedUnion("isPrinted", [
  z.object({ isPrinted: z.literal(true), name: backPrintNameSchema }),
  z.object({ isPrinted: z.literal(false), name: z.string() }),
]);

function BackPrintForm({ backPrintName }: Answer) {
  const t = useClothingText();
  const kit = useKitText();
  const navigation = useNavigation();
  const update = useUpdateAnswer();
  const { displayName } = useMe();
  const form = useForm(schema, {
    isPrinted: backPrintName !== null,
    name: backPrintName ?? displayName,
  });
  const save = form.submit(async ({ isPrinted, name }) => {
    await update.mutateAsync({ body: { backPrintName: isPrinted ? name : null } });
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
  return <QueryView query={useAnswer()}>{(answer) => <BackPrintForm {...answer} />}</QueryView>;
}
