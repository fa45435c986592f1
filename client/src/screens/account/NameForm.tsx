import type { PersonName } from "@yearbook/common/rules/names";
import { nameSchema } from "@yearbook/common/schemas/accounts";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { useForm } from "../../hooks/forms/useForm";
import { useAccountText } from "../../translations/account";

interface Props {
  name: PersonName;
  /** Only one's own name may be filled in by the device. */
  isOwn?: boolean;
  action: string;
  onSave: (name: PersonName) => Promise<unknown>;
}

export function NameForm({ name: { firstName, surname }, isOwn, action, onSave }: Props) {
  const t = useAccountText();
  const form = useForm(nameSchema, { firstName, surname });
  const save = form.submit(onSave);
  const shared = { form, autoCapitalize: "words", autoCorrect: false } as const;
  return (
    <>
      <TextField
        {...shared}
        name="firstName"
        label={t("name.firstName")}
        autoComplete={isOwn ? "given-name" : "off"}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("surname")}
      />
      <TextField
        {...shared}
        name="surname"
        label={t("name.surname")}
        autoComplete={isOwn ? "family-name" : "off"}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <SubmitButton form={form} label={action} onPress={save} />
    </>
  );
}
