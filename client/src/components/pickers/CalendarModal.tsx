import { localeTag } from "@yearbook/common/rules/timeZones";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { DatePickerModal, de, enGB, registerTranslation } from "react-native-paper-dates";
import { useDateLocale } from "../../translations/dateLocale";
import { useKitText } from "../../translations/kit";

interface Props {
  day: string | null;
  earliest?: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

const YEARS_AHEAD = 3;

export default function CalendarModal({ day, earliest, onPick, onClose }: Props) {
  const t = useKitText();
  const locale = localeTag(useDateLocale());
  registerTranslation(locale, locale === localeTag("de") ? de : enGB);
  const date = day ? parseISO(day) : undefined;
  const startDate = earliest ? parseISO(earliest) : undefined;
  // Screen readers reach the list of years even while it is hidden, so it is kept short.
  const years = [date, startDate, new Date()].flatMap((known) => known?.getFullYear() ?? []);
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={locale}
      startWeekOnMonday
      label={t("dates.chooseDate")}
      saveLabel={t("done")}
      date={date}
      validRange={{ startDate }}
      startYear={Math.min(...years)}
      endYear={Math.max(...years) + YEARS_AHEAD}
      onDismiss={onClose}
      onConfirm={(picked) => (picked.date ? onPick(format(picked.date, "yyyy-MM-dd")) : onClose())}
    />
  );
}
