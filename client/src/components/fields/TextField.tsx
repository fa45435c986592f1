import type { FieldValues } from "react-hook-form";
import { TextBox, type TextBoxProps } from "../inputs/TextBox";
import { useField, type FieldProps, type Locking } from "./useField";

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  openWhileSaving,
  ...box
}: FieldProps<Values, Output> & Locking & TextBoxProps) {
  const { value, onChange, ...field } = useField<string | null | undefined, Values, Output>({
    form,
    name,
    openWhileSaving,
  });
  return <TextBox value={value ?? ""} onChangeText={onChange} {...field} {...box} />;
}
