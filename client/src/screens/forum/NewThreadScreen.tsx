import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { threadInputSchema } from "@yearbook/common/schemas/forum";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { useForm } from "../../hooks/forms/useForm";
import { useStartThread } from "../../hooks/messages/useForum";
import { useOnRemoval } from "../../hooks/messages/useOnRemoval";
import type { ScreenProps } from "../../routes/types";
import { useForumText } from "../../translations/forum";

export default function NewThreadScreen({ navigation }: ScreenProps<"NewThread">) {
  const t = useForumText();
  const enqueue = useStartThread();
  const form = useForm(threadInputSchema, { title: "", body: "" });
  const start = form.submit(async (body) => {
    await enqueue({ body });
    navigation.popTo("Tabs", { screen: "Forum" });
  });
  // It will be refused, and the notice of that keeps the text.
  useOnRemoval(() => form.formState.isDirty && enqueue({ body: form.getValues() }));

  return (
    <Screen footer={<SubmitButton form={form} label={t("start")} onPress={start} />}>
      <TextField form={form} name="title" label={t("title")} limit={FORUM_LIMITS.titleLength} />
      <TextField
        form={form}
        name="body"
        label={t("firstPost")}
        optional
        multiline
        lines={6}
        limit={FORUM_LIMITS.postLength}
      />
    </Screen>
  );
}
