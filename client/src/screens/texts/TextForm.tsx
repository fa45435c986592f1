import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { refusalText } from "@yearbook/common/refusals/refusal";
import { textInputSchema, textKindSchema, type TextEntry } from "@yearbook/common/schemas/media";
import { useState } from "react";
import type { z } from "zod";
import { ChoiceField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { useForm } from "../../hooks/forms/useForm";
import { useDocumentUpload } from "../../hooks/yearbook/useTexts";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";
import { useTextsText } from "../../translations/texts";
import { DocumentField, type Attachment } from "./DocumentField";

interface Props {
  text?: TextEntry;
  onSave: (body: z.output<typeof textInputSchema>) => Promise<unknown>;
}

export function TextForm({ text, onSave }: Props) {
  const t = useTextsText();
  const kit = useKitText();
  const upload = useDocumentUpload();
  const { title = "", kind = "courseReport", body, fileId = null, fileName } = text ?? {};
  const [document, setDocument] = useState(fileId ? { id: fileId, name: fileName ?? "" } : null);
  const schema = textInputSchema.refine((values) => values.body || values.fileId, {
    path: ["body"],
    params: { text: refusalText("text_is_empty", useLanguage()) },
  });
  const form = useForm(schema, { title, kind, body: body ?? "", fileId });

  function attach(picked: Attachment | null) {
    setDocument(picked);
    form.setValue("fileId", picked?.id ?? null, { shouldDirty: true });
    if (!picked) return;
    form.clearErrors("body");
    if (form.getValues("title")) return;
    const stem = picked.name.replace(/\.\w+$/, "");
    form.setValue("title", stem, { shouldDirty: true, shouldValidate: true });
  }

  const kinds = textKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }));
  const isUploading = upload.progress !== undefined;
  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label={kit("save")}
          disabled={isUploading}
          onPress={form.submit(onSave)}
        />
      }
    >
      <TextField form={form} name="title" label={t("title")} />
      <ChoiceField form={form} name="kind" label={t("kind")} choices={kinds} />
      <TextField
        form={form}
        name="body"
        label={t("body")}
        hint={t("bodyHint")}
        multiline
        lines={7}
        limit={MEDIA_LIMITS.textBodyLength}
      />
      <DocumentField upload={upload} value={document} onChange={attach} />
    </Screen>
  );
}
