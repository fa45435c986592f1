import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
// Paper's Babel plugin does not know its MD3 themes: importing one would bundle all of Paper.
import { DefaultTheme as paper, useTheme } from "react-native-paper";
import colourClasses from "./colourClasses.json";
import { FONTS } from "./fonts";
import palette from "./palette.json";

type Scheme = "light" | "dark";

/** The names that work as `bg-…`, `text-…` and `border-…` classes, and in `useColours()`. */
export type ColourName = keyof typeof colourClasses;

type Role = Exclude<keyof typeof palette.light, "elevation">;

function buildTheme(scheme: Scheme) {
  const roles = palette[scheme];
  const dark = scheme === "dark";
  const colours = Object.fromEntries(
    Object.entries(colourClasses).map(([name, role]) => [name, roles[role as Role]]),
  ) as Record<ColourName, string>;
  const navigation: Theme = {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: roles.primary,
      background: roles.background,
      card: roles.background,
      text: roles.onBackground,
      border: roles.outlineVariant,
      notification: roles.buttonFill,
    },
  };
  const fonts = { ...paper.fonts, ...FONTS };
  return { ...paper, dark, fonts, colors: { ...paper.colors, ...roles }, colours, navigation };
}

export const THEMES = { light: buildTheme("light"), dark: buildTheme("dark") };

export const useAppTheme = () => useTheme<typeof THEMES.light>();

/** For what takes a colour as a value: drawings, charts and Paper's props. */
export const useColours = () => useAppTheme().colours;
