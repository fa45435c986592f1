import type { Ref } from "react";
import type { Text } from "react-native";

/** Phones move a screen reader to the new screen by themselves. */
export const useScreenFocus: (isInFront: boolean) => Ref<Text> = () => null;
