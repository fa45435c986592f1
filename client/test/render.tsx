import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { cleanup, render } from "@testing-library/react-native";
import type { Role, SchoolClass, User } from "@yearbook/common/schemas/accounts";
import type { Language } from "@yearbook/common/schemas/basics";
import type { ComponentType } from "react";
import { Text } from "react-native";
import { HeaderAction } from "../src/routes/frame/HeaderAction";
import { frontScreenRouter } from "../src/routes/frontScreenRouter";
import { ScreenTable } from "../src/hooks/screen/useScreenLink";
import { AppProviders } from "../src/provider/AppProviders";
import { navigationRef } from "../src/services/links/navigationRef";
import { STACK_SCREENS } from "../src/routes/stackScreens";
import { connectionStore } from "../src/services/api/connection";
import { queryClient } from "../src/services/storage/queryClient";
import { beginSession, endSession } from "../src/services/account/session";
import { discardWrites } from "../src/services/writes/writeStore";
import { i18n } from "../src/translations/i18n";

export * from "./fakeServer";
export { navigationRef };

export const CLASS: SchoolClass = {
  id: "class-1",
  school: "Gymnasium am Park",
  year: 2027,
  label: "Q2",
  timeZone: "Europe/Berlin",
  inviteCode: "invite-1",
  inviteUrl: "https://yearbook.example/join/invite-1",
  createdAt: "2027-01-01T12:00:00.000Z",
  role: "member",
};

export const ME: User = {
  id: "user-1",
  email: "lena@example.org",
  firstName: "Lena",
  surname: "Müller",
  displayName: "Lena Müller",
  correctedNames: [],
  language: "en",
  createdAt: "2027-01-01T12:00:00.000Z",
  hasAcceptedRules: true,
  isOperator: false,
  classes: [CLASS],
};

interface Options {
  role?: Role;
  /** Changes to `ME`; null for someone who is signed out. */
  user?: Partial<User> | null;
  params?: object;
  language?: Language;
}

export const goOffline = () => connectionStore.set("disconnected");
export const goOnline = () => connectionStore.set("online");

// Timers that clear the cache would keep Jest from ending.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  goOnline();
  await endSession();
  await discardWrites(() => true);
  await AsyncStorage.clear();
});

const Stack = createStackNavigator();
const Elsewhere = ({ route }: any) => <Text>Opened {route.name}</Text>;

/** Shows a screen or component on top of a stack. Any other screen reads "Opened NAME". */
export async function renderScreen(Screen: ComponentType<any>, options: Options = {}) {
  const { role = "member", user, params, language = "en" } = options;
  await i18n.changeLanguage(language);
  if (user !== null)
    await beginSession("token-1", { ...ME, classes: [{ ...CLASS, role }], ...user });
  const routes = [{ name: "Tabs" }, { name: "Tested", params }];
  return render(
    <AppProviders>
      <NavigationContainer ref={navigationRef} initialState={{ index: 1, routes }}>
        <Stack.Navigator
          UNSTABLE_router={frontScreenRouter}
          layout={({ children }) => <ScreenTable value={STACK_SCREENS}>{children}</ScreenTable>}
          screenOptions={{ animation: "none", headerRight: () => <HeaderAction /> }}
        >
          {["Tabs", ...Object.keys(STACK_SCREENS)].map((name) => (
            <Stack.Screen key={name} name={name} component={Elsewhere} />
          ))}
          <Stack.Screen name="Tested" component={Screen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
}
