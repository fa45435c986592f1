import {
  mdiBookOpenPageVariant,
  mdiBookOpenPageVariantOutline,
  mdiDotsHorizontalCircle,
  mdiDotsHorizontalCircleOutline,
  mdiForum,
  mdiForumOutline,
  mdiSchool,
  mdiSchoolOutline,
  mdiTshirtCrew,
  mdiTshirtCrewOutline,
} from "@mdi/js";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/icons/Icon";
import { Header } from "./frame/Header";
import { ReachableWhenFocused } from "./frame/ReachableWhenFocused";
import { COLUMN_WIDTH } from "../components/screen/ScreenFrame";
import { useTextScale } from "../hooks/screen/useTextScale";
import { useSession } from "../hooks/account/useSession";
import { useTabsAhead } from "./useTabsAhead";
import { useChunksAhead } from "../hooks/chunks/useChunk";
import { useAppTheme } from "../theme/theme";
import { useKitText } from "../translations/kit";
import { guardedScreen } from "./guardedScreen";
import { STACK_SCREENS } from "./stackScreens";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

/** What most people come for, then whatever else a student can open. */
const LOADED_AHEAD = [
  STACK_SCREENS.NewOrder.load,
  () => import("../hooks/mottos/useMottos").then(({ prefetchArchive }) => prefetchArchive()),
  ...Object.values(STACK_SCREENS).flatMap(({ access, load }) => (access === "member" ? load : [])),
];

const TABS = {
  Start: {
    icons: [mdiSchool, mdiSchoolOutline],
    component: guardedScreen({
      access: "user",
      load: () => import("../screens/account/StartScreen"),
    }),
  },
  Yearbook: {
    icons: [mdiBookOpenPageVariant, mdiBookOpenPageVariantOutline],
    component: guardedScreen({
      access: "member",
      load: () => import("../screens/yearbook/YearbookScreen"),
    }),
  },
  Clothing: {
    icons: [mdiTshirtCrew, mdiTshirtCrewOutline],
    component: guardedScreen({
      access: "member",
      load: () => import("../screens/clothing/ClothingScreen"),
    }),
  },
  Forum: {
    icons: [mdiForum, mdiForumOutline],
    component: guardedScreen({
      access: "member",
      load: () => import("../screens/forum/ForumScreen"),
    }),
  },
  More: {
    icons: [mdiDotsHorizontalCircle, mdiDotsHorizontalCircleOutline],
    component: guardedScreen({ access: "user", load: () => import("../screens/more/MoreScreen") }),
  },
} as const;

const IN_A_CLASS = ["Yearbook", "Clothing", "Forum", "More"] as const;
const WITHOUT_A_CLASS = ["Start", "More"] as const;

// Labels follow the text size only as far as they stay whole.
const TAB_PADDING = 10;
const LONGEST_LABEL_EMS = 4.8;

export function TabNavigator() {
  const t = useKitText();
  const { colours, colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const names = useSession().schoolClass ? IN_A_CLASS : WITHOUT_A_CLASS;
  useChunksAhead(LOADED_AHEAD);
  const drawnAhead = useTabsAhead(names.length);
  const labelRoom = Math.min(width, COLUMN_WIDTH) / IN_A_CLASS.length - TAB_PADDING;
  const fontSize = Math.min(12 * useTextScale(), labelRoom / LONGEST_LABEL_EMS);
  const lineHeight = Math.ceil((fontSize * 4) / 3);
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ReachableWhenFocused>{children}</ReachableWhenFocused>}
      backBehavior="history"
      screenOptions={{
        header: ({ options }) => <Header title={options.title} />,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarInactiveTintColor: colours.muted,
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: 44 + lineHeight + bottom,
          paddingTop: 2,
          paddingHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
        },
        tabBarLabelStyle: {
          fontFamily: "System",
          fontSize,
          lineHeight,
          fontWeight: "700",
        },
      }}
    >
      {names.map((name, at) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={{
            lazy: at >= drawnAhead,
            title: t(`tabs.${name}`),
            tabBarLabel: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon path={TABS[name].icons[focused ? 0 : 1]} size={26} colour={colors.primary} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
