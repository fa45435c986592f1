import fc from "fast-check";
import { expect, test } from "vitest";
import { hasClosed, kindOfChange, requireOpen, roundState } from "./deadline";

// Few and close together, so that equal instants and the turn of a year both occur.
const NEW_YEAR = Date.UTC(2028, 0, 1);
const time = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -1e11, max: 1e11 }));
const at = (offset: number) => new Date(NEW_YEAR + offset).toISOString();

test("ordering is open exactly until the deadline, and only then takes orders", () => {
  fc.assert(
    fc.property(time, time, (deadline, now) => {
      const isOpen = now < deadline;
      expect(roundState(at(deadline), at(now))).toBe(isOpen ? "open" : "closed");
      expect(hasClosed(at(deadline), at(now))).toBe(!isOpen);
      const order = expect(() => requireOpen(at(deadline), at(now)));
      if (isOpen) order.not.toThrow();
      else order.toThrow("Ordering has closed");
    }),
  );
});

test("without a deadline, ordering is neither open nor over", () => {
  expect([roundState(null, at(0)), hasClosed(null, at(0))]).toEqual(["closed", false]);
  expect(() => requireOpen(null, at(0))).toThrow("has not opened yet");
  expect(kindOfChange(null, at(1), at(0))).toBe("opened");
});

test("a change is named by what it does to ordering", () => {
  fc.assert(
    fc.property(time, time, time, (before, after, now) => {
      fc.pre(before !== after);
      const fits = {
        closed: after <= now,
        reopened: before <= now && now < after,
        extended: now < before && before < after,
        shortened: now < after && after < before,
      };
      expect(Object.keys(fits).filter((kind) => fits[kind])).toEqual([
        kindOfChange(at(before), at(after), at(now)),
      ]);
    }),
  );
});
