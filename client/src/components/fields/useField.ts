import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useUnsavedInSheet } from "../overlays/unsavedInSheet";

export interface FieldProps<Values extends FieldValues, Output> {
  /** What `useForm` returned. */
  form: { control: Control<Values, unknown, Output> };
  name: FieldPath<Values>;
}

/** Binds any control to a form: its value, a setter and its translated error. */
export function useField<Value, Values extends FieldValues, Output>({
  form,
  name,
}: FieldProps<Values, Output>) {
  const { field, fieldState, formState } = useController({ control: form.control, name });
  const { isSubmitting } = formState;
  // A save may open another screen, which closes the sheet before the form is reset.
  useUnsavedInSheet(fieldState.isDirty && !isSubmitting);
  return {
    value: field.value as Value,
    onChange: field.onChange as (value: Value) => void,
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    ref: field.ref,
  };
}
