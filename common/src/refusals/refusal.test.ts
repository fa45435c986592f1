import { expect, test } from "vitest";
import { REFUSALS, Refusal } from "./refusal";

const blanks = (sentence: string) => [...new Set(sentence.match(/\{\w+\}/g))].sort();

test("both languages of every refusal take the same details", () => {
  for (const { en, de } of Object.values(REFUSALS)) expect(blanks(de), en).toEqual(blanks(en));
});

test("a detail stays text", () => {
  const { message } = new Refusal("invalid_input", { cause: "{cause} $&" });
  expect(message).toBe("Please check your input: {cause} $&");
});
