import { Platform, useWindowDimensions } from "react-native";

// react-native-web always reports a scale of 1, whatever font size the browser is set to.
const BROWSER_SCALE =
  Platform.OS === "web" ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** By how much the phone's or the browser's setting enlarges text. */
export const useTextScale = () => useWindowDimensions().fontScale * BROWSER_SCALE;
