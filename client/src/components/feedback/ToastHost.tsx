import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Icon } from "../icons/Icon";
import { Body } from "../text/Typography";
import { MOODS, type Mood } from "./moods";

const CONFIG: ToastConfig = {
  notice: ({ text1, props, isVisible }) =>
    isVisible && (
      <View
        role="alert"
        className="mx-4 max-w-md shrink flex-row items-center gap-3 rounded-2xl bg-inverse px-4 py-3 shadow-md"
      >
        <Icon path={MOODS[(props as { mood: Mood }).mood].icon} tone="on-inverse" />
        <Body tone="on-inverse" className="shrink">
          {text1}
        </Body>
      </View>
    ),
};

/** Each frame is drawn by script, so none is spent on a notice that looks still or is gone. */
const ANIMATION = {
  enter: { type: "spring", friction: 8, restDisplacementThreshold: 0.01, restSpeedThreshold: 0.2 },
  exit: { type: "timing", duration: 0 },
} as const;

export function ToastHost() {
  // Below the header, so that it covers neither the back button nor a footer's buttons.
  const topOffset = useSafeAreaInsets().top + 60;
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Toast
        config={CONFIG}
        animationConfig={ANIMATION}
        type="notice"
        topOffset={topOffset}
        swipeable={false}
      />
    </View>
  );
}
