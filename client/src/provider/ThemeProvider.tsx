import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useAppearance } from "../hooks/device/usePreferences";
import { THEMES } from "../theme/theme";
import { ThemeScope } from "../theme/ThemeScope";

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppearance();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = THEMES[scheme];

  // The keyboard, scroll bars and system sheets follow the choice too.
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    void setBackgroundColorAsync(THEMES[scheme].colours.canvas);
  }, [appearance, scheme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <ThemeScope>{children}</ThemeScope>
    </PaperProvider>
  );
}
