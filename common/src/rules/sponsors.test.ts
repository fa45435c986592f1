import fc from "fast-check";
import { expect, test } from "vitest";
import { sponsorTotals } from "./sponsors";

const sponsor = fc.record({
  amountCents: fc.nat(10_000_000),
  paid: fc.boolean(),
  wantsCopy: fc.boolean(),
});

test("one more sponsor moves each total by their own share", () => {
  expect(sponsorTotals([])).toEqual({ count: 0, totalCents: 0, paidCents: 0, copies: 0 });
  fc.assert(
    fc.property(fc.array(sponsor), sponsor, (others, added) => {
      const before = sponsorTotals(others);
      expect(sponsorTotals([added, ...others])).toEqual({
        count: before.count + 1,
        totalCents: before.totalCents + added.amountCents,
        paidCents: before.paidCents + (added.paid ? added.amountCents : 0),
        copies: before.copies + (added.wantsCopy ? 1 : 0),
      });
    }),
  );
});
