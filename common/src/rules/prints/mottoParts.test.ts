import fc from "fast-check";
import { expect, test } from "vitest";
import { mottoLines, splitAtAbi } from "./mottoParts";

const words = fc
  .array(fc.constantFrom("ABIkalypse", "KarAbik", "habit", "Obi-Wan", "2027"), { minLength: 1 })
  .map((words) => words.join(" "));

test("a motto is split at its dash or colon only if it has no second line", () => {
  fc.assert(
    fc.property(words, fc.constantFrom(" - ", " – ", ": "), words, (title, joint, secondLine) => {
      const text = title + joint + secondLine;
      expect(mottoLines({ text, subline: "" })).toEqual({ title, secondLine });
      expect(mottoLines({ text, subline: "Bye" })).toEqual({ title: text, secondLine: "Bye" });
    }),
  );
});

test("marking ABI loses no letter, and marks nothing else", () => {
  fc.assert(
    fc.property(words, (text) => {
      const parts = splitAtAbi(text);
      expect(parts.map((part) => part.text).join("")).toBe(text);
      for (const part of parts) expect(part.marked).toBe(/ABI|Abi/.test(part.text));
    }),
  );
});
