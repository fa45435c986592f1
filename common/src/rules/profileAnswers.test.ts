import fc from "fast-check";
import { expect, test } from "vitest";
import { answerLimit, answerProblem } from "./profileAnswers";

const field = fc.record({
  key: fc.constant("food"),
  label: fc.constant("Food"),
  type: fc.constantFrom("short" as const, "long" as const),
  required: fc.boolean(),
});
const blank = fc.string({ unit: fc.constantFrom(" ", "\n", "\t") });

test("space around an answer neither fills a required field nor counts towards its length", () => {
  fc.assert(
    fc.property(field, blank, (field, space) => {
      const codeOf = (length: number) =>
        answerProblem(field, space + "a".repeat(length) + space)?.code;
      expect(codeOf(0)).toBe(field.required ? "answer_missing" : undefined);
      expect(codeOf(answerLimit(field))).toBeUndefined();
      expect(codeOf(answerLimit(field) + 1)).toBe("answer_too_long");
    }),
  );
});
