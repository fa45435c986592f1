import { View } from "react-native";
import { Button, type ButtonProps } from "../buttons/Button";
import { Notice } from "../feedback/Notice";

interface Props extends ButtonProps {
  form: { isSubmitting: boolean; errorText?: string };
}

/** A form's main button, with the reason above it when saving has failed. */
export function SubmitButton({ form, ...button }: Props) {
  return (
    <View className="gap-2">
      {!!form.errorText && <Notice mood="warn" text={form.errorText} />}
      <Button busy={form.isSubmitting} {...button} />
    </View>
  );
}
