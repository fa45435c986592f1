import { mdiCalendar, mdiClockOutline, mdiClose } from "@mdi/js";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import { instantAt, wallClockAt, type WallClock } from "@yearbook/common/rules/wallClock";
import { useState } from "react";
import { View } from "react-native";
import { serverNow } from "../../hooks/api/useServerNow";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../buttons/IconButton";
import { Labelled, type LabelProps } from "../inputs/Labelled";
import { lazyComponent } from "../layout/lazyComponent";
import { PickerButton } from "./PickerButton";

const ClockModal = lazyComponent(() => import("./ClockModal"));

/** The time that a picked date has until another is chosen. */
export const EVENING = { hours: 20, minutes: 0 };

export const today = (timeZone: string) =>
  wallClockAt(new Date(serverNow()).toISOString(), timeZone);
const twoDigits = (value: number) => String(value).padStart(2, "0");
const timeOf = (clock: WallClock) => `${twoDigits(clock.hours)}:${twoDigits(clock.minutes)}`;
const dateOf = (clock: WallClock) =>
  `${clock.year}-${twoDigits(clock.month)}-${twoDigits(clock.day)}`;
const midnightOf = (date: string) => `${date}T00:00:00Z`;

interface DatePickerProps extends LabelProps {
  value: string | null | undefined;
  /** Null when an optional value is cleared. */
  onChange: (value: string | null) => unknown;
}

/** A calendar day, as `YYYY-MM-DD`. */
export function DatePicker({ value, onChange, ...labels }: DatePickerProps) {
  const t = useKitText();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <Labelled {...labels}>
      <View className="flex-row items-center gap-2">
        <PickerButton
          label={labels.label}
          icon={mdiCalendar}
          value={value ? formatInstant(midnightOf(value), "UTC", language, "date") : undefined}
          placeholder={t("dates.chooseDate")}
          error={labels.error}
          onPress={() => setOpen(true)}
        />
        {labels.optional && !!value && (
          <IconButton icon={mdiClose} label={t("clear")} onPress={() => onChange(null)} />
        )}
      </View>
      {isOpen && (
        <ClockModal
          part="date"
          clock={value ? wallClockAt(midnightOf(value), "UTC") : today("UTC")}
          onClose={() => setOpen(false)}
          onPick={(clock) => {
            setOpen(false);
            onChange(dateOf(clock));
          }}
        />
      )}
    </Labelled>
  );
}

type DateTimePickerProps = DatePickerProps & { timeZone: string };

/** An ISO instant from today on, picked on the class's wall clock. A time that the clocks skip gives "". */
export function DateTimePicker({ value, onChange, timeZone, ...labels }: DateTimePickerProps) {
  const t = useKitText();
  const language = useLanguage();
  const [openPart, setOpenPart] = useState<"date" | "time">();
  const [picked, setPicked] = useState<WallClock>();
  const skipped = value === "" ? picked : undefined;
  const clock = value ? wallClockAt(value, timeZone) : skipped;
  const error = skipped ? t("dates.skipped", { time: timeOf(skipped) }) : labels.error;
  const { label } = labels;

  return (
    <Labelled
      hint={t("dates.zone", { zone: timeZone.replaceAll("_", " ") })}
      {...labels}
      error={error}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <PickerButton
          label={t("dates.date", { label })}
          icon={mdiCalendar}
          value={clock && formatInstant(midnightOf(dateOf(clock)), "UTC", language, "date")}
          placeholder={t("dates.chooseDate")}
          error={error}
          onPress={() => setOpenPart("date")}
        />
        <PickerButton
          label={t("dates.time", { label })}
          icon={mdiClockOutline}
          value={clock && timeOf(clock)}
          placeholder={t("dates.chooseTime")}
          error={error}
          onPress={() => setOpenPart("time")}
        />
        {labels.optional && clock && (
          <IconButton icon={mdiClose} label={t("clear")} onPress={() => onChange(null)} />
        )}
      </View>
      {openPart && (
        <ClockModal
          part={openPart}
          clock={clock ?? { ...today(timeZone), ...EVENING }}
          earliest={today(timeZone)}
          onClose={() => setOpenPart(undefined)}
          onPick={(next) => {
            setOpenPart(undefined);
            setPicked(next);
            onChange(instantAt(next, timeZone) ?? "");
          }}
        />
      )}
    </Labelled>
  );
}
