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
  onPick: (clock: WallClock) => void;
  onClose: () => void;
}

export default function ClockModal({ part, clock, onPick, onClose }: Props) {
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
      date={new Date(clock.year, clock.month - 1, clock.day)}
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
      onConfirm={({ hours, minutes }) => onPick({ ...clock, hours: hours % 24, minutes })}
    />
  );
}
