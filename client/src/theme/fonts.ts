import { Platform, StyleSheet, type TextStyle } from "react-native";

/** A browser's text size setting reaches only text that is measured in rem. */
const size = (points: number) => (Platform.OS === "web" ? `${points / 16}rem` : points) as number;

const font = (points: number, line: number, fontWeight?: TextStyle["fontWeight"]) => ({
  fontSize: size(points),
  lineHeight: size(line),
  fontWeight,
  // Paper would set all text left to right, names in Arabic too.
  textAlign: "auto" as const,
  writingDirection: "auto" as const,
});

/** Our variants of Paper's `Text`. In a style sheet they become classes that `className` outranks. */
export const FONTS = StyleSheet.create({
  display: font(30, 36, "800"),
  heading: font(20, 28, "700"),
  title: font(18, 24, "700"),
  label: font(16, 24, "700"),
  body: font(16, 24),
  caption: font(14, 20),
});
