import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { splitAtAbi } from "@yearbook/common/rules/prints/mottoParts";
import { NAMES_LAYOUTS, type LetteringStyle } from "@yearbook/common/schemas/artwork";
import { StylePicker } from "../../../components/clothing/StylePicker";
import { ChoiceField, ToggleField } from "../../../components/fields/ChoiceFields";
import { TextField } from "../../../components/fields/TextField";
import { useClassMotto } from "../../../hooks/mottos/useClassMotto";
import type { Words } from "../../../hooks/prints/useLettering";
import { usePrintsText } from "../../../translations/prints";
import type { PrintForm } from "./usePrintForm";

function StyleFields({ form, words }: { form: PrintForm; words: Words }) {
  const t = usePrintsText();
  const { style, accent } = form.watch();
  const choose = (chosen: LetteringStyle) => form.setValue("style", chosen, { shouldDirty: true });
  const parts = splitAtAbi(words.text.trim());
  if (parts.length === 0) return null;
  return (
    <>
      <StylePicker words={{ ...words, accent }} value={style} onChange={choose} />
      {parts.length > 1 && <ToggleField form={form} name="accent" label={t("editor.accent")} />}
    </>
  );
}

export function MottoFields({ form, isNewest }: { form: PrintForm; isNewest: boolean }) {
  const t = usePrintsText();
  const motto = useClassMotto();
  const { text = "", subline } = form.watch();
  const isOwn = text.trim() !== "";
  const whenEmpty = isNewest ? motto && t("editor.followsMotto") : t("editor.keepsMotto");
  return (
    <>
      <TextField
        form={form}
        name="text"
        label={t("editor.text")}
        placeholder={isNewest ? motto?.text : undefined}
        hint={(!isOwn && whenEmpty) || undefined}
      />
      {isOwn && (
        <TextField
          optional
          form={form}
          name="subline"
          label={t("editor.subline")}
          limit={IDEA_LIMITS.sublineLength}
        />
      )}
      <StyleFields
        form={form}
        words={isOwn || !motto ? { text, subline } : { text: motto.text, subline: motto.subline }}
      />
    </>
  );
}

export function NamesFields({ form }: { form: PrintForm }) {
  const t = usePrintsText();
  return (
    <>
      <ChoiceField
        form={form}
        name="layout"
        label={t("editor.layout")}
        choices={NAMES_LAYOUTS.map((value) => ({ value, label: t(`layouts.${value}`) }))}
      />
      <TextField optional form={form} name="heading" label={t("editor.heading")} />
      <StyleFields form={form} words={{ text: form.watch("heading") ?? "" }} />
    </>
  );
}
