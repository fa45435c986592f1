import { mdiTrashCanOutline } from "@mdi/js";
import type { Thread } from "@yearbook/common/schemas/forum";
import { IconButton } from "../../components/buttons/IconButton";
import { confirm } from "../../hooks/prompts/confirm";
import { leaveUnasked } from "../../hooks/forms/useLeaveGuard";
import { useDeleteThread } from "../../hooks/messages/useForum";
import { useForumText } from "../../translations/forum";

export function DeleteThreadButton({
  thread,
  onDeleted,
}: {
  thread: Thread;
  onDeleted: () => void;
}) {
  const t = useForumText();
  const deletion = useDeleteThread();

  async function remove() {
    const question = t("deleteThread", { title: thread.title, returnObjects: true });
    if (!(await confirm({ ...question, destructive: true }))) return;
    if (await deletion.run({ params: { id: thread.id } })) leaveUnasked(onDeleted);
  }

  return <IconButton icon={mdiTrashCanOutline} label={t("deleteThread.action")} onPress={remove} />;
}
