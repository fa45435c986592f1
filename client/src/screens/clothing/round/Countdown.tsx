import { mdiAlarm, mdiClockOutline } from "@mdi/js";
import { wallClockAt } from "@yearbook/common/rules/wallClock";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { secondsToHours } from "date-fns/secondsToHours";
import { secondsToMinutes } from "date-fns/secondsToMinutes";
import { memo } from "react";
import { Text, View } from "react-native";
import { Card } from "../../../components/cards/Card";
import { Icon } from "../../../components/icons/Icon";
import { timeOf, today } from "../../../components/pickers/typedClock";
import { useCurrentClass } from "../../../hooks/account/useSession";
import { useColumns } from "../../../hooks/screen/useColumns";
import { Caption, Label } from "../../../components/text/Typography";
import { useServerNow } from "../../../hooks/api/useServerNow";
import { useClothingText } from "../../../translations/clothing";
import { useRoundsText } from "../../../translations/rounds";
import { useFormats } from "../useFormats";

const CALM = {
  surface: "card",
  tone: "ink",
  box: "bg-raised",
  figure: "text-ink",
  unit: "muted",
} as const;
const URGENCY = {
  closesIn: CALM,
  tomorrow: CALM,
  lastDay: { ...CALM, surface: "accent", tone: "accent", figure: "text-accent" },
  lastHour: {
    surface: "accent",
    tone: "accent",
    box: "bg-fill",
    figure: "text-on-fill",
    unit: "on-fill",
  },
} as const;

// Figures of equal width keep the seconds from jittering.
const TABULAR = { fontVariant: ["tabular-nums" as const] };

/** Follows the server's clock. On the last day it turns red and counts seconds. */
export const Countdown = memo(function Countdown({
  deadline,
  onPress,
}: {
  deadline: string;
  onPress?: () => void;
}) {
  const t = useClothingText();
  const rounds = useRoundsText();
  const { timeZone } = useCurrentClass();
  const { when } = useFormats();
  const isCramped = useColumns() === 1;
  const now = useServerNow();
  const seconds = Math.max(0, differenceInSeconds(deadline, now, { roundingMethod: "ceil" }));
  const hours = secondsToHours(seconds);
  const days = Math.floor(hours / 24);
  const parts = [
    { value: days, unit: t("round.days", { count: days }) },
    { value: hours % 24, unit: t("round.hours", { count: hours % 24 }) },
    { value: secondsToMinutes(seconds) % 60, unit: t("round.minutes") },
    { value: seconds % 60, unit: t("round.seconds") },
  ];
  const shown = days > 0 ? parts.slice(0, -1) : parts.slice(1);
  const clock = wallClockAt(deadline, timeZone);
  const day = clock.day === today(timeZone).day ? "lastDay" : "tomorrow";
  const urgency = days > 0 ? "closesIn" : hours > 0 ? day : "lastHour";
  const look = URGENCY[urgency];

  return (
    <Card surface={look.surface} onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <Icon path={days > 0 ? mdiClockOutline : mdiAlarm} size={20} tone={look.tone} />
        <Label tone={look.tone} className="flex-1">
          {urgency === "tomorrow"
            ? rounds("deadline.tomorrow", { time: timeOf(clock) })
            : t(`round.${urgency}`)}
        </Label>
      </View>
      <View
        role="timer"
        aria-label={shown.map(({ value, unit }) => `${value} ${unit}`).join(", ")}
        className="flex-row gap-2"
      >
        {shown.map(({ value, unit }, index) => (
          <View
            key={index}
            className={`flex-1 justify-center gap-x-1 rounded-xl px-1 py-2 ${look.box} ${isCramped ? "items-center" : "flex-row flex-wrap items-baseline"}`}
          >
            <Text className={`text-2xl font-extrabold ${look.figure}`} style={TABULAR}>
              {value}
            </Text>
            <Caption tone={look.unit}>{unit}</Caption>
          </View>
        ))}
      </View>
      <Caption>{when(deadline, "zoned")}</Caption>
    </Card>
  );
});
