import fc from "fast-check";
import { expect, test } from "vitest";
import { leaders, ranked, runOffEntries, statusAt, topThree, withQuestionIds } from "./polls";

const byName = (a, b) => a.name - b.name;
const entries = fc
  .array(fc.nat(5), { maxLength: 12 })
  .map((counts) => counts.map((count, name) => ({ count, name })));

test("a rank is one more than the number of entries with more votes", () => {
  fc.assert(
    fc.property(entries, (list) => {
      const ranking = ranked(list, byName);
      expect(ranking).toHaveLength(list.length);
      for (const { rank, count } of ranking) {
        expect(rank).toBe(1 + list.filter((other) => other.count > count).length);
      }
    }),
  );
});

test("a ranking does not depend on the order of its input", () => {
  fc.assert(
    fc.property(entries, (list) => {
      expect(ranked(list.toReversed(), byName)).toEqual(ranked(list, byName));
    }),
  );
});

test("the top three keep everyone who ties for third, and no votes make no leader", () => {
  const of = (...counts) =>
    ranked(
      counts.map((count, name) => ({ count, name })),
      byName,
    );
  expect(topThree(of(5, 4, 2, 2, 1)).map(({ rank }) => rank)).toEqual([1, 2, 3, 3]);
  expect(leaders(of(3, 3, 1))).toHaveLength(2);
  expect(leaders(of(0, 0))).toEqual([]);
});

test("a poll is closed at its closing time exactly, and a draft never", () => {
  const closesAt = "2027-03-01T12:00:00.000Z";
  expect(statusAt({ status: "open", closesAt }, "2027-03-01T11:59:59.999Z")).toBe("open");
  expect(statusAt({ status: "open", closesAt }, closesAt)).toBe("closed");
  expect(statusAt({ status: "draft", closesAt }, closesAt)).toBe("draft");
});

test("a question's id is unique, and never passes to other words", () => {
  const texts = fc.array(fc.record({ text: fc.constantFrom("a", "b", "c", "d") }));
  fc.assert(
    fc.property(texts, texts, (first, second) => {
      let next = 0;
      const newId = () => String(next++);
      const before = withQuestionIds(first, [], newId);
      const after = withQuestionIds(second, before, newId);
      expect(new Set(after.map(({ id }) => id)).size).toBe(second.length);
      for (const { id, text } of after) {
        expect(before.find((old) => old.id === id)?.text ?? text).toBe(text);
      }
      expect(withQuestionIds(first, before, newId)).toEqual(before);
    }),
  );
});

test("a run-off is offered exactly where votes were cast and none has a majority", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { maxLength: 8 }), (counts) => {
      const entries = runOffEntries(
        ranked(
          counts.map((count) => ({ count })),
          () => 0,
        ),
      );
      const [first = 0, second = 0] = counts.toSorted((a, b) => b - a);
      const total = counts.reduce((sum, count) => sum + count, 0);
      const wanted =
        first > 0 && first <= total / 2 ? counts.filter((count) => count >= second) : [];
      expect(entries.map(({ count }) => count).sort()).toEqual(wanted.sort());
    }),
  );
});
