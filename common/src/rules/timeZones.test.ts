import { expect, test } from "vitest";
import { englishIn, formatInstant } from "./timeZones";

const inRegion = (region: string | null, instant: string) =>
  formatInstant(instant, "Europe/Berlin", englishIn(region), "short").replace(/\s/g, " ");

test.each([
  ["US", "Mar 5, 8:00 AM"],
  ["GB", "5 Mar, 08:00"],
  ["DE", "5 Mar, 08:00"],
  ["TR", "5 Mar, 08:00"],
  [null, "5 Mar, 08:00"],
])("English dates in the region %s", (region, expected) => {
  expect(inRegion(region, "2027-03-05T07:00:00Z")).toBe(expected);
});
