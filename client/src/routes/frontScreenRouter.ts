import type { NavigationAction, NavigationState, Router } from "@react-navigation/native";
import { navigationRef } from "../services/links/navigationRef";

const STAYING = ["SET_PARAMS", "REPLACE_PARAMS", "PRELOAD"];

const onlyOpens = ({ type, payload = {} }: NavigationAction) =>
  type === "PUSH" || (type === "NAVIGATE" && !("pop" in payload && payload.pop));

/**
 * Only the screen in front decides where the app goes. One whose save ends after it was left or
 * covered can close itself and nothing else, so no screen has to ask whether it is still shown.
 */
export function frontScreenRouter<Stack extends NavigationState, Action extends NavigationAction>(
  stack: Router<Stack, Action>,
): Partial<Router<Stack, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { source, type } = action;
      const inFront = [state.routes[state.index]?.key, navigationRef.getCurrentRoute()?.key];
      if (!source || inFront.includes(source) || STAYING.includes(type)) {
        return stack.getStateForAction(state, action, options);
      }
      const place = state.routes.findIndex(({ key }) => key === source);
      if (place < 1 || onlyOpens(action)) return state;
      const routes = state.routes.filter(({ key }) => key !== source);
      return { ...state, routes, index: state.index - 1 };
    },
  };
}
