import { expect, test } from "vitest";
import { hasPublicData, publicNames } from "../../test/publicData";
import { NOTO_SANS } from "./fonts";
import { featuresFor, runsOf } from "./runs";

const drawn = (line: string) => runsOf(line, NOTO_SANS.regular).map(({ text }) => text);

test("right-to-left words and their brackets are drawn in reading order", () => {
  expect(drawn("Ali محمد علي")).toEqual(["Ali ", "علي", " ", "محمد"]);
  expect(drawn("דוד (כהן)").join("")).toBe("(כהן) דוד");
});

test("a character that no font has is spelt out, not dropped", () => {
  expect(drawn("a\u{10FFFD}b").join("")).toBe("a[U+10FFFD]b");
});

const glyphsOf = (word: string) =>
  runsOf(word, NOTO_SANS.regular).flatMap(
    (run) => run.font.layout(run.text, featuresFor(run)).glyphs,
  );

test("a Bengali vowel sign inside a word joins the letter before it", () => {
  const [sign] = glyphsOf("সে");
  const { font } = runsOf("সে", NOTO_SANS.regular)[0];
  expect(sign.id).toBe(font.glyphForCodePoint(0x9c7).id);
  expect(glyphsOf("হোসেন")[3].id).toBe(sign.id);
});

test("a letter with a dot below stays one glyph, so that a PDF reads it back", () => {
  expect(glyphsOf("Thị").map(({ codePoints }) => String.fromCodePoint(...codePoints))).toEqual([
    ..."Thị",
  ]);
});

test.skipIf(!hasPublicData)(
  "every public name has Noto glyphs (skipped without the public sample files)",
  () => {
    // More than the lists hold, so that none is left out.
    const names = new Set(publicNames(6000).flatMap(Object.values));
    const lacking = [...names].filter((name) =>
      runsOf(name, NOTO_SANS.bold).some(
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
