import { View } from "react-native";
import { useWritesElsewhere } from "../../hooks/api/useWrites";
import type { Clash } from "../../hooks/forms/useEditForm";
import { useFrontOverlay } from "../../hooks/prompts/openOverlays";
import { Button, type ButtonProps } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { WriteNotices } from "../feedback/WriteNotices";
import { ClashNotice } from "./ClashNotice";

interface Props extends ButtonProps {
  form: { isSubmitting: boolean; errorText?: string; clash?: Clash };
}

/** On a screen the header says this, but a sheet covers the header. */
function UnconfirmedInSheet() {
  const { unconfirmed } = useWritesElsewhere();
  return useFrontOverlay() !== undefined && <WriteNotices writes={unconfirmed.slice(-1)} />;
}

/** A form's main button, with the reason above it when saving has failed. */
export function SubmitButton({ form, ...button }: Props) {
  if (form.clash) return <ClashNotice clash={form.clash} />;
  return (
    <View className="gap-2">
      {!!form.errorText && <Notice mood="warn" text={form.errorText} />}
      {form.isSubmitting && <UnconfirmedInSheet />}
      <Button busy={form.isSubmitting} {...button} />
    </View>
  );
}
