import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import type { Mood } from "../../components/feedback/moods";

/** A passing notice. What someone has to act on belongs in a `Notice`. */
export function showToast(text: string, mood: Mood = "success") {
  Toast.show({
    type: "notice",
    text1: text,
    props: { mood },
    visibilityTime: mood === "warn" ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(text);
}
