import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "../hooks/device/useStore";
import {
  changeArrival,
  openedInvitationStore,
  wantedPathStore,
} from "../services/links/incomingLinks";
import { navigationRef } from "../services/links/navigationRef";
import { chosenClassStore, userStore } from "../services/account/session";
import { ENTRANCE_PATHS, TAB_PATHS } from "./homePaths";
import type { StackScreen } from "./stackScreen";
import { STACK_SCREENS } from "./stackScreens";
import type { RootParams } from "./types";

const stackPaths = Object.entries<StackScreen>(STACK_SCREENS).map(([name, { path }]) => [
  name,
  path,
]);

const screens = {
  ...ENTRANCE_PATHS,
  Tabs: { screens: TAB_PATHS },
  ...(Object.fromEntries(stackPaths) as object),
};

/** `home` lies beneath a page that is opened directly, so that there is a way back. */
export function linkingFrom(home: keyof RootParams): LinkingOptions<RootParams> {
  return {
    prefixes: [],
    config: { initialRouteName: home, screens },
    // On phones every link comes in through `wantedPathStore`.
    getInitialURL: () => null,
    subscribe: () => undefined,
  };
}

function showPath(path: string) {
  const isShown = navigationRef.getCurrentRoute()?.path?.split("?")[0] === path.split("?")[0];
  const state = getStateFromPath<RootParams>(path, { screens });
  const action = state && getActionFromState(state, { screens });
  if (action && !isShown && path !== screens.GiveName) navigationRef.dispatch(action);
}

function showInvitation(code: string) {
  const ownClass = userStore.get()?.classes.find(({ inviteCode }) => inviteCode === code);
  if (ownClass) void chosenClassStore.save(ownClass.id);
  else navigationRef.navigate("JoinClass", { code });
}

/** Opens the page or invitation that a link asked for, once the person has signed in. */
export function useIncomingLinks(canOpen: boolean) {
  const path = useStore(wantedPathStore);
  const openedCode = useStore(openedInvitationStore);

  useEffect(() => {
    if (!path || !canOpen) return;
    wantedPathStore.set(null);
    showPath(path);
  }, [path, canOpen]);

  useEffect(() => {
    if (!openedCode || !canOpen) return;
    openedInvitationStore.set(null);
    void changeArrival({ inviteCode: undefined });
    showInvitation(openedCode);
  }, [openedCode, canOpen]);
}
