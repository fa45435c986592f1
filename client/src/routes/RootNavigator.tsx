import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import { useMemo, useState } from "react";
import { Platform } from "react-native";
import { Header } from "./frame/Header";
import { OnceFocused } from "./frame/OnceFocused";
import { ReachableWhenFocused } from "./frame/ReachableWhenFocused";
import { useFreshUser } from "../hooks/account/useFreshUser";
import { useLinkedAccount } from "../hooks/account/useLinkedAccount";
import { useSession } from "../hooks/account/useSession";
import { ScreenTable } from "../hooks/screen/useScreenLink";
import SignInScreen from "../screens/account/SignInScreen";
import { useAppTheme } from "../theme/theme";
import { useLanguage } from "../translations/i18n";
import { useKitText } from "../translations/kit";
import { frontScreenRouter } from "./frontScreenRouter";
import { guardedScreen } from "./guardedScreen";
import { closeInvitationPage } from "../services/links/invitationPage";
import { navigationRef } from "../services/links/navigationRef";
import { linkingFrom, useIncomingLinks } from "./linking";
import { isOfClass, type StackScreen } from "./stackScreen";
import { STACK_SCREENS } from "./stackScreens";
import { TabNavigator } from "./TabNavigator";
import type { RootParams } from "./types";

const Stack = createStackNavigator<RootParams>();

const HOMES = {
  // The one screen in the first load.
  SignIn: SignInScreen,
  GiveName: guardedScreen({
    access: "user",
    load: () => import("../screens/account/GiveNameScreen"),
  }),
  Tabs: TabNavigator,
};

const SCREENS = Object.entries<StackScreen>(STACK_SCREENS).map(([name, screen]) => ({
  ...screen,
  name: name as keyof RootParams,
  component: guardedScreen(screen),
}));

const CLASS_SCREENS = new Set<string>(SCREENS.filter(isOfClass).map(({ name }) => name));

const SCREENS_BESIDE = {
  SignIn: SCREENS.filter(({ access }) => access === "public"),
  // Nobody has to accept the house rules in order to delete their account.
  GiveName: SCREENS.filter(({ access, name }) => access === "public" || name === "DeleteAccount"),
  Tabs: SCREENS,
};

const STACK_OPTIONS: StackNavigationOptions = {
  headerMode: "screen",
  // Without it a browser gives lists no height, and they render every row.
  cardStyle: { flex: 1 },
  // In a browser a detached list measures each row as nothing, and so draws all of them too.
  detachPreviousScreen: Platform.OS !== "web",
  header: ({ options, navigation, route, back }) => (
    <Header
      title={options.title}
      onBack={back && navigation.goBack}
      namesClass={CLASS_SCREENS.has(route.name)}
    />
  ),
};

export function RootNavigator() {
  const t = useKitText();
  const language = useLanguage();
  const theme = useAppTheme();
  const { user } = useSession();
  // A user that an older release saved has no word on the rules, and must still get in offline.
  const isWelcomed = user?.firstName && user.hasAcceptedRules !== false;
  const home = !user ? "SignIn" : isWelcomed ? "Tabs" : "GiveName";
  const linking = useMemo(() => linkingFrom(home), [home]);
  const [isReady, setReady] = useState(false);
  useFreshUser();
  const isInLinkedClass = useLinkedAccount(isReady && user !== null);
  useIncomingLinks(isReady && home === "Tabs" && isInLinkedClass);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      linking={linking}
      onReady={() => {
        closeInvitationPage();
        setReady(true);
      }}
      documentTitle={{
        formatter: (options) => [options?.title, t("appName")].filter(Boolean).join(" · "),
      }}
    >
      <Stack.Navigator
        UNSTABLE_router={frontScreenRouter}
        layout={({ children }) => <ScreenTable value={STACK_SCREENS}>{children}</ScreenTable>}
        screenOptions={STACK_OPTIONS}
        screenLayout={({ children }) => (
          <OnceFocused>
            <ReachableWhenFocused>{children}</ReachableWhenFocused>
          </OnceFocused>
        )}
      >
        <Stack.Screen
          name={home}
          component={HOMES[home]}
          options={{ headerShown: home !== "Tabs" }}
        />
        {SCREENS_BESIDE[home].map(({ name, component, title }) => (
          <Stack.Screen
            key={name}
            name={name}
            navigationKey={home}
            component={component}
            options={{ title: title[language] }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
