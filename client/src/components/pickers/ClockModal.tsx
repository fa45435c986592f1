import type { WallClock } from "@yearbook/common/rules/wallClock";
import {
  DatePickerModal,
  TimePickerModal,
  de,
  enGB,
  registerTranslation,
} from "react-native-paper-dates";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";

registerTranslation("en-GB", enGB);
registerTranslation("de", de);

interface Props {
  part: "date" | "time";
  clock: WallClock;
  earliest?: WallClock;
  onPick: (clock: WallClock) => void;
  onClose: () => void;
}

/** Whoever types 24:00 means the end of that day, not its start. */
const LAST_MINUTE = { hours: 23, minutes: 59 };

const dayOf = ({ year, month, day }: WallClock) => new Date(year, month - 1, day);

export default function ClockModal({ part, clock, earliest, onPick, onClose }: Props) {
  const t = useKitText();
  const locale = useLanguage() === "de" ? "de" : "en-GB";
  const shared = { visible: true, locale, onDismiss: onClose };

  return part === "date" ? (
    <DatePickerModal
      {...shared}
      mode="single"
      startWeekOnMonday
      label={t("dates.chooseDate")}
      saveLabel={t("done")}
      date={dayOf(clock)}
      validRange={earliest && { startDate: dayOf(earliest) }}
      onConfirm={({ date }) =>
        date
          ? onPick({
              ...clock,
              year: date.getFullYear(),
              month: date.getMonth() + 1,
              day: date.getDate(),
            })
          : onClose()
      }
    />
  ) : (
    <TimePickerModal
      {...shared}
      use24HourClock
      label={t("dates.chooseTime")}
      cancelLabel={t("cancel")}
      confirmLabel={t("done")}
      hours={clock.hours}
      minutes={clock.minutes}
      onConfirm={(time) => onPick({ ...clock, ...(time.hours === 24 ? LAST_MINUTE : time) })}
    />
  );
}
