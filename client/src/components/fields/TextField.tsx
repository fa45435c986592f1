import type { FieldValues } from "react-hook-form";
import { TextBox, type TextBoxProps } from "../inputs/TextBox";
import { useField, type FieldProps } from "./useField";

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  ...box
}: FieldProps<Values, Output> & TextBoxProps) {
  const { value, onChange, ...field } = useField<string | null | undefined, Values, Output>({
    form,
    name,
  });
  return <TextBox value={value ?? ""} onChangeText={onChange} {...field} {...box} />;
}
