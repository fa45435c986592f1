import { View } from "react-native";
import type { Clash } from "../../hooks/forms/useEditForm";
import { Button, type ButtonProps } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { ClashNotice } from "./ClashNotice";

interface Props extends ButtonProps {
  form: { isSubmitting: boolean; errorText?: string; clash?: Clash };
}

/** A form's main button, with the reason above it when saving has failed. */
export function SubmitButton({ form, ...button }: Props) {
  if (form.clash) return <ClashNotice clash={form.clash} />;
  return (
    <View className="gap-2">
      {!!form.errorText && <Notice mood="warn" text={form.errorText} />}
      <Button busy={form.isSubmitting} {...button} />
    </View>
  );
}
