import type { Member } from "@yearbook/common/schemas/accounts";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { showToast } from "../../hooks/prompts/toast";
import { useWhileShown } from "../../hooks/screen/useWhileShown";
import { confirm } from "../../hooks/prompts/confirm";
import { Sheet } from "../../components/overlays/Sheet";
import { Caption } from "../../components/text/Typography";
import { useRemoveMember, useUpdateMember } from "../../hooks/account/useClasses";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useMe } from "../../hooks/account/useSession";
import { useAccountText } from "../../translations/account";
import { useKitText } from "../../translations/kit";
import { NameForm } from "./NameForm";

interface Props {
  member: Member;
  onReport: () => void;
  onClose: () => void;
}

/** What an organiser can do about one member. */
export function MemberSheet({ member, onReport, onClose }: Props) {
  const t = useAccountText();
  const kit = useKitText();
  const errorText = useErrorText();
  const isMe = member.userId === useMe().id;
  const update = useUpdateMember();
  const removal = useRemoveMember();
  const [isRenaming, setRenaming] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const close = useWhileShown(onClose);
  const params = { userId: member.userId };
  const name = member.distinctName || t("members.unnamed");

  function finish() {
    close();
    showToast(kit("saved"));
  }

  const change = (body: { role?: Member["role"]; removed?: false; nameCorrected?: false }) =>
    update.mutateAsync({ params, body }).then(finish, setFailure);

  async function demote() {
    const question = {
      title: t("members.stepDownTitle"),
      message: t("members.stepDownText"),
      action: t("members.stepDown"),
      destructive: true,
    };
    if (!isMe || (await confirm(question))) await change({ role: "member" });
  }

  async function remove() {
    const question = {
      title: t("members.removeTitle", { name }),
      message: t("members.removeText"),
      action: t("members.remove"),
      destructive: true,
    };
    if (await confirm(question)) await removal.mutateAsync({ params }).then(finish, setFailure);
  }

  if (isRenaming) {
    return (
      <Sheet title={name} onClose={onClose}>
        <Caption>{t("members.renameHint")}</Caption>
        <NameForm
          name={member}
          action={kit("save")}
          onSave={(body) => update.mutateAsync({ params, body }).then(finish)}
        />
      </Sheet>
    );
  }

  const removeButton = (
    <Button
      variant="destructive"
      label={t("members.remove")}
      busy={removal.isPending}
      onPress={remove}
    />
  );
  const roleAction =
    member.role === "organiser"
      ? { label: t(isMe ? "members.stepDown" : "members.demote"), onPress: demote }
      : { label: t("members.promote"), onPress: () => change({ role: "organiser" }) };
  return (
    <Sheet title={name} onClose={onClose}>
      {failure !== undefined && <Notice mood="warn" text={errorText(failure)} />}
      {member.hasLeft ? (
        <>
          <Caption>{t("members.leftText")}</Caption>
          {removeButton}
        </>
      ) : member.removed ? (
        <Button
          label={t("members.restore")}
          busy={update.isPending}
          onPress={() => change({ removed: false })}
        />
      ) : (
        <View className="gap-2">
          <Button variant="outlined" busy={update.isPending} {...roleAction} />
          <Button
            variant="outlined"
            label={t("members.rename")}
            onPress={() => setRenaming(true)}
          />
          {member.nameCorrected && (
            <Button
              variant="outlined"
              label={t("members.liftCorrection")}
              onPress={() => change({ nameCorrected: false })}
            />
          )}
          {!isMe && (
            <Button variant="outlined" label={t("members.reportOrBlock")} onPress={onReport} />
          )}
          {!isMe && removeButton}
        </View>
      )}
    </Sheet>
  );
}
