import { CURRENCIES, CURRENCY_SIGNS } from "@yearbook/common/rules/money";
import { SCHOOL_YEARS, newClassSchema } from "@yearbook/common/schemas/accounts";
import type { z } from "zod";
import { ChoiceField } from "../../components/fields/ChoiceFields";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Screen } from "../../components/screen/Screen";
import { useEditForm, type Edit } from "../../hooks/forms/useEditForm";
import { serverNow } from "../../hooks/api/useServerNow";
import { useAccountText } from "../../translations/account";

type ClassDetails = z.infer<typeof newClassSchema>;

interface Props {
  details?: ClassDetails;
  action: string;
  onSave: (details: ClassDetails, edit: Edit<ClassDetails>) => Promise<unknown>;
}

const AUGUST = 7;

/** From August on, the next class to graduate is next year's. */
function nextGraduation() {
  const today = new Date(serverNow());
  return today.getFullYear() + (today.getMonth() >= AUGUST ? 1 : 0);
}

export function ClassForm({ details, action, onSave }: Props) {
  const t = useAccountText();
  const next = nextGraduation();
  const saved = {
    school: "",
    label: "",
    year: next,
    schoolYears: null,
    currency: "EUR",
    ...details,
  };
  const years = [...new Set([saved.year, next, next + 1, next + 2, next + 3])].sort();
  const form = useEditForm(newClassSchema, saved, {
    fields: {
      school: t("schoolClass.school"),
      year: t("schoolClass.year"),
      schoolYears: t("schoolClass.schoolYears"),
      label: t("schoolClass.label"),
      currency: t("schoolClass.currency"),
    },
  });
  const save = form.submit(onSave);
  return (
    <Screen footer={<SubmitButton form={form} label={action} onPress={save} />}>
      <TextField
        form={form}
        name="school"
        label={t("schoolClass.school")}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("label")}
      />
      <ChoiceField
        form={form}
        name="year"
        label={t("schoolClass.year")}
        choices={years.map((value) => ({ value, label: String(value) }))}
      />
      <ChoiceField
        form={form}
        name="schoolYears"
        label={t("schoolClass.schoolYears")}
        hint={t("schoolClass.schoolYearsHint")}
        choices={[
          ...SCHOOL_YEARS.map((value) => ({ value, label: String(value) })),
          { value: null, label: t("schoolClass.schoolYearsUnset") },
        ]}
      />
      <TextField
        form={form}
        name="label"
        label={t("schoolClass.label")}
        hint={t("schoolClass.labelHint")}
        onSubmitEditing={save}
      />
      <ChoiceField
        form={form}
        name="currency"
        label={t("schoolClass.currency")}
        hint={t(details ? "schoolClass.currencyChangeHint" : "schoolClass.currencyHint")}
        choices={CURRENCIES.map((value) => ({
          value,
          label: [...new Set([CURRENCY_SIGNS[value], value])].join(" "),
        }))}
      />
    </Screen>
  );
}
