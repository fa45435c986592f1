import type { Words } from "@yearbook/common/schemas/ideas";
import { View } from "react-native";
import { Body, Caption, Display } from "../../components/text/Typography";

/** A motto in large type, under a word on what it is. */
export function MottoHeadline({ words, kicker }: { words: Words; kicker: string }) {
  const size = words.text.length > 40 ? "!text-xl" : "!text-2xl";
  return (
    <View className="gap-0.5">
      <Caption tone="idea" className="font-bold uppercase tracking-wider">
        {kicker}
      </Caption>
      <Display className={size}>{words.text}</Display>
      {!!words.subline && <Body tone="muted">{words.subline}</Body>}
    </View>
  );
}
