import type { FieldValues } from "react-hook-form";
import type { LabelProps } from "../inputs/Labelled";
import { DatePicker } from "../pickers/DatePicker";
import { DateTimePicker } from "../pickers/DateTimePicker";
import { useField, type FieldProps } from "./useField";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & LabelProps;

export function DateField<Values extends FieldValues, Output>({
  form,
  name,
  ...picker
}: Props<Values, Output> & { earliest?: string }) {
  const { value, onChange, error } = useField<string | null, Values, Output>({ form, name });
  return <DatePicker {...{ value, onChange, error }} {...picker} />;
}

export function DateTimeField<Values extends FieldValues, Output>({
  form,
  name,
  ...picker
}: Props<Values, Output> & { timeZone: string }) {
  const { value, onChange, error } = useField<string | null, Values, Output>({ form, name });
  return <DateTimePicker {...{ value, onChange, error }} {...picker} />;
}
