import { expect, test } from "vitest";
import { draw } from "./drawing";
import type { NamesRecipe } from "./recipe";

const recipeFor = (count: number, change: Partial<NamesRecipe> = {}): NamesRecipe => ({
  source: "names",
  names: Array.from({ length: count }, (_, index) => `Katharina ${"Hoffmann".slice(index % 6)}`),
  layout: "year",
  heading: "",
  style: "block",
  accent: false,
  year: 2027,
  position: "back",
  widthMm: 280,
  ...change,
});

test.each([
  [recipeFor(300, { widthMm: 120 }), "names_need_width", "year"],
  [recipeFor(1300), "names_need_block", "block"],
] as const)(
  "the advice for names that do not fit works (%#)",
  (recipe, code, layout) => {
    const { artwork, problem } = draw(recipe);
    expect([artwork, problem?.code]).toEqual([null, code]);
    const advised = draw({ ...recipe, layout, widthMm: Number(problem!.details.widthMm) });
    expect(advised.artwork!.smallestPt).toBeGreaterThanOrEqual(8);
  },
  30_000,
);

test("where no width helps, it names the cause", () => {
  expect(draw(recipeFor(1300, { position: "chest", widthMm: 90 })).problem?.code).toBe(
    "names_too_many",
  );
  const name = `x${"\u0301".repeat(50)}`;
  const { problem } = draw(recipeFor(0, { names: ["Lena", name] }));
  expect(problem).toEqual({ code: "name_too_tall", details: { name } });
});
