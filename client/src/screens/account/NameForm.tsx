import type { PersonName } from "@yearbook/common/rules/names";
import { nameSchema } from "@yearbook/common/schemas/accounts";
import type { ReactNode } from "react";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useAccountText } from "../../translations/account";

interface Props {
  name: PersonName;
  /** Only one's own name may be filled in by the device. */
  isOwn?: boolean;
  action: string;
  onSave: (name: PersonName) => Promise<unknown>;
  /** Stands above the button. */
  children?: ReactNode;
}

export function NameForm({ name, isOwn, action, onSave, children }: Props) {
  const t = useAccountText();
  const form = useEditForm(nameSchema, name, {
    fields: { firstName: t("name.firstName"), surname: t("name.surname") },
  });
  const save = form.submit((_, { whole }) => onSave(whole));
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
      {children}
      <SubmitButton form={form} label={action} onPress={save} />
    </>
  );
}
