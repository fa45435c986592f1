import fc from "fast-check";
import { expect, test } from "vitest";
import { parseTime } from "./typedTimes";

test("every time is read in each of its spellings", () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hours, minutes) => {
      const mm = String(minutes).padStart(2, "0");
      const spellings = [
        ...[":", ".", ",", " ", "h", ""].map((mark) => `${hours}${mark}${mm}`),
        ` ${String(hours).padStart(2, "0")}:${mm} Uhr `,
        `${hours % 12 || 12}:${mm} ${hours < 12 ? "a.m." : "PM"}`,
      ];
      for (const typed of spellings) expect(parseTime(typed), typed).toEqual({ hours, minutes });
    }),
  );
});

test.each([
  ["18", 18, 0],
  ["18h", 18, 0],
  ["6pm", 18, 0],
  ["12 am", 0, 0],
  ["24:00", 23, 59],
])("%s is %i:%i", (typed, hours, minutes) => {
  expect(parseTime(typed)).toEqual({ hours, minutes });
});

test.each(["", "soon", "25", "24:01", "18:60", "18:5", "180", "13 pm", "0 am", "18000"])(
  "%j is no time",
  (typed) => expect(parseTime(typed)).toBeNull(),
);
