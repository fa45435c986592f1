import { Platform, View, type ViewProps } from "react-native";

// In a browser a button or an input inside would still take the keyboard's focus.
const OUT_OF_REACH = Platform.OS === "web" && { inert: true };

/** Shows a library's control as a mere picture, out of reach of touch, keys and screen readers. */
export function Decoration(props: Pick<ViewProps, "children" | "onLayout">) {
  return <View aria-hidden style={{ pointerEvents: "none" }} {...OUT_OF_REACH} {...props} />;
}
