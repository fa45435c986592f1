import { mdiCardAccountDetailsOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useProfilesText } from "../../translations/profiles";
import { useForumAction } from "../forum/useForumAction";

export function NoTemplate() {
  const t = useProfilesText();
  const navigation = useNavigation();
  const { isOrganiser } = useCurrentClass();
  const askInForum = useForumAction();
  const create = {
    label: t("noTemplate.action"),
    onPress: () => navigation.navigate("ProfileTemplate"),
  };
  return (
    <EmptyState
      icon={mdiCardAccountDetailsOutline}
      title={t("noTemplate.title")}
      text={t(isOrganiser ? "noTemplate.organiser" : "noTemplate.member")}
      action={isOrganiser ? create : askInForum}
    />
  );
}
