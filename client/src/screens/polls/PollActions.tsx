import { mdiDeleteOutline, mdiPencilOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { Poll } from "@yearbook/common/schemas/polls";
import { IconButton } from "../../components/buttons/IconButton";
import { showToast } from "../../hooks/prompts/toast";
import { leaveUnasked } from "../../hooks/forms/useLeaveGuard";
import { confirm } from "../../hooks/prompts/confirm";
import { useDeletePoll } from "../../hooks/yearbook/usePolls";
import { usePollsText } from "../../translations/polls";

/** An organiser's buttons in the header of a poll. */
export function PollActions({ poll: { id, title } }: { poll: Poll }) {
  const t = usePollsText();
  const navigation = useNavigation();
  const deleting = useDeletePoll();

  async function remove() {
    const question = { title: t("poll.deleteTitle"), message: t("poll.deleteText", { title }) };
    if (!(await confirm({ ...question, action: t("poll.delete"), destructive: true }))) return;
    if (!(await deleting.run({ params: { id } }))) return;
    showToast(t("poll.deleted"));
    leaveUnasked(navigation.goBack);
  }

  return (
    <>
      <IconButton
        icon={mdiPencilOutline}
        label={t("poll.edit")}
        onPress={() => navigation.navigate("PollForm", { id })}
      />
      <IconButton icon={mdiDeleteOutline} label={t("poll.delete")} onPress={remove} />
    </>
  );
}
