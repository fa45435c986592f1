import fc from "fast-check";
import { expect, test } from "vitest";
import { defaultHeir } from "./members";

test("the heir has a name if anyone has, and nobody like them joined earlier", () => {
  const member = fc.record({
    displayName: fc.constantFrom("", "Lena Müller"),
    joinedAt: fc.nat().map((time) => new Date(time).toISOString()),
  });
  fc.assert(
    fc.property(fc.array(member, { minLength: 1 }), (members) => {
      const heir = defaultHeir(members)!;
      expect(Boolean(heir.displayName)).toBe(members.some(({ displayName }) => displayName));
      const alike = members.filter(({ displayName }) => displayName === heir.displayName);
      expect(alike.every(({ joinedAt }) => joinedAt >= heir.joinedAt)).toBe(true);
    }),
  );
});
