import { splitDescription } from "@yearbook/common/rules/mottos/description";
import type { Motto } from "@yearbook/common/schemas/mottos";
import { Text, View, useWindowDimensions } from "react-native";
import { POSTER_COLOURS } from "../../theme/posterColours";
import { Icon } from "../../components/icons/Icon";
import { themeLook } from "../../components/mottos/themeLooks";

const INK = { color: POSTER_COLOURS.ink };
const HIGHLIGHT = { color: POSTER_COLOURS.highlight };
const MARGINS = 72;
const LETTER_WIDTH = 0.62;

/** As large as it can be without breaking its longest word. */
function titleSize(title: string, screenWidth: number) {
  const longestWord = Math.max(...title.split(" ").map((word) => word.length));
  const fitting = (screenWidth - MARGINS) / (longestWord * LETTER_WIDTH);
  const fontSize = Math.round(Math.max(20, Math.min(title.length > 24 ? 30 : 40, fitting)));
  return { fontSize, lineHeight: Math.round(fontSize * 1.15) };
}

interface Props {
  motto: Pick<Motto, "title" | "description" | "tags">;
  /** A small line above the title. */
  kicker?: string;
}

/** A motto in its theme's colour, with the "ABI" in its pun picked out. */
export function MottoPoster({ motto: { title, description, tags }, kicker }: Props) {
  const { icon, colour } = themeLook(tags);
  const { tagline } = splitDescription(description);
  const { width } = useWindowDimensions();
  return (
    <View
      className="min-h-40 justify-center gap-2 overflow-hidden rounded-2xl p-5"
      style={{ backgroundColor: colour }}
    >
      <View className="absolute -bottom-6 -right-4 -rotate-12 opacity-20">
        <Icon path={icon} size={160} colour="#000000" />
      </View>
      {!!kicker && (
        <Text className="text-sm font-bold uppercase tracking-wider" style={INK}>
          {kicker}
        </Text>
      )}
      <Text
        role="heading"
        aria-level={2}
        allowFontScaling={false}
        className="font-extrabold"
        style={[INK, titleSize(title, width)]}
      >
        {title.split(/(ABI)/).map((piece, at) => (
          <Text key={at} style={piece === "ABI" && HIGHLIGHT}>
            {piece}
          </Text>
        ))}
      </Text>
      {!!tagline && (
        <Text className="text-lg leading-6" style={INK}>
          {tagline}
        </Text>
      )}
    </View>
  );
}
