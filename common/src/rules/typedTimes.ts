const TIME = /^(\d{1,2})(?:[:.,h ]?(\d\d))? ?(?:([ap])\.?m\.?|uhr|h)?$/;

/** A time of day as people type it: 18:00, 18.00, 1800, 18 Uhr or 6 pm. Null if it is none. */
export function parseTime(typed: string): { hours: number; minutes: number } | null {
  const [, hourDigits, minuteDigits = "0", half] = TIME.exec(typed.trim().toLowerCase()) ?? [];
  const hours = Number(hourDigits);
  const minutes = Number(minuteDigits);
  if (!hourDigits || minutes > 59) return null;
  if (half) {
    const isOnDial = hours >= 1 && hours <= 12;
    return isOnDial ? { hours: (hours % 12) + (half === "p" ? 12 : 0), minutes } : null;
  }
  // Whoever types 24:00 means the end of that day, not its start.
  if (hours === 24 && minutes === 0) return { hours: 23, minutes: 59 };
  return hours < 24 ? { hours, minutes } : null;
}
