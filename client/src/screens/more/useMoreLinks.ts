import { CommonActions, useNavigation } from "@react-navigation/native";
import { useSession } from "../../hooks/account/useSession";
import { STACK_SCREENS } from "../../routes/stackScreens";
import { useLanguage } from "../../translations/i18n";
import { MORE_LINKS } from "./moreLinks";

export type LinkGroup = keyof typeof MORE_LINKS;

/** The links of a group that this person may open. */
export function useMoreLinks(group: LinkGroup) {
  const language = useLanguage();
  const navigation = useNavigation();
  const { allowed } = useSession();
  return MORE_LINKS[group]
    .filter(({ screen }) => allowed[STACK_SCREENS[screen].access])
    .map(({ screen, icon }) => ({
      screen,
      icon,
      label: STACK_SCREENS[screen].title[language],
      open: () => navigation.dispatch(CommonActions.navigate(screen)),
    }));
}
