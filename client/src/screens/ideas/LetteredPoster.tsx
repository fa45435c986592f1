import { inOneLine } from "@yearbook/common/rules/ideas";
import { POSTER_LOOKS, SUNBURST } from "@yearbook/common/rules/mottos/poster";
import type { Words } from "@yearbook/common/schemas/ideas";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Touchable } from "../../components/buttons/Touchable";
import { ArtworkView } from "../../components/clothing/ArtworkView";
import { useLettered, useLettering } from "../../hooks/prints/useLettering";

interface Props {
  words: Words;
  /** A word on what it is. */
  kicker: string;
  /** Of the lettering. */
  height: number;
  onPress?: () => unknown;
}

/** Words in the class's lettering, on that style's colours. Until it arrives, they are plain text. */
export function LetteredPoster({ words: { text, subline }, kicker, height, onPress }: Props) {
  const { artwork } = useLettered({ text, subline });
  const { ground, ink } = POSTER_LOOKS[useLettering().data?.style ?? "college"];
  const colour = { color: ink };
  const content = (
    <View
      className="gap-3 overflow-hidden rounded-2xl px-5 pb-5 pt-4"
      style={{ backgroundColor: ground }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Path d={SUNBURST.path} fill={ink} opacity={SUNBURST.opacity} />
        </Svg>
      </View>
      <Text className="text-center text-sm font-bold uppercase tracking-widest" style={colour}>
        {kicker}
      </Text>
      {artwork ? (
        <ArtworkView
          artwork={artwork}
          colour={ink}
          height={height}
          label={inOneLine({ text, subline })}
        />
      ) : (
        <View className="justify-center gap-1" style={{ minHeight: height }}>
          <Text
            className={`text-center font-extrabold ${text.length > 24 ? "text-xl" : "text-3xl"}`}
            style={colour}
          >
            {text}
          </Text>
          {!!subline && (
            <Text className="text-center text-base" style={colour}>
              {subline}
            </Text>
          )}
        </View>
      )}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable className="rounded-2xl" onPress={onPress}>
      {content}
    </Touchable>
  );
}
