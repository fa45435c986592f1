import type { Ref } from "react";
import { Platform, Pressable, type PressableProps, type View } from "react-native";

type TouchableProps = Omit<PressableProps, "onPress" | "style"> & {
  onPress?: () => unknown;
  ref?: Ref<View>;
};

/** Anything that can be tapped: it shows the press and, in a browser, answers to the keyboard. */
export function Touchable({ className = "", role = "button", onPress, ...props }: TouchableProps) {
  // react-native-web presses only buttons with the space bar.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " " || props.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      className={`active:opacity-70 ${className}`}
      {...spaceBar}
      {...props}
    />
  );
}
