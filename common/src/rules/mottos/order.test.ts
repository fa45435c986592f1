import fc from "fast-check";
import { expect, test } from "vitest";
import { browsingOrder, surprise } from "./order";

const language = fc.constantFrom("de" as const, "en" as const);
const archive = fc
  .array(language, { minLength: 2 })
  .map((languages): any[] => languages.map((language, at) => ({ id: `motto-${at}`, language })));

test("browsing shows each motto once, the reader's language first, however they were stored", () => {
  fc.assert(
    fc.property(archive, language, fc.string(), (mottos, own, seed) => {
      const ordered = browsingOrder(mottos, own, seed);
      expect(ordered).toHaveLength(mottos.length);
      expect(new Set(ordered)).toEqual(new Set(mottos));
      const isForeign = ordered.map(({ language }) => Number(language !== own));
      expect(isForeign).toEqual([...isForeign].sort());
      expect(browsingOrder([...mottos].reverse(), own, seed)).toEqual(ordered);
    }),
  );
});

test("a surprise is another motto, in the same language where there is one", () => {
  const chance = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(archive, chance, ([shown, ...others], chance) => {
      const next = surprise([shown, ...others], shown, chance);
      expect(others).toContain(next);
      const hasMore = others.some(({ language }) => language === shown.language);
      expect(next?.language === shown.language).toBe(hasMore);
    }),
  );
});
