import { mdiCalendar } from "@mdi/js";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import { useState } from "react";
import { useDateLocale } from "../../translations/dateLocale";
import { useKitText } from "../../translations/kit";
import { lazyComponent } from "../chunks/lazyComponent";
import { PickerButton } from "./PickerButton";

const CalendarModal = lazyComponent(() => import("./CalendarModal"));

export interface DayBoxProps {
  label: string;
  /** `YYYY-MM-DD`; null if empty, and "" if half typed. */
  day: string | null;
  earliest?: string;
  error?: string;
  onChange: (day: string | null) => unknown;
}

export function DayBox({ label, day, earliest, error, onChange }: DayBoxProps) {
  const t = useKitText();
  const locale = useDateLocale();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        icon={mdiCalendar}
        value={day ? formatInstant(`${day}T00:00:00Z`, "UTC", locale, "date") : undefined}
        placeholder={t("dates.chooseDate")}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <CalendarModal
          day={day}
          earliest={earliest}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
