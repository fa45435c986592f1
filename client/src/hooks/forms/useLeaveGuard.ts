import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { confirm } from "../prompts/confirm";
import { useKitText } from "../../translations/kit";

export const confirmDiscard = (t: ReturnType<typeof useKitText>) =>
  confirm({
    title: t("leave.title"),
    message: t("leave.message"),
    action: t("leave.discard"),
    cancel: t("leave.stay"),
    destructive: true,
  });

let isExcused = false;

/** Takes a step past every guard: after a deletion, what was typed has nowhere to be saved. */
export function leaveUnasked(step: () => void) {
  isExcused = true;
  try {
    step();
  } finally {
    isExcused = false;
  }
}

/** Asks before the screen is left, or the page closed, while something is unsaved. */
export function useLeaveGuard(hasUnsaved: () => boolean) {
  const t = useKitText();
  const navigation = useContext(NavigationContext);
  const mustAsk = useEffectEvent(hasUnsaved);

  useEffect(
    () =>
      navigation?.addListener("beforeRemove", async (event) => {
        if (isExcused || event.defaultPrevented || !mustAsk()) return;
        event.preventDefault();
        // The step stays that of whoever took it, also where this screen lies beneath another.
        const step = { source: undefined, ...event.data.action };
        if (await confirmDiscard(t)) navigation.dispatch(step);
      }),
    [navigation, t],
  );

  useEffect(() => {
    if (Platform.OS !== "web") return;
    const ask = (event: Event) => mustAsk() && event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, []);
}
