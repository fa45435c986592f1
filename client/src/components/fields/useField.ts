import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useReportUnsaved } from "../../hooks/forms/unsavedFields";

export interface FieldProps<Values extends FieldValues, Output> {
  /** What `useForm` returned. */
  form: { control: Control<Values, unknown, Output> };
  name: FieldPath<Values>;
}

export interface Locking {
  /** For a form that stays after its save, and keeps what is typed meanwhile. */
  openWhileSaving?: boolean;
}

/** Binds any control to a form: its value, a setter and its translated error. */
export function useField<Value, Values extends FieldValues, Output>({
  form,
  name,
  openWhileSaving,
}: FieldProps<Values, Output> & Locking) {
  const { field, fieldState, formState } = useController({ control: form.control, name });
  const { isSubmitting } = formState;
  // A save may open another screen, which closes the sheet before the form is reset.
  useReportUnsaved(fieldState.isDirty && !isSubmitting);
  // A change during the save would be on screen without being saved.
  const isLocked = isSubmitting && !openWhileSaving;
  return {
    value: field.value as Value,
    onChange: (value: Value) => void (isLocked || field.onChange(value)),
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    ref: field.ref,
  };
}
