import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { postInputSchema, threadInputSchema } from "@yearbook/common/schemas/forum";
import type { z } from "zod";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { useEditForm, type Edit } from "../../hooks/forms/useEditForm";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { useForumText } from "../../translations/forum";
import { useKitText } from "../../translations/kit";
import type { Words } from "./UnsentCard";

interface Props {
  /** With a title, they are those of a thread that is not sent yet. */
  words: Words;
  onSave: (words: Words, edit: Edit<Words>) => Promise<unknown>;
  onClose: () => void;
}

export function EditPostSheet({ words: { title, body = "" }, onSave, onClose }: Props) {
  const t = useForumText();
  const kit = useKitText();
  const schema: z.ZodType<Words, Words> = title ? threadInputSchema : postInputSchema;
  const form = useEditForm(
    schema,
    { title, body },
    { fields: { title: t("title"), body: t("firstPost") } },
  );
  const close = useWhileShown(onClose);
  const save = form.submit(async (words, edit) => {
    await onSave(words, edit);
    close();
  });

  return (
    <Sheet
      title={t("editPost")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}
    >
      {!!title && (
        <TextField form={form} name="title" label={t("title")} limit={FORUM_LIMITS.titleLength} />
      )}
      <TextField
        form={form}
        name="body"
        label={t("firstPost")}
        hideLabel={!title}
        multiline
        limit={FORUM_LIMITS.postLength}
      />
    </Sheet>
  );
}
