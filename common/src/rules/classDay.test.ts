import fc from "fast-check";
import { expect, test } from "vitest";
import { dayEndAfter, nextDayStart, onSameDay } from "./classDay";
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

test("whatever the zones, a class's days end at least 23 hours apart", () => {
  const zones = fc.constantFrom("Europe/Berlin", "America/Havana", "Pacific/Chatham", "Asia/Tokyo");
  const steps = fc.array(fc.tuple(zones, fc.integer({ min: 1, max: 30 * HOUR })), { maxLength: 6 });
  fc.assert(
    fc.property(steps, (changes) => {
      let now = "2027-03-26T00:00:00.000Z";
      let end = dayEndAfter(undefined, now, "UTC");
      for (const [zone, wait] of changes) {
        now = later(now, wait);
        const next = dayEndAfter(end, now, zone);
        expect(next > now && (next === end || next >= later(end, 23 * HOUR))).toBe(true);
        end = next;
      }
    }),
    { numRuns: 30 },
  );
});

test("within one zone, a day ends at midnight even when it is short", () => {
  const start = "2027-03-27T23:00:00.000Z";
  expect(dayEndAfter(start, start, "Europe/Berlin")).toBe("2027-03-28T22:00:00.000Z");
});
