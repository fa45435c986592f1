import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { confirm } from "../../hooks/prompts/confirm";
import { useDeleteComment } from "../../hooks/yearbook/useProfiles";
import { useProfilesText } from "../../translations/profiles";

/** A block must not leave a comment on one's own page that only oneself cannot see or remove. */
export function HiddenComments({ ids }: { ids: string[] }) {
  const t = useProfilesText();
  const deletion = useDeleteComment();
  if (ids.length === 0) return null;
  const message = t("comments.hidden", { count: ids.length });
  const action = t("comments.deleteUnread");

  async function remove() {
    const title = t("comments.deleteUnreadTitle");
    if (!(await confirm({ title, message, action, destructive: true }))) return;
    for (const id of ids) if (!(await deletion.run({ params: { id } }))) return;
  }

  return (
    <>
      <Notice text={message} />
      <Button variant="outlined" label={action} busy={deletion.isPending} onPress={remove} />
    </>
  );
}
