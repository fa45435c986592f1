import { mdiLinkVariant, mdiPlusCircleOutline } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { useAccountText } from "../../translations/account";

export function NewClassRows() {
  const t = useAccountText();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon={mdiLinkVariant}
        label={t("start.join")}
        detail={t("start.joinDetail")}
        onPress={() => navigation.navigate("JoinClass")}
      />
      <Row
        icon={mdiPlusCircleOutline}
        label={t("start.create")}
        detail={t("start.createDetail")}
        onPress={() => navigation.navigate("CreateClass")}
      />
    </RowGroup>
  );
}
