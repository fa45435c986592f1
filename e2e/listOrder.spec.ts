import { createQuote, likeQuote } from "@yearbook/common/endpoints/quotes";
import { expect, test } from "./support/fixtures";

test("Tab visits re-sorted quotes from top to bottom", async ({ people, open }) => {
  const { organiser, students } = await people.newClass(["Zoe Zimmer"]);
  for (const text of ["One", "Two", "Three", "Four"]) {
    const { id } = await organiser.call(createQuote, { body: { text, speaker: "Mr Kurz" } });
    if (text !== "Three") await organiser.call(likeQuote, { params: { id } });
  }
  const page = await open(students[0], "/app/quotes");
  const hearts = page.getByRole("checkbox", { name: /^Like: / });
  async function expectTabOrder(texts: string[]) {
    await expect(hearts.nth(1)).toHaveAccessibleName(new RegExp(texts[1]));
    await hearts.first().focus();
    const stops = texts.flatMap((text) => [`Report: ${text}`, `Like: ${text}`]).slice(1);
    for (const stop of stops) {
      await expect(page.locator(":focus")).toHaveAccessibleName(new RegExp(`^${stop}`));
      await page.keyboard.press("Tab");
    }
  }
  await expectTabOrder(["Four", "Two", "One", "Three"]);
  await page.getByRole("radio", { name: "Newest" }).click();
  await expectTabOrder(["Four", "Three", "Two", "One"]);
});
