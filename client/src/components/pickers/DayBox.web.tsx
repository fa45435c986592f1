import { useState } from "react";
import { useAppTheme } from "../../theme/theme";
import { inputBorder } from "../inputs/TextBox";
import type { DayBoxProps } from "./DayBox";

/** What react-native-web gives every other text. */
const FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** The browser's own date field: its calendar suits the device, the keyboard and screen readers. */
export function DayBox({ label, day, earliest, error, onChange }: DayBoxProps) {
  const [isFocused, setFocused] = useState(false);
  const { dark } = useAppTheme();
  return (
    <div className={`flex shrink grow rounded-xl bg-card ${inputBorder(isFocused, !!error)}`}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={!!error}
        value={day ?? ""}
        min={earliest}
        // Without it the year takes six digits.
        max="9999-12-31"
        className="min-h-11 min-w-32 grow bg-transparent px-3 text-base text-ink outline-none"
        style={{ colorScheme: dark ? "dark" : "light", fontFamily: FONT }}
        onChange={({ target }) => onChange(target.value || (target.validity.badInput ? "" : null))}
        onFocus={() => setFocused(true)}
        onBlur={({ target }) => {
          setFocused(false);
          if (target.validity.badInput) onChange("");
          // A year typed as 27 arrives as 0027.
          else if (day?.startsWith("00")) onChange(`20${day.slice(2)}`);
          else if (day === "") onChange(null);
        }}
      />
    </div>
  );
}
