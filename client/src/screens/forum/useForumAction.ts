import { useNavigation } from "@react-navigation/native";
import type { ButtonProps } from "../../components/buttons/Button";
import { useForumText } from "../../translations/forum";

/** A student's next step from a list that only organisers can fill. */
export function useForumAction(): ButtonProps {
  const t = useForumText();
  const navigation = useNavigation();
  return {
    label: t("ask"),
    variant: "outlined",
    onPress: () => navigation.navigate("Tabs", { screen: "Forum" }, { pop: true }),
  };
}
