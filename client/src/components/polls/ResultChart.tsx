import { useState } from "react";
import { View } from "react-native";
import { usePollsText } from "../../translations/polls";
import { Decoration } from "../accessibility/Decoration";
import { lazyComponent } from "../chunks/lazyComponent";
import { useTextScale } from "../../hooks/screen/useTextScale";
import { Body, Caption, Label } from "../text/Typography";

const Bars = lazyComponent(() => import("./Bars"));

export interface Place {
  id: string;
  label: string;
  rank: number;
  count: number;
}

/** One for each bar. Where names do not fit under the bars, these stand in for them. */
const LETTERS = "ABCDEFGH";
const NARROWEST_NAME = 80;
const BAR_HEIGHT = 140;
const CHART_BOX = { height: BAR_HEIGHT };

/** A bar chart of the first places, and below it all of them as text. */
export function ResultChart({ places }: { places: readonly Place[] }) {
  const t = usePollsText();
  const [width, setWidth] = useState(0);
  const drawn = places.slice(0, LETTERS.length);
  const textScale = useTextScale();
  const isLettered = width > 0 && width / drawn.length < NARROWEST_NAME * textScale;
  const bars = drawn.map(({ rank, count }) => ({ count, leads: rank === 1 }));
  return (
    <View className="gap-3">
      <Decoration onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View className="mb-1 overflow-hidden border-b border-line" style={CHART_BOX}>
          {width > 0 && <Bars bars={bars} width={width} height={BAR_HEIGHT} />}
        </View>
        <View className="flex-row">
          {drawn.map(({ id, label }, index) => (
            <Caption key={id} numberOfLines={2} className="flex-1 px-1 text-center">
              {isLettered ? LETTERS[index] : label}
            </Caption>
          ))}
        </View>
      </Decoration>
      <View role="list" className="gap-2 border-t border-canvas pt-3">
        {places.map(({ id, label, rank, count }, index) => (
          <View
            key={id}
            accessible
            role="listitem"
            aria-label={t("results.place", { rank, label, count })}
            className="flex-row gap-2"
          >
            <Label tone={rank === 1 ? "idea" : "muted"}>{rank}.</Label>
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              <Label className="max-w-full">
                {label}
                {isLettered && index < drawn.length && <Caption> ({LETTERS[index]})</Caption>}
              </Label>
              <Body tone="muted">{t("results.votes", { count })}</Body>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
