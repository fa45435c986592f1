import fc from "fast-check";
import { expect, test } from "vitest";
import { mainFont } from "./fonts";

const laidOut = (font, text: string) => {
  const { glyphs, positions, advanceWidth } = font.layout(text);
  return {
    advanceWidth,
    glyphs: glyphs.map(({ id, codePoints, advanceWidth }) => [id, codePoints, advanceWidth]),
    positions: positions.map(({ xAdvance, xOffset, yOffset }) => [xAdvance, xOffset, yOffset]),
  };
};

test("a word is laid out as fontkit would, with its kerning and ligatures", () => {
  const word = fc.string({ unit: fc.constantFrom(..."AVTWYafilor.,-1 äßłễШвΩά€×\u0301") });
  fc.assert(
    fc.property(word, fc.constantFrom("regular", "bold"), (text, weight) => {
      const font = mainFont(weight);
      expect(laidOut(font, text)).toEqual(laidOut(Object.getPrototypeOf(font), text));
    }),
    { numRuns: 500 },
  );
});
