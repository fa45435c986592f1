import { DAY } from "./durations";
import { formatInstant } from "./timeZones";

/** What a clock on the wall shows. The month counts from 1. */
export interface WallClock {
  year: number;
  month: number;
  day: number;
  hours: number;
  minutes: number;
}

/** Reads a formatted time, since @date-fns/tz would need a large Intl polyfill on phones. */
export function wallClockAt(instant: string, timeZone: string): WallClock {
  const numbers = formatInstant(instant, timeZone, "de", "digits").split(/\D+/).map(Number);
  const [day = 0, month = 0, year = 0, hours = 0, minutes = 0] = numbers;
  // Some engines call midnight 24.
  return { year, month, day, hours: hours % 24, minutes };
}

/** The time at which a clock in UTC shows the same. */
export const asUtc = ({ year, month, day, hours, minutes }: WallClock): number =>
  Date.UTC(year, month - 1, day, hours, minutes);

/** Null for a time that the clocks skip in spring; the later one for a time that occurs twice. */
export function instantAt(clock: WallClock, timeZone: string): string | null {
  const wanted = asUtc(clock);
  const shownAt = (time: number) => asUtc(wallClockAt(new Date(time).toISOString(), timeZone));
  const candidates = [wanted - DAY, wanted + DAY]
    .map((nearby) => wanted - (shownAt(nearby) - nearby))
    .filter((time) => shownAt(time) === wanted);
  return candidates.length ? new Date(Math.max(...candidates)).toISOString() : null;
}
