import fc from "fast-check";
import { expect, test } from "vitest";
import { cleanLine, cleanParagraphs } from "./text";

test("emoji, joiners and other scripts stay whole", () => {
  const text = "👩‍🎓 Шевченко محمد علي 王";
  expect(cleanLine(` ${text}\n`)).toBe(text);
  expect(cleanParagraphs("a\r\n\r\nb ")).toBe("a\n\nb");
});

test("what pasting brings along unseen is dropped", () => {
  expect(cleanLine("\u200e\u2068Mül\u00adler\u2069\u00a0Le\ufeffna")).toBe("Müller Lena");
  expect(cleanParagraphs("a\u2028b")).toBe("a\nb");
});

test("cleaned text is well-formed, has no NUL, and is not changed by cleaning again", () => {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const unit = fc.oneof(codeUnit, fc.constantFrom("\0", "\n", " ", "u", "\u0308", "\ud83d"));
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom(cleanLine, cleanParagraphs), (text, clean) => {
      expect(clean(text).isWellFormed()).toBe(true);
      expect(clean(text)).not.toContain("\0");
      expect(clean(clean(text))).toBe(clean(text));
    }),
  );
});
