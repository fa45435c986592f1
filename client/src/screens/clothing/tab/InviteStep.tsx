import { mdiAccountPlusOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../components/buttons/Button";
import { Notice } from "../../../components/feedback/Notice";
import { useMembers } from "../../../hooks/account/useMembers";
import { useClothingText } from "../../../translations/clothing";

/** For an organiser who has opened ordering to a class that nobody has joined yet. */
export function InviteStep() {
  const t = useClothingText();
  const navigation = useNavigation();
  if (useMembers().data?.items.length !== 1) return null;
  return (
    <Notice icon={mdiAccountPlusOutline} title={t("invite.title")} text={t("invite.text")}>
      <Button
        className="mt-2"
        label={t("invite.action")}
        onPress={() => navigation.navigate("Invitation")}
      />
    </Notice>
  );
}
