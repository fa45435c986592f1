import fc from "fast-check";
import { expect, test } from "vitest";
import { requirePersonalText } from "./personalText";

const letters = fc.array(fc.constantFrom("a", "Ö", "李", "🎓"), { minLength: 1, maxLength: 12 });

test("a text is kept whole up to the item's length, with an emoji as one letter", () => {
  fc.assert(
    fc.property(letters, fc.integer({ min: 1, max: 12 }), (letters, maxLength) => {
      const text = letters.join("");
      const personalText = { label: "Nickname", maxLength, surchargeCents: 0 };
      const keep = () => requirePersonalText({ name: "Hoodie", personalText }, text);
      if (letters.length <= maxLength) expect(keep()).toBe(text);
      else expect(keep).toThrow("Nickname");
      expect(() => requirePersonalText({ name: "Bag", personalText: null }, text)).toThrow("Bag");
    }),
  );
});
