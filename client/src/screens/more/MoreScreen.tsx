import { CommonActions, useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { Screen } from "../../components/layout/Screen";
import { Caption } from "../../components/text/Typography";
import { useSession } from "../../hooks/useSession";
import type { StackScreen } from "../../routes/stackScreen";
import { STACK_SCREENS } from "../../routes/stackScreens";
import { useAccountText } from "../../translations/account";
import { useLanguage } from "../../translations/i18n";
import { MORE_LINKS } from "./moreLinks";

const GROUPS = Object.keys(MORE_LINKS) as (keyof typeof MORE_LINKS)[];

export default function MoreScreen() {
  const t = useAccountText();
  const language = useLanguage();
  const navigation = useNavigation();
  const { allowed } = useSession();

  return (
    <Screen>
      {GROUPS.map((group) => {
        const links = MORE_LINKS[group]
          .map((link) => ({ ...link, ...(STACK_SCREENS[link.screen] as StackScreen) }))
          .filter(({ access }) => allowed[access]);
        return (
          links.length > 0 && (
            <RowGroup key={group} title={t(`more.${group}`)}>
              {links.map(({ screen, icon, title }) => (
                <Row
                  key={screen}
                  icon={icon}
                  label={title[language]}
                  onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
                />
              ))}
            </RowGroup>
          )
        );
      })}
      <Caption className="text-center">
        {t("more.version", { version: Constants.expoConfig?.version ?? "" })}
      </Caption>
    </Screen>
  );
}
