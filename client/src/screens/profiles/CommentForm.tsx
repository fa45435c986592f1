import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { commentInputSchema } from "@yearbook/common/schemas/profiles";
import { Button } from "../../components/buttons/Button";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { useEditForm } from "../../hooks/forms/useEditForm";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import { useKitText } from "../../translations/kit";
import { useProfilesText } from "../../translations/profiles";

interface Props {
  label: string;
  action: string;
  text?: string;
  onSave: (body: { text: string }) => Promise<unknown>;
  /** Given for an edit, which ends when it is cancelled or all of it is saved. */
  onClose?: () => void;
}

export function CommentForm({ label, action, text = "", onSave, onClose }: Props) {
  const t = useProfilesText();
  const kit = useKitText();
  const form = useEditForm(
    commentInputSchema,
    { text },
    { guard: false, fields: { text: t("comments.yours") } },
  );
  // The form's own guard would count what is typed during a save as saved.
  useLeaveGuard(() => !form.isSubmitting && form.getValues("text") !== text);
  const save = form.submit(async (_, { whole }) => {
    const sent = form.getValues("text");
    await onSave(whole);
    const typed = form.getValues("text");
    if (onClose) return typed === sent && onClose();
    // What was typed meanwhile begins the next comment.
    if (typed.startsWith(sent)) form.reset({ text: typed.slice(sent.length).trimStart() });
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
        openWhileSaving
        autoFocus={!!text}
      />
      <SubmitButton form={form} label={action} onPress={save} />
      {onClose && <Button variant="text" label={kit("cancel")} onPress={onClose} />}
    </>
  );
}
