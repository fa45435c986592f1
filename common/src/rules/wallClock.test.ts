import { tzOffset } from "@date-fns/tz";
import fc from "fast-check";
import { expect, test } from "vitest";
import { asUtc, instantAt, wallClockAt } from "./wallClock";

const berlin = (month, day, hours, minutes) =>
  instantAt({ year: 2027, month, day, hours, minutes }, "Europe/Berlin");

test("on the day the clocks go forward, 23:59 is summer time and 02:30 does not exist", () => {
  expect(berlin(3, 28, 23, 59)).toBe("2027-03-28T21:59:00.000Z");
  expect(berlin(3, 28, 2, 30)).toBeNull();
});

test("a time that occurs twice means the later", () => {
  expect(berlin(10, 31, 2, 30)).toBe("2027-10-31T01:30:00.000Z");
});

test("every shown time leads back to an instant that shows it, and never an earlier one", () => {
  const zone = fc.constantFrom("Europe/Berlin", "America/St_Johns", "Australia/Lord_Howe", "UTC");
  fc.assert(
    fc.property(fc.nat(600_000), zone, (minute, timeZone) => {
      const instant = new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
      const back = instantAt(wallClockAt(instant, timeZone), timeZone)!;
      expect(wallClockAt(back, timeZone)).toEqual(wallClockAt(instant, timeZone));
      expect(back >= instant).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test("the clock agrees with the zone's offset, at midnight too", () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  fc.assert(
    fc.property(fc.nat(100_000), zone, (quarter, timeZone) => {
      const date = new Date(Date.UTC(2027, 0, 1, 0, quarter * 15));
      const shown = asUtc(wallClockAt(date.toISOString(), timeZone));
      expect(shown - date.getTime()).toBe(tzOffset(timeZone, date) * 60_000);
    }),
    { numRuns: 500, examples: [[92, "Europe/Berlin"]] },
  );
});
