import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { lookAlikeFinder } from "@yearbook/common/rules/mottos/likeness";
import { THEMES, THEME_KEYS } from "@yearbook/common/rules/mottos/themes";
import { LANGUAGES } from "@yearbook/common/schemas/basics";
import type { Motto, MottoFields } from "@yearbook/common/schemas/mottos";
import { useMemo, useState } from "react";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { showToast } from "../../hooks/prompts/toast";
import { leaveUnasked } from "../../hooks/forms/useLeaveGuard";
import { ChoiceField, MultiChoiceField, ToggleField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import { useCreateMotto, useRemoveMotto, useUpdateMotto } from "../../hooks/mottos/useCuration";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useStoredArchive } from "../../hooks/mottos/useMottos";
import type { ScreenProps } from "../../routes/types";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";
import { useMottosText } from "../../translations/mottos";
import { useOperatorText } from "../../translations/operator";
import { mottoFormSchema, mottoFormValues } from "./mottoForm";

const { titleLength, descriptionLength, tagLength, tagsPerMotto, keywordsPerMotto } = MOTTO_LIMITS;

interface FormProps {
  id: string | undefined;
  mottos: readonly Motto[];
  onDone: () => void;
}

function MottoForm({ id, mottos, onDone }: FormProps) {
  const t = useOperatorText();
  const kit = useKitText();
  const mottosText = useMottosText();
  const language = useLanguage();
  const [create, update, removal] = [useCreateMotto(), useUpdateMotto(), useRemoveMotto()];
  const listed = mottos.find((each) => each.id === id);
  // The form outlasts the entry's removal from the archive.
  const [motto, setMotto] = useState(listed);
  if (listed && listed !== motto) setMotto(listed);
  const blank: MottoFields = {
    title: "",
    description: "",
    tags: [],
    keywords: [],
    language,
    trademark: false,
    classic: false,
  };
  const form = useEditForm(mottoFormSchema, motto ?? blank, {
    valuesOf: mottoFormValues,
    fields: {
      title: t("fields.title"),
      description: t("fields.description"),
      tags: t("form.otherTags"),
      language: { label: t("fields.language"), show: (value) => mottosText(`languages.${value}`) },
      keywords: t("fields.keywords"),
      trademark: t("fields.trademark"),
      classic: t("fields.classic"),
      themes: {
        label: mottosText("themes"),
        show: (keys) => keys.map((key) => THEMES[key][language]).join(", "),
      },
    },
    explain: ({ path }) =>
      path[0] === "tags"
        ? t("form.tooManyTags", { count: tagsPerMotto, length: tagLength })
        : path[0] === "keywords"
          ? t("form.tooManyKeywords", { count: keywordsPerMotto, length: tagLength })
          : undefined,
  });

  const findLookAlikes = useMemo(
    () =>
      lookAlikeFinder(
        mottos.filter((other) => other.id !== id),
        ({ title }) => title,
      ),
    [mottos, id],
  );
  const title = form.watch("title");
  const lookAlikes = useMemo(() => findLookAlikes(title), [findLookAlikes, title]);

  const save = form.submit(async (body, { changes }) => {
    await (motto
      ? update.mutateAsync({ params: { id: motto.id }, body: changes })
      : create.mutateAsync({ body }));
    showToast(kit("saved"));
    onDone();
  });

  async function remove({ id, title }: Motto) {
    const question = { title: t("form.removeTitle", { title }), message: t("form.removeMessage") };
    if (!(await confirm({ ...question, action: t("form.remove"), destructive: true }))) return;
    if (!(await removal.run({ params: { id } }))) return;
    showToast(t("form.removed"));
    leaveUnasked(onDone);
  }

  return (
    <Screen
      title={motto ? undefined : t("add")}
      footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}
    >
      <TextField
        form={form}
        name="title"
        label={t("fields.title")}
        hint={t("form.titleHint")}
        limit={titleLength}
      />
      {lookAlikes.length > 0 && (
        <Notice
          mood="warn"
          title={t("form.lookAlikes")}
          text={lookAlikes.map((other) => other.title).join("\n")}
        />
      )}
      <TextField
        form={form}
        name="description"
        label={t("fields.description")}
        hint={t("form.descriptionHint")}
        multiline
        lines={5}
        limit={descriptionLength}
      />
      <MultiChoiceField
        form={form}
        name="themes"
        label={mottosText("themes")}
        hint={t("form.themesHint")}
        choices={THEME_KEYS.map((value) => ({ value, label: THEMES[value][language] }))}
      />
      <TextField
        form={form}
        name="tags"
        label={t("form.otherTags")}
        hint={t("form.otherTagsHint")}
        optional
      />
      <TextField
        form={form}
        name="keywords"
        label={t("fields.keywords")}
        hint={t("form.keywordsHint")}
        multiline
        lines={3}
        optional
      />
      <ChoiceField
        form={form}
        name="language"
        label={t("fields.language")}
        choices={LANGUAGES.map((value) => ({ value, label: mottosText(`languages.${value}`) }))}
      />
      <ToggleField form={form} name="trademark" label={t("fields.trademark")} />
      <ToggleField form={form} name="classic" label={t("fields.classic")} />
      {motto && (
        <Button
          variant="destructive"
          label={t("form.remove")}
          busy={removal.isPending}
          onPress={() => remove(motto)}
        />
      )}
    </Screen>
  );
}

export function MottoFormScreen({ navigation, route }: ScreenProps<"MottoForm">) {
  return (
    <QueryView query={useStoredArchive()}>
      {({ items }) => (
        <MottoForm
          id={route.params?.id}
          mottos={items}
          onDone={() => navigation.popTo("CurateMottos")}
        />
      )}
    </QueryView>
  );
}
