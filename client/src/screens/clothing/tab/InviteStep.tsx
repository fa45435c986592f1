import { mdiAccountPlusOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../components/buttons/Button";
import { Notice } from "../../../components/feedback/Notice";
import { useYearbookProgress } from "../../../hooks/yearbook/useYearbook";
import { useClothingText } from "../../../translations/clothing";

/** For an organiser who has opened ordering to a class that nobody has joined yet. */
export function InviteStep() {
  const t = useClothingText();
  const navigation = useNavigation();
  if (useYearbookProgress().data?.members !== 1) return null;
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
