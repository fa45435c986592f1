import fc from "fast-check";
import { expect, test } from "vitest";
import { changedSince, merge } from "./edits";

const both = (base, mine, theirs) =>
  (["mine", "theirs"] as const).map((winner) => merge(base, mine, theirs, winner));

const navy = { id: "1", name: "Navy", swatch: null };
const black = { id: "2", name: "Black", swatch: null };
const red = { id: "3", name: "Red", swatch: null };

test("only the fields that were seen are compared, and blank is blank", () => {
  const now = { title: "B", body: null, answers: { a: "1", b: "2" }, list: [{ id: 1, x: 2 }] };
  expect(changedSince({ body: "", answers: { a: "1", c: "" }, list: [{ x: 2 }] }, now)).toEqual([]);
  expect(changedSince({ title: "A", answers: { b: "" }, list: [] }, now)).toEqual([
    "title",
    "answers",
    "list",
  ]);
});

test.each([
  [
    "two additions",
    [navy, black, { name: "Green" }],
    [navy, black, red],
    [navy, black, red, { name: "Green" }],
  ],
  ["the same addition", [navy, black, { name: "Red" }], [navy, black, red], [navy, black, red]],
  ["a move and an addition", [black, navy], [navy, black, red], [black, navy, red]],
  ["a removal and an addition", [navy], [navy, black, red], [navy, red]],
  [
    "a name and a shade",
    [{ ...navy, name: "Blue" }, black],
    [{ ...navy, swatch: "#000080" }, black],
    [{ id: "1", name: "Blue", swatch: "#000080" }, black],
  ],
])("%s both hold", (_, mine, theirs, joined) => {
  expect(both([navy, black], mine, theirs)).toEqual([joined, joined]);
});

test("a clash in one entry leaves the other changes to both sides", () => {
  const blue = { ...navy, name: "Blue" };
  expect(both([navy, black], [blue, black], [black, red])).toEqual([
    [blue, black, red],
    [black, red],
  ]);
});

test("merged lists keep every addition and every removal, in any order", () => {
  const some = fc.shuffledSubarray([..."abcdefg"]);
  fc.assert(
    fc.property(some, some, some, (base, mine, theirs) => {
      const stays = (entry) =>
        base.includes(entry) ? mine.includes(entry) && theirs.includes(entry) : true;
      const expected = [...new Set([...mine, ...theirs])].filter(stays).sort();
      for (const joined of both(base, mine, theirs)) expect(joined.toSorted()).toEqual(expected);
    }),
  );
});

test("where only one side changed anything, that side holds", () => {
  const value = fc
    .jsonValue({ maxDepth: 2 })
    .filter((each) => !/""|null|-0/.test(JSON.stringify(each)));
  fc.assert(
    fc.property(value, value, (base, changed) => {
      expect(both(base, changed, base)).toEqual([changed, changed]);
      expect(both(base, base, changed)).toEqual([changed, changed]);
    }),
  );
});
