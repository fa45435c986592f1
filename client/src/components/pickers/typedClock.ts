import { parseTime } from "@yearbook/common/rules/typedTimes";
import { instantAt, wallClockAt, type WallClock } from "@yearbook/common/rules/wallClock";
import { serverNow } from "../../hooks/api/useServerNow";

/** What the two boxes of a `DateTimePicker` hold. */
export interface TypedClock {
  day: string | null;
  time: string;
}

/** The time that a picked date has until another is typed. */
export const EVENING = { hours: 20, minutes: 0 };

export const today = (timeZone: string) =>
  wallClockAt(new Date(serverNow()).toISOString(), timeZone);

const twoDigits = (value: number) => String(value).padStart(2, "0");

export const timeOf = ({ hours, minutes }: typeof EVENING) =>
  `${twoDigits(hours)}:${twoDigits(minutes)}`;

export const dayOf = ({ year, month, day }: WallClock) =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;

export function writeClock(instant: string | null, timeZone: string): TypedClock {
  if (!instant) return { day: null, time: "" };
  const clock = wallClockAt(instant, timeZone);
  return { day: dayOf(clock), time: timeOf(clock) };
}

/** The instant; null if both boxes are empty; or "" with what is wrong. */
export function readClock(
  typed: TypedClock,
  timeZone: string,
): { value: string | null; fault?: "noDate" | "noTime" | "skipped" } {
  if (typed.day === null && !typed.time.trim()) return { value: null };
  const [year = 0, month = 0, day = 0] = (typed.day ?? "").split("-").map(Number);
  // A year that is being typed passes through 2, 20 and 202.
  if (year < 2000) return { value: "", fault: "noDate" };
  const time = parseTime(typed.time);
  if (!time) return { value: "", fault: "noTime" };
  const value = instantAt({ year, month, day, ...time }, timeZone);
  return value ? { value } : { value: "", fault: "skipped" };
}
