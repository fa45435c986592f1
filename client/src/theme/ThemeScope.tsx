import { vars } from "nativewind";
import { useMemo, type PropsWithChildren } from "react";
import { View } from "react-native";
import { useColours } from "./theme";

/** Gives the colour classes below it their values. Whatever leaves the tree needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  const colours = useColours();
  const variables = useMemo(() => vars(colours), [colours]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
