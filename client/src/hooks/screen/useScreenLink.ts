import { CommonActions, useNavigation } from "@react-navigation/native";
import { createContext, useContext } from "react";
import type { StackScreen } from "../../routes/stackScreen";
import type { FeatureParams } from "../../routes/stackScreens";
import { useLanguage } from "../../translations/i18n";
import { useSession } from "../account/useSession";

type ScreenName = keyof FeatureParams;

/** The navigator hands its table down, because that table imports every screen. */
export const ScreenTable = createContext<Record<ScreenName, StackScreen> | null>(null);

/** Gives a link to a screen its label, and says whether this person may follow it. */
export function useScreenLink() {
  const language = useLanguage();
  const navigation = useNavigation();
  const { allowed } = useSession();
  const screens = useContext(ScreenTable)!;
  return (screen: ScreenName) => ({
    label: screens[screen].title[language],
    isAllowed: allowed[screens[screen].access],
    open: () => navigation.dispatch(CommonActions.navigate(screen)),
  });
}
