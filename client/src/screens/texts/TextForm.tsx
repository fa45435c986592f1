import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { refusalText } from "@yearbook/common/refusals/refusal";
import { textInputSchema, textKindSchema, type TextEntry } from "@yearbook/common/schemas/media";
import { useEffect, useEffectEvent } from "react";
import type { z } from "zod";
import { ChoiceField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { isUnderWay } from "../../hooks/api/useWrites";
import { useEditForm, type Edit } from "../../hooks/forms/useEditForm";
import { useDocumentUpload } from "../../hooks/yearbook/useDocumentUpload";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";
import { useTextsText } from "../../translations/texts";
import { DocumentField } from "./DocumentField";

type Values = z.output<typeof textInputSchema>;

interface Props {
  text?: TextEntry;
  onSave: (values: Values, edit: Edit<Values>) => Promise<unknown>;
}

const BLANK = { title: "", kind: "courseReport", body: "", fileId: null, fileName: null } as const;

export function TextForm({ text, onSave }: Props) {
  const t = useTextsText();
  const kit = useKitText();
  const saved = text ?? BLANK;
  const { upload, pick, discard } = useDocumentUpload(text?.id, [saved]);
  const isUploading = !!upload && isUnderWay(upload);
  const schema = textInputSchema.refine((values) => values.body || values.fileId, {
    path: ["body"],
    params: { text: refusalText("text_is_empty", useLanguage()) },
  });
  const nameOf = (id: string) =>
    id === upload?.savedId ? upload.file.name : (saved.fileName ?? "");
  const form = useEditForm(schema, saved, {
    valuesOf: ({ title, kind, body, fileId }) => ({ title, kind, body: body ?? "", fileId }),
    fields: {
      title: t("title"),
      kind: { label: t("kind"), show: (kind) => t(`kinds.${kind}`) },
      body: t("body"),
      fileId: { label: t("document"), show: (id) => (id ? nameOf(id) : "") },
    },
  });
  const fileId = form.watch("fileId");

  const attach = useEffectEvent((id: string) => {
    form.setValue("fileId", id, { shouldDirty: true });
    form.clearErrors("body");
    if (form.getValues("title")) return;
    const stem = nameOf(id).replace(/\.\w+$/, "");
    form.setValue("title", stem, { shouldDirty: true, shouldValidate: true });
  });
  const uploadedId = upload?.savedId;
  useEffect(() => {
    if (uploadedId) attach(uploadedId);
  }, [uploadedId]);

  // Whoever leaves has saved or discarded what the form showed. An upload under way goes on.
  const leave = useEffectEvent(() => isUploading || discard());
  useEffect(() => () => void leave(), []);

  function remove() {
    void discard();
    form.setValue("fileId", null, { shouldDirty: true });
  }

  const kinds = textKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }));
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
      <DocumentField
        name={fileId ? nameOf(fileId) : undefined}
        upload={upload}
        onPick={pick}
        onRemove={remove}
      />
    </Screen>
  );
}
