import { QUOTE_LIMITS } from "@yearbook/common/limits/quotes";
import { quoteInputSchema } from "@yearbook/common/schemas/quotes";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { useForm } from "../../hooks/forms/useForm";
import { useAddQuote } from "../../hooks/yearbook/useQuotes";
import type { ScreenProps } from "../../routes/types";
import { useQuotesText } from "../../translations/quotes";

export default function NewQuoteScreen({ navigation }: ScreenProps<"NewQuote">) {
  const t = useQuotesText();
  const adding = useAddQuote();
  const form = useForm(quoteInputSchema, { text: "", speaker: "", subject: "" });
  const save = form.submit(async (body) => {
    await adding.mutateAsync({ body });
    // By likes the new quote would be out of sight.
    navigation.popTo("Quotes", { sort: "newest" });
  });

  return (
    <Screen footer={<SubmitButton form={form} label={t("add")} onPress={save} />}>
      <TextField
        form={form}
        name="text"
        label={t("text")}
        multiline
        limit={QUOTE_LIMITS.textLength}
      />
      <TextField form={form} name="speaker" label={t("speaker")} autoCapitalize="words" />
      <TextField form={form} name="subject" label={t("subject")} optional onSubmitEditing={save} />
    </Screen>
  );
}
