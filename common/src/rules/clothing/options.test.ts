import fc from "fast-check";
import { expect, test } from "vitest";
import { optionKey, reviseOptions, tidyOptions } from "./options";
import { SIZE_PRESETS } from "./sizes";

const names = (options) => options.map(({ name }) => name);
let counter = 0;
const newId = () => `id${counter++}`;

test.each([
  ["size", "XXL", "2XL"],
  ["size", "xxs", "2 XS"],
  ["size", "XL", "Extra large"],
  ["size", "M", "medium"],
  ["size", "One size", "onesize"],
  ["colour", "Off-white", "off white"],
  ["colour", "Weiß", "WEISS"],
  ["colour", "Heather grey", "Heather Gray"],
  ["colour", "Grün", "Gruen"],
] as const)("the %s %s is the same as %s", (kind, first, second) => {
  expect(() => tidyOptions(kind, [first, second])).toThrow("is the same as");
});

test("sizes of other systems stay apart, as typed and in the order given", () => {
  const sizes = ["9-11", "911", "3/4", "34", "3-4", "One size"];
  expect(names(tidyOptions("size", sizes))).toEqual(sizes);
});

test("standard sizes sort from small to large, however they were typed", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(SIZE_PRESETS.adults), (sizes) => {
      const typed = sizes.map((size) => size.toLowerCase());
      expect(names(tidyOptions("size", typed))).toEqual(
        SIZE_PRESETS.adults.filter((size) => sizes.includes(size)),
      );
    }),
  );
});

const colours = fc.uniqueArray(fc.string({ minLength: 1 }), {
  minLength: 1,
  selector: (name) => optionKey("colour", name),
});

test("an option keeps its id under its name, or under any name given with its id", () => {
  fc.assert(
    fc.property(colours, (list) => {
      const current = reviseOptions("colour", [], list, newId);
      expect(reviseOptions("colour", current, list.toReversed(), newId)).toEqual(
        current.toReversed(),
      );
      const swapped = current.map(({ id }, index) => ({ id, name: list.at(-1 - index) }));
      expect(reviseOptions("colour", current, swapped, newId)).toMatchObject(swapped);
    }),
  );
});

test("no two options share an id, whatever ids are sent", () => {
  fc.assert(
    fc.property(colours, colours, fc.nat(), (before, after, pick) => {
      const current = reviseOptions("colour", [], before, newId);
      const { id } = current[pick % current.length];
      const revised = reviseOptions(
        "colour",
        current,
        after.map((name) => ({ id, name })),
        newId,
      );
      expect(new Set(revised.map((option) => option.id)).size).toBe(after.length);
    }),
  );
});

test("a swatch follows a new name, unless it was picked", () => {
  const [green, picked] = reviseOptions(
    "colour",
    [],
    ["Green", { name: "Blu", swatch: "#123456" }],
    newId,
  );
  const [yellow, blue] = reviseOptions(
    "colour",
    [green, picked],
    [
      { ...green, name: "Yellow" },
      { ...picked, name: "Blue" },
    ],
    newId,
  );
  expect([yellow.swatch, blue.swatch]).toEqual(["#f2c744", "#123456"]);
});
