import { mdiArrowDown, mdiArrowUp, mdiPlus } from "@mdi/js";
import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import {
  templateInputSchema,
  type FieldInput,
  type ProfileTemplate,
} from "@yearbook/common/schemas/profiles";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { QueryView } from "../../components/feedback/QueryView";
import { showToast } from "../../hooks/prompts/toast";
import { StepperField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { Screen } from "../../components/screen/Screen";
import { Body } from "../../components/text/Typography";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useSetTemplate, useTemplate } from "../../hooks/yearbook/useProfiles";
import type { ScreenProps } from "../../routes/types";
import { useKitText } from "../../translations/kit";
import { useProfilesText } from "../../translations/profiles";
import { QuestionSheet } from "./QuestionSheet";

function TemplateEditor({ template, onSaved }: { template: ProfileTemplate; onSaved: () => void }) {
  const t = useProfilesText();
  const kit = useKitText();
  const setTemplate = useSetTemplate();
  const form = useEditForm(templateInputSchema, template, {
    fields: { fields: t("template.allQuestions"), photoSlots: t("template.photoSlots") },
  });
  const fields = form.watch("fields").map((field) => ({ required: false, ...field }));
  /** The question being edited; one past the last is a new one. */
  const [open, setOpen] = useState<number>();

  function replace(index: number, count: number, added: FieldInput[]) {
    const changed = [...fields.slice(0, index), ...added, ...fields.slice(index + count)];
    form.setValue("fields", changed, { shouldDirty: true });
    setOpen(undefined);
  }
  const swapWithNext = (index: number) =>
    replace(index, 2, fields.slice(index, index + 2).reverse());

  const save = form.submit(async (_, { whole }) => {
    await setTemplate.mutateAsync({ body: whole });
    showToast(kit("saved"));
    onSaved();
  });

  return (
    <Screen footer={<SubmitButton form={form} label={t("template.save")} onPress={save} />}>
      <Body tone="muted">
        {t(template.fields.length > 0 ? "template.keepsAnswers" : "template.intro")}
      </Body>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(({ label, type, required }, index) => (
            <View key={label} className="flex-row items-center pr-1">
              <View className="flex-1">
                <Row
                  label={label}
                  detail={t(`types.${type}`) + (required ? ` · ${t("template.required")}` : "")}
                  trailing={null}
                  onPress={() => setOpen(index)}
                />
              </View>
              <IconButton
                icon={mdiArrowUp}
                label={t("template.up", { label })}
                disabled={index === 0}
                onPress={() => swapWithNext(index - 1)}
              />
              <IconButton
                icon={mdiArrowDown}
                label={t("template.down", { label })}
                disabled={index === fields.length - 1}
                onPress={() => swapWithNext(index)}
              />
            </View>
          ))}
        </RowGroup>
      )}
      {fields.length < PROFILE_LIMITS.fields ? (
        <Button
          variant="outlined"
          icon={mdiPlus}
          label={t("template.addQuestion")}
          onPress={() => setOpen(fields.length)}
        />
      ) : (
        <Body tone="muted">{t("template.full", PROFILE_LIMITS)}</Body>
      )}
      <StepperField
        form={form}
        name="photoSlots"
        label={t("template.photoSlots")}
        min={1}
        max={PROFILE_LIMITS.photoSlots}
      />
      {open !== undefined && (
        <QuestionSheet
          field={fields[open]}
          others={fields.filter((_, index) => index !== open)}
          onDone={(field) => replace(open, 1, [field])}
          onRemove={() => replace(open, 1, [])}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}

export default function TemplateScreen({ navigation }: ScreenProps<"ProfileTemplate">) {
  return (
    <QueryView query={useTemplate()}>
      {(template) => (
        <TemplateEditor template={template} onSaved={() => navigation.popTo("Profiles")} />
      )}
    </QueryView>
  );
}
