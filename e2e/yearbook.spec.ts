import type { Page } from "@playwright/test";
import { createQuote, listQuotes } from "@yearbook/common/endpoints/quotes";
import { listSponsors, updateSponsor } from "@yearbook/common/endpoints/sponsors";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

const quotes = (page: Page) => page.getByTestId("quote");

/** The list recycles its rows, so only their positions tell the order. */
const topQuote = (page: Page) =>
  quotes(page).evaluateAll(
    (cards) =>
      cards.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)[0]
        ?.textContent,
  );

test("acceptance 7: a like moves a quote to the top, and unliking restores the order", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const page = await open(students[0], "/app/yearbook");
  await expect(shown(page, "No questions yet")).toBeVisible();
  await expect(shown(page, "Sponsors")).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, /^Quotes/);
  await tap(page, "Add the first");
  await fill(page, "Quote", "x".repeat(301));
  await tap(page, "Add quote");
  await expect(shown(page, "Use at most 300 characters.")).toBeVisible();
  await shot(page, "quote-form");
  await fill(page, "Quote", "The proof is trivial.");
  await fill(page, "Who said it?", "Herr Brandt");
  await fill(page, /^Subject/, "Maths");
  await tap(page, "Add quote");
  await expect(quotes(page)).toContainText("Herr Brandt · Maths");

  await organiser.call(createQuote, { body: { text: "Ten more laps.", speaker: "Frau Okafor" } });
  await page.reload();
  await page.getByRole("radio", { name: "Most liked" }).click();
  await expect.poll(() => topQuote(page)).toContain("Ten more laps.");
  const like = page.getByRole("checkbox", { name: /The proof is trivial/ });
  const savedLikes = async () => (await organiser.call(listQuotes)).items[0]!.likeCount;
  await like.click();
  await expect.poll(() => topQuote(page)).toContain("The proof is trivial.");
  await expect.poll(savedLikes).toBe(1);
  await expectAccessible(page);
  await like.click();
  await expect.poll(() => topQuote(page)).toContain("Ten more laps.");
  await expect.poll(savedLikes).toBe(0);
  await expect(page.getByRole("button", { name: /^Delete quote:/ })).toHaveCount(1);

  const moderator = await open(organiser, "/app/quotes");
  await tap(moderator, "Delete quote: The proof is trivial.");
  await tap(moderator, "Delete quote");
  await expect(quotes(moderator)).toHaveCount(1);
  await tap(moderator, "Back");
  await expect(shown(moderator, "1 quote")).toBeVisible();
});

test("acceptance 8: sponsors add up to a total, a paid part and copies", async ({
  people,
  open,
}) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  const page = await open(organiser, "/app/yearbook");
  await tap(page, /^Sponsors/);
  await tap(page, "Add the first");
  await fill(page, "Name", "Bäckerei Korn");
  await tap(page, "Save");
  await expect(shown(page, "Enter an amount like 29.90.")).toBeVisible();
  await fill(page, "Amount", "100");
  await page.getByRole("switch", { name: "Paid" }).click();
  await expectAccessible(page);
  await shot(page, "sponsor-form");
  await tap(page, "Save");
  await tap(page, "Add sponsor");
  await fill(page, "Name", "Fahrschule Grün");
  await fill(page, "Amount", "250,00 €");
  await page.getByRole("switch", { name: "Wants a copy" }).click();
  await tap(page, "Save");
  for (const total of [/^€350.00$/, "€100.00 paid", "2 sponsors", "1 copy requested"]) {
    await expect(shown(page, total)).toBeVisible();
  }
  await expectAccessible(page);

  await tap(page, /^Fahrschule/);
  await page.getByRole("switch", { name: "Paid" }).click();
  const { id } = (await organiser.call(listSponsors)).items[1]!;
  await organiser.call(updateSponsor, { params: { id }, body: { contact: "Herr Demir" } });
  await tap(page, "Save");
  await expect(shown(page, "€350.00 paid")).toBeVisible();
  await expect(shown(page, "Quarter page · Herr Demir")).toBeVisible();

  await tap(page, /^Bäckerei/);
  await tap(page, "Delete sponsor");
  await page.getByRole("dialog").getByRole("button", { name: "Delete sponsor" }).click();
  await expect(shown(page, "€250.00 paid")).toBeVisible();
  await tap(page, "Back");
  await expect(shown(page, "1 sponsor €250.00 raised")).toBeVisible();

  const student = await open(students[0], "/app/sponsors");
  await expect(shown(student, "Only organisers can do this.")).toBeVisible();
});
