import type { PropsWithChildren, Ref } from "react";
import { Platform, type PressableProps, type View, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { withClassName } from "../../theme/withClassName";

const Ripple = withClassName(TouchableRipple);

const IS_WEB = Platform.OS === "web";

/** On phones a ripple keeps within round corners only if it is clipped. */
export const RIPPLE = { borderless: !IS_WEB };

/** Paper's tint under the mouse would replace the ground that `className` gives. */
const NO_HOVER_TINT = IS_WEB ? { backgroundColor: "" } : undefined;

type TouchableProps = PropsWithChildren<
  Omit<
    PressableProps,
    "onPress" | "onPressIn" | "onPressOut" | "onLongPress" | "style" | "children"
  >
> & { onPress?: () => unknown; disabled?: boolean; style?: ViewStyle; ref?: Ref<View> };

/** Anything that can be tapped: it shows the press and, in a browser, answers to the keyboard. */
export function Touchable({ role = "button", onPress, children, ...props }: TouchableProps) {
  // react-native-web presses only buttons with the space bar.
  const spaceBar = IS_WEB &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || props.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Ripple
      role={role}
      onPress={() => void onPress?.()}
      style={NO_HOVER_TINT}
      {...RIPPLE}
      {...spaceBar}
      {...props}
    >
      {/* Paper takes one child. */}
      <>{children}</>
    </Ripple>
  );
}
