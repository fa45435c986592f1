import fc from "fast-check";
import { expect, test } from "vitest";
import { changedNames } from "./changes";

test("one corrected name is told as old and new, whatever namesakes it has", () => {
  const name = fc.constantFrom("Lena Müller", "Ben Zimmer", "Ida Ilg");
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), fc.nat(), name, (names, any, to) => {
      const at = any % names.length;
      const before = names.map((name, id) => ({ id: String(id), name }));
      const after = before.map((each, id) => (id === at ? { ...each, name: to } : each));
      const told = to === names[at] ? [] : [{ from: null }, { from: names[at], to }];
      expect(changedNames(before, after)).toMatchObject(told);
    }),
  );
});
