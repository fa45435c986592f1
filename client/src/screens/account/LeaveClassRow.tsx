import { mdiExitRun } from "@mdi/js";
import { Row } from "../../components/cards/Row";
import { useLeaveClass } from "../../hooks/account/useClasses";
import { useMembers } from "../../hooks/account/useMembers";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import { confirm } from "../../hooks/prompts/confirm";
import { showToast } from "../../hooks/prompts/toast";
import { useAccountText } from "../../translations/account";

export function LeaveClassRow({ onLeft }: { onLeft: () => void }) {
  const t = useAccountText();
  const { id: userId } = useMe();
  const { id: classId, label, isOrganiser } = useCurrentClass();
  const leaving = useLeaveClass();
  const organisers = useMembers().data?.items.filter(({ role }) => role === "organiser");
  const mustStay = isOrganiser && organisers?.length === 1;

  async function leave() {
    const question = {
      title: t("leaving.title", { label }),
      message: t("leaving.text"),
      action: t("leaving.action"),
      destructive: true,
    };
    if ((await confirm(question)) && (await leaving.run({ params: { classId, userId } }))) {
      showToast(t("leaving.done", { label }));
      onLeft();
    }
  }

  return (
    <Row
      icon={mdiExitRun}
      label={t("leaving.action")}
      detail={mustStay ? t("leaving.lastOrganiser") : label}
      trailing={null}
      onPress={mustStay ? undefined : leave}
    />
  );
}
