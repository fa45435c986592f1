import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { commentInputSchema } from "@yearbook/common/schemas/profiles";
import { Button } from "../../components/buttons/Button";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { useForm } from "../../hooks/forms/useForm";
import { useKitText } from "../../translations/kit";

interface Props {
  label: string;
  action: string;
  text?: string;
  onSave: (body: { text: string }) => Promise<unknown>;
  onCancel?: () => void;
}

export function CommentForm({ label, action, text = "", onSave, onCancel }: Props) {
  const kit = useKitText();
  const form = useForm(commentInputSchema, { text });
  const save = form.submit(async (body) => {
    await onSave(body);
    form.reset({ text: "" });
  });
  return (
    <>
      <TextField
        form={form}
        name="text"
        label={label}
        multiline
        lines={3}
        limit={PROFILE_LIMITS.commentLength}
        autoFocus={!!text}
      />
      <SubmitButton form={form} label={action} onPress={save} />
      {onCancel && <Button variant="text" label={kit("cancel")} onPress={onCancel} />}
    </>
  );
}
