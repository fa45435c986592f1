import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { showToast } from "../../hooks/prompts/toast";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import { Body, Caption } from "../../components/text/Typography";
import { useRenewInvitation } from "../../hooks/account/useClasses";
import { useCurrentClass } from "../../hooks/account/useSession";
import { CAN_SHARE, useShareLink } from "../../hooks/device/useShareLink";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { ClassCard } from "./ClassCard";

export default function InvitationScreen({ navigation }: ScreenProps<"Invitation">) {
  const t = useAccountText();
  const schoolClass = useCurrentClass();
  const { school, label, inviteUrl: url, isOrganiser } = schoolClass;
  const renewal = useRenewInvitation();
  const { copy, share } = useShareLink(t("invitation.message", { school, label, url }), url);

  async function renew() {
    const isConfirmed = await confirm({
      title: t("invitation.renewTitle"),
      message: t("invitation.renewText"),
      action: t("invitation.renew"),
      destructive: true,
    });
    if (isConfirmed && (await renewal.run({}))) showToast(t("invitation.renewed"));
  }

  const toClass = () => navigation.popTo("Tabs", { screen: "Yearbook" });
  const copying = { ...copy, label: t("invitation.copy") };
  const sharing = { ...share, label: t("invitation.share") };

  return (
    <Screen
      footer={
        <>
          <Button {...(CAN_SHARE ? sharing : copying)} />
          <Button compact variant="text" label={t("invitation.toClass")} onPress={toClass} />
        </>
      }
    >
      <ClassCard schoolClass={schoolClass}>
        {isOrganiser && <Badge mood="success" label={t("invitation.organiser")} />}
        <View
          accessible
          role="img"
          aria-label={t("invitation.qr")}
          className="my-2 self-center rounded-2xl bg-white p-5"
        >
          <QRCode value={url} size={180} />
        </View>
        <Caption selectable tone="ink" className="text-center">
          {url}
        </Caption>
      </ClassCard>
      <Body tone="muted">{t("invitation.text")}</Body>
      <View className="gap-2">
        {CAN_SHARE && <Button variant="outlined" {...copying} />}
        {isOrganiser && (
          <Button
            variant="destructive"
            label={t("invitation.renew")}
            busy={renewal.isPending}
            onPress={renew}
          />
        )}
      </View>
    </Screen>
  );
}
