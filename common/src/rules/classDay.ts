import { HOUR, MINUTE, later } from "./durations";
import { wallClockAt } from "./wallClock";

export function onSameDay(one: string, other: string, timeZone: string): boolean {
  const [a, b] = [wallClockAt(one, timeZone), wallClockAt(other, timeZone)];
  return a.day === b.day && a.month === b.month && a.year === b.year;
}

// Every zone's offset is a multiple of this.
const STEP = 15 * MINUTE;

/** Searches rather than adds a day, because some zones skip or repeat midnight itself. */
export function nextDayStart(now: string, timeZone: string): string {
  for (let time = Math.ceil(Date.parse(now) / STEP) * STEP; ; time += STEP) {
    const instant = new Date(time).toISOString();
    if (!onSameDay(now, instant, timeZone)) return instant;
  }
}

/** On the day that the clocks go forward. */
const SHORTEST_DAY = 23 * HOUR;

/**
 * When the class's present day ends, given the end of the last one that counted. A change of time
 * zone neither moves the end of a day that has begun, nor makes the next one short.
 */
export function dayEndAfter(lastEnd: string | undefined, now: string, timeZone: string): string {
  if (lastEnd && lastEnd > now) return lastEnd;
  const earliest = lastEnd ? later(lastEnd, SHORTEST_DAY - 1) : now;
  return nextDayStart(earliest > now ? earliest : now, timeZone);
}
