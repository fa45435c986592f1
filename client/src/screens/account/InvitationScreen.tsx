import { mdiContentCopy, mdiShareVariant } from "@mdi/js";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { showToast } from "../../hooks/prompts/toast";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import { Body, Caption } from "../../components/text/Typography";
import { useRenewInvitation } from "../../hooks/account/useClasses";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useAccountText } from "../../translations/account";
import { ClassCard } from "./ClassCard";

const CAN_SHARE = Platform.OS !== "web" || "share" in navigator;

export default function InvitationScreen({ navigation }: ScreenProps<"Invitation">) {
  const t = useAccountText();
  const schoolClass = useCurrentClass();
  const { school, label, inviteUrl: url, isOrganiser } = schoolClass;
  const renewal = useRenewInvitation();

  async function copy() {
    if (await setStringAsync(url)) showToast(t("invitation.copied"));
    else showToast(t("invitation.notCopied"), "warn");
  }

  // A browser rejects when its share sheet is closed without a choice.
  const share = () =>
    Share.share({ message: t("invitation.message", { school, label, url }) }).catch(
      (error: Error) => (error.name === "AbortError" ? undefined : copy()),
    );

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
  const copying = { icon: mdiContentCopy, label: t("invitation.copy"), onPress: copy };
  const sharing = { icon: mdiShareVariant, label: t("invitation.share"), onPress: share };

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
