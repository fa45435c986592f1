import { expect, test } from "vitest";
import { hasPublicData, publicNames } from "../../../../test/publicData";
import { runsOf } from "./runs";

const drawn = (line: string) => runsOf(line, "regular").map(({ text }) => text);

test("right-to-left words and their brackets are drawn in reading order", () => {
  expect(drawn("Ali محمد علي")).toEqual(["Ali ", "علي", " ", "محمد"]);
  expect(drawn("דוד (כהן)").join("")).toBe("(כהן) דוד");
});

test("a character that no font has is spelt out, not dropped", () => {
  expect(drawn("a\u{10FFFD}b").join("")).toBe("a[U+10FFFD]b");
});

test.skipIf(!hasPublicData)(
  "every public name has Noto glyphs (skipped without ../shared/data)",
  () => {
    // More than the lists hold, so that none is left out.
    const names = new Set(publicNames(6000).flatMap(Object.values));
    const lacking = [...names].filter((name) =>
      runsOf(name, "bold").some(
        ({ text, font }) =>
          text.includes("[U+") ||
          !/^noto/i.test(font.postscriptName) ||
          font.layout(text).glyphs.some(({ id }) => id === 0),
      ),
    );
    expect(names.size).toBeGreaterThan(2000);
    expect(lacking).toEqual([]);
  },
);
