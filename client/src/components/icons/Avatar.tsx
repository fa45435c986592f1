import { Avatar as PaperAvatar } from "react-native-paper";
import { View } from "react-native";
import { useColours } from "../../theme/theme";

function initialsOf(name: string) {
  const letters = name.split(" ").flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={initialsOf(name)}
        size={size}
        color={colours["on-chosen"]}
        style={{ backgroundColor: colours.chosen }}
        labelStyle={{ fontSize: size * 0.4, fontWeight: "700" }}
        maxFontSizeMultiplier={1}
      />
    </View>
  );
}
