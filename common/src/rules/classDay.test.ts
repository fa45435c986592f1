import fc from "fast-check";
import { expect, test } from "vitest";
import { nextDayStart, onSameDay } from "./classDay";
import { HOUR, later } from "./durations";

test.each([
  ["Europe/Berlin", "2027-03-28T10:00:00.000Z", "2027-03-28T22:00:00.000Z"],
  ["Europe/Berlin", "2027-01-05T23:00:00.000Z", "2027-01-06T23:00:00.000Z"],
  ["Asia/Kathmandu", "2027-01-06T10:00:00.000Z", "2027-01-06T18:15:00.000Z"],
  ["America/Santiago", "2024-09-07T15:00:00.000Z", "2024-09-08T04:00:00.000Z"],
])("in %s the day after %s starts at %s", (zone, now, start) => {
  expect(nextDayStart(now, zone)).toBe(start);
});

test("the next day starts at the first instant with another date", () => {
  const zones = fc.constantFrom("Europe/Berlin", "America/Havana", "Pacific/Chatham", "UTC");
  const times = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(zones, times, (zone, time) => {
      const now = new Date(time).toISOString();
      const start = nextDayStart(now, zone);
      expect(onSameDay(now, start, zone)).toBe(false);
      expect(onSameDay(now, later(start, -1), zone)).toBe(true);
      expect(start > now && start <= later(now, 25 * HOUR)).toBe(true);
    }),
  );
});
