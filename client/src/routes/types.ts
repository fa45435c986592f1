import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { FeatureParams } from "./stackScreens";

export type TabParams = Record<"Start" | "Yearbook" | "Forum" | "More", undefined> & {
  /** Without a round, it shows the newest. */
  Clothing: { roundId?: string } | undefined;
};

type AllParams = FeatureParams & {
  SignIn: undefined;
  GiveName: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};
export type RootParams = { [Name in keyof AllParams]: AllParams[Name] };

export type ScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

// Types `useNavigation()` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
