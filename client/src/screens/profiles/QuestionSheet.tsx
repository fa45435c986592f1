import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { fieldProblem } from "@yearbook/common/rules/profileTemplate";
import { cleanLine } from "@yearbook/common/rules/text";
import {
  fieldInputSchema,
  fieldTypeSchema,
  type FieldInput,
} from "@yearbook/common/schemas/profiles";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { ChoiceField, ToggleField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useForm } from "../../hooks/forms/useForm";
import { useKitText } from "../../translations/kit";
import { useProfilesText } from "../../translations/profiles";

interface Props {
  field?: FieldInput;
  others: FieldInput[];
  onDone: (field: FieldInput) => void;
  onRemove: () => void;
  onClose: () => void;
}

const typedSchema = fieldInputSchema.extend({ options: z.string() }).transform((field) => ({
  ...field,
  options:
    field.type === "choice" ? field.options.split("\n").map(cleanLine).filter(Boolean) : undefined,
}));

export function QuestionSheet({ field, others, onDone, onRemove, onClose }: Props) {
  const t = useProfilesText();
  const kit = useKitText();
  const errorText = useErrorText();

  const schema = typedSchema.superRefine((typed, context) => {
    const complain = (name: string, text: string) =>
      context.addIssue({ code: "custom", path: [name], params: { text } });
    const problem = fieldProblem(typed, others);
    if (problem)
      complain(problem.code === "field_repeated" ? "label" : "options", errorText(problem));
    if (!fieldInputSchema.shape.options.safeParse(typed.options).success) {
      complain("options", t("template.optionLimits", PROFILE_LIMITS));
    }
  });
  const form = useForm(schema, {
    label: "",
    type: "short",
    required: false,
    ...field,
    options: field?.options?.join("\n") ?? "",
  });

  const types = fieldTypeSchema.options.map((value) => ({ value, label: t(`types.${value}`) }));
  return (
    <Sheet
      title={t(field ? "template.editQuestion" : "template.addQuestion")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("done")} onPress={form.submit(onDone)} />}
    >
      <TextField
        form={form}
        name="label"
        label={t("template.question")}
        placeholder={t("template.example")}
        autoFocus={!field}
      />
      <ChoiceField form={form} name="type" label={t("template.answerType")} choices={types} />
      {form.watch("type") === "choice" && (
        <TextField
          form={form}
          name="options"
          label={t("template.options")}
          hint={t("template.optionsHint")}
          multiline
        />
      )}
      <ToggleField form={form} name="required" label={t("template.required")} />
      {field && (
        <Button variant="destructive" label={t("template.removeQuestion")} onPress={onRemove} />
      )}
    </Sheet>
  );
}
