import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { postInputSchema, type Post } from "@yearbook/common/schemas/forum";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { useForm } from "../../hooks/forms/useForm";
import { useEditPost } from "../../hooks/messages/useForum";
import { confirmDiscard } from "../../hooks/forms/useLeaveGuard";
import { useForumText } from "../../translations/forum";
import { useKitText } from "../../translations/kit";

export function EditPostSheet({ post, onClose }: { post: Post; onClose: () => void }) {
  const t = useForumText();
  const kit = useKitText();
  const editing = useEditPost();
  const form = useForm(postInputSchema, { body: post.body });
  const save = form.submit(async (body) => {
    await editing.mutateAsync({ params: { id: post.id }, body });
    onClose();
  });

  async function close() {
    if (!form.formState.isDirty || (await confirmDiscard(kit))) onClose();
  }

  return (
    <Sheet
      title={t("editPost")}
      onClose={close}
      footer={<SubmitButton form={form} label={kit("save")} onPress={save} />}
    >
      <TextField
        form={form}
        name="body"
        label={t("firstPost")}
        hideLabel
        multiline
        limit={FORUM_LIMITS.postLength}
      />
    </Sheet>
  );
}
