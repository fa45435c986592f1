import fc from "fast-check";
import { expect, test } from "vitest";
import { nextStepOf, standingOf } from "./progress";

const day = fc.integer({ min: 1, max: 9 }).map((day) => `2027-03-0${day}T12:00:00.000Z`);
const STAGES = ["ordered", "atPrinter", "ready"];

test("changing an order never moves it forward, and one changed last is only ordered", () => {
  fc.assert(
    fc.property(day, day, fc.option(day), fc.option(day), (one, other, listedAt, readyAt) => {
      const item = { notMade: false, readyAt };
      const stageAt = (updatedAt: string) =>
        STAGES.indexOf(standingOf({ updatedAt, tickId: null, item }, { listedAt }));
      const [earlier, later] = [one, other].sort();
      expect(stageAt(later!)).toBeLessThanOrEqual(stageAt(earlier!));
      expect(stageAt("2027-04-01T00:00:00.000Z")).toBe(0);
      if (readyAt) expect(stageAt(readyAt)).toBe(2);
      else if (listedAt) expect(stageAt(listedAt)).toBe(1);
    }),
  );
});

const grid = fc.record({
  pieces: fc.nat(2),
  shortfall: fc.nat(1),
  unavailablePieces: fc.nat(1),
  ready: fc.boolean(),
});

test("a closed round is done exactly when no piece is left to hand out", () => {
  fc.assert(
    fc.property(fc.array(grid), fc.option(day), fc.nat(3), (grids, listedAt, handedOut) => {
      const pieces = grids.reduce((sum, { pieces }) => sum + pieces, 0);
      const piecesToHandOut = Math.max(0, pieces - handedOut);
      const round = { grids, listedAt, piecesToHandOut, changesSinceLastList: null };
      const deadline = "2027-03-01T00:00:00.000Z";
      const step = nextStepOf({ ...round, deadline, state: "closed" });
      expect(step === "done").toBe(piecesToHandOut === 0);
      expect(nextStepOf({ ...round, deadline, state: "open" })).toBe("collectOrders");
    }),
  );
});
