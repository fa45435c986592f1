import { mdiClockOutline, mdiClose } from "@mdi/js";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import { parseTime } from "@yearbook/common/rules/typedTimes";
import { useState } from "react";
import { View } from "react-native";
import { useDateLocale } from "../../translations/dateLocale";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../icons/Icon";
import { Labelled } from "../inputs/Labelled";
import { TextBox } from "../inputs/TextBox";
import { useTextScale } from "../../hooks/screen/useTextScale";
import type { DatePickerProps } from "./DatePicker";
import { DayBox } from "./DayBox";
import { EVENING, dayOf, readClock, timeOf, today, writeClock } from "./typedClock";
import type { TypedClock } from "./typedClock";

type Props = DatePickerProps & { timeZone: string };

/** An ISO instant, entered on the class's wall clock. Boxes that name no instant give "". */
export function DateTimePicker({ value = null, onChange, timeZone, ...labels }: Props) {
  const t = useKitText();
  const locale = useDateLocale();
  const textScale = useTextScale();
  const [draft, setDraft] = useState(() => writeClock(value, timeZone));
  const reading = readClock(draft, timeZone);
  // The form may have been given another value since, as by a shortcut.
  const isCurrent = reading.value === value;
  const typed = isCurrent ? draft : writeClock(value, timeZone);
  const time = parseTime(typed.time);

  function enter(next: TypedClock) {
    setDraft(next);
    onChange(readClock(next, timeZone).value);
  }

  // What is merely unfinished is no error until the form is sent.
  const fault = value ? undefined : (isCurrent && reading.fault) || "noDate";
  const isFaultShown = fault === "skipped" || (fault && labels.error);
  const error = isFaultShown
    ? t(`dates.${fault}`, { time: time ? timeOf(time) : "" })
    : labels.error;
  const zone = timeZone.replaceAll("_", " ");
  const hint = value
    ? t("dates.inZone", { when: formatInstant(value, timeZone, locale), zone })
    : t("dates.zone", { zone });
  const { label } = labels;

  return (
    <Labelled {...labels} hint={hint} error={error}>
      <View className="flex-row flex-wrap items-center gap-2">
        <DayBox
          label={t("dates.date", { label })}
          day={typed.day}
          earliest={dayOf(today(timeZone))}
          error={fault === "noTime" || fault === "skipped" ? undefined : error}
          onChange={(day) => enter({ day, time: typed.time || (day ? timeOf(EVENING) : "") })}
        />
        <View style={{ width: 58 + 48 * textScale }}>
          <TextBox
            hideLabel
            label={t("dates.time", { label })}
            leading={<Icon path={mdiClockOutline} size={20} tone="muted" />}
            placeholder="--:--"
            inputMode="decimal"
            autoComplete="off"
            selectTextOnFocus
            invalid={!!error && fault !== "noDate"}
            value={typed.time}
            onChangeText={(text) => enter({ ...typed, time: text })}
            onBlur={() => time && setDraft({ ...typed, time: timeOf(time) })}
          />
        </View>
        {labels.optional && value !== null && (
          <IconButton
            icon={mdiClose}
            label={t("clear")}
            onPress={() => enter({ day: null, time: "" })}
          />
        )}
      </View>
    </Labelled>
  );
}
