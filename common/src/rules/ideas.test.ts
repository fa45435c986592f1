import fc from "fast-check";
import { expect, test } from "vitest";
import { bringsBack, nearEqualPairs, pendingVote, repeatedIdea, sameWords } from "./ideas";
import { sortLiked, withLike } from "./likes";

const words = (text, subline = "") => ({ text, subline });

test("case and spacing never make another idea", () => {
  const text = fc.string({ unit: fc.constantFrom(..."abiABIäÖüß !7"), maxLength: 20 });
  fc.assert(
    fc.property(text, text, (one, two) => {
      const shouted = (plain) => [...plain.toUpperCase()].join("  ");
      expect(sameWords(words(one, two), words(shouted(one), shouted(two)))).toBe(true);
    }),
  );
  expect(sameWords(words("schön"), words("schon"))).toBe(false);
});

test("another second line is another idea, but leaving it out is not", () => {
  const list = [words("ABI Vegas", "All in"), words("ABI Vegas", "Jackpot")];
  expect(repeatedIdea(list, words("abivegas", "JACKPOT"))).toBe(list[1]);
  expect(repeatedIdea(list, words("abivegas"))).toBe(list[0]);
  expect(repeatedIdea(list, words("ABI Vegas", "No more bets"))).toBeUndefined();
});

test("a like counts once, and taking it back restores the order", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 1, maxLength: 9 }), (counts) => {
      const list = counts.map((likeCount, id) => ({ id: String(id), likeCount, liked: false }));
      const liked = withLike(withLike(list[0]!, true), true);
      expect(liked.likeCount).toBe(counts[0]! + 1);
      const undone = [...list.slice(1), withLike(liked, false)];
      expect(sortLiked(undone, "likes")).toEqual(sortLiked(list, "likes"));
      expect(sortLiked(undone, "newest")).toEqual(list.toReversed());
    }),
  );
});

test("a closed vote is pending until a motto is decided after it", () => {
  const vote: any = { status: "closed", createdAt: "2027-02-01" };
  const decided = (decidedAt) => ({ ...words("Exit"), decidedAt });
  expect(pendingVote({ vote, motto: null })).toBe(vote);
  expect(pendingVote({ vote, motto: decided("2027-01-01") })).toBe(vote);
  expect(pendingVote({ vote, motto: decided("2027-03-01") })).toBeNull();
});

test("an idea is the same with the quotes and dashes of another keyboard", () => {
  const typed = (text: string) => ({ text, subline: "" });
  expect(sameWords(typed("That’s „it“ – bye"), typed(`That's "it" - bye`))).toBe(true);
});

test("punctuation never brings a hidden idea back, but another second line is another idea", () => {
  const text = fc.stringMatching(/^[b-d][a-z ]{0,12}$/);
  fc.assert(
    fc.property(text, text, fc.constantFrom(..."!?.-*🎉"), (one, two, mark) => {
      expect(bringsBack(words(one, two), words(one + mark, mark + two))).toBe(true);
      expect(bringsBack(words(one, two), words(one, mark))).toBe(true);
      expect(bringsBack(words(one), words(one, two))).toBe(true);
      expect(bringsBack(words(one, two), words(one, `${two} too`))).toBe(false);
    }),
  );
  expect(bringsBack(words("🍑"), words("🎓"))).toBe(false);
});

test("near-equal wordings are paired, and puns that only share ABI are not", () => {
  const list = ["ABI Vegas", "Out of Office", "ABIkalypse", "Out of the office"].map((text) =>
    words(text),
  );
  expect(nearEqualPairs(list)).toEqual([[list[1], list[3]]]);
});
