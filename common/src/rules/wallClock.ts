import { tzOffset } from "@date-fns/tz";
import { DAY, MINUTE } from "./timeZones";

/** What a clock on the wall shows. The month counts from 1. */
export interface WallClock {
  year: number;
  month: number;
  day: number;
  hours: number;
  minutes: number;
}

const offsetAt = (timeZone: string, time: number) => tzOffset(timeZone, new Date(time)) * MINUTE;

/** Null for a time that the clocks skip in spring; the later one for a time that occurs twice. */
export function instantAt(clock: WallClock, timeZone: string): string | null {
  const asUtc = Date.UTC(clock.year, clock.month - 1, clock.day, clock.hours, clock.minutes);
  const candidates = [asUtc - DAY, asUtc + DAY]
    .map((nearby) => asUtc - offsetAt(timeZone, nearby))
    .filter((time) => time + offsetAt(timeZone, time) === asUtc);
  return candidates.length ? new Date(Math.max(...candidates)).toISOString() : null;
}

export function wallClockAt(instant: string, timeZone: string): WallClock {
  const time = Date.parse(instant);
  const shifted = new Date(time + offsetAt(timeZone, time));
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hours: shifted.getUTCHours(),
    minutes: shifted.getUTCMinutes(),
  };
}
