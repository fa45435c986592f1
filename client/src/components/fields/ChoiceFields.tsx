import type { FieldValues } from "react-hook-form";
import { ChoiceChips, MultiChoiceChips, type ChipsProps } from "../inputs/ChoiceChips";
import { Stepper, type StepperProps } from "../inputs/Stepper";
import { Toggle, type ToggleProps } from "../inputs/Toggle";
import { useField, type FieldProps } from "./useField";

type Props<Values extends FieldValues, Output, Control> = FieldProps<Values, Output> &
  Omit<Control, "value" | "onChange">;

export function ChoiceField<Values extends FieldValues, Output, Value>({
  form,
  name,
  ...chips
}: FieldProps<Values, Output> & ChipsProps<Value>) {
  const { value, onChange, error } = useField<Value, Values, Output>({ form, name });
  return <ChoiceChips {...{ value, onChange, error }} {...chips} />;
}

export function MultiChoiceField<Values extends FieldValues, Output, Value>({
  form,
  name,
  ...chips
}: FieldProps<Values, Output> & ChipsProps<Value>) {
  const { value = [], onChange, error } = useField<Value[], Values, Output>({ form, name });
  return <MultiChoiceChips values={value} {...{ onChange, error }} {...chips} />;
}

export function ToggleField<Values extends FieldValues, Output>({
  form,
  name,
  ...toggle
}: Props<Values, Output, ToggleProps>) {
  const { value = false, onChange } = useField<boolean, Values, Output>({ form, name });
  return <Toggle {...{ value, onChange }} {...toggle} />;
}

export function StepperField<Values extends FieldValues, Output>({
  form,
  name,
  ...stepper
}: Props<Values, Output, StepperProps>) {
  const { value, onChange, error } = useField<number, Values, Output>({ form, name });
  return <Stepper {...{ value, onChange, error }} {...stepper} />;
}
