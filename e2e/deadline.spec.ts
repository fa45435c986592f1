import type { Page } from "@playwright/test";
import { createItem, getRound } from "@yearbook/common/endpoints/clothing";
import { expect, shot, shown, tap, test } from "./support/fixtures";
import { startStandInWithApp } from "./support/standIn";

// The picker's months count from 0.
const dayInMarch = (page: Page, day: number) =>
  page.getByTestId(`react-native-paper-dates-day-2027-2-${day}`);

async function pickTime(page: Page, hours: string, minutes: string) {
  await tap(page, /eadline: time/);
  await tap(page, "toggle keyboard");
  for (const [at, digits] of [hours, minutes].entries()) {
    const box = page.getByRole("dialog").getByRole("textbox").nth(at);
    // A box rewrites its text when it gets the focus.
    await box.click();
    await box.fill(digits);
  }
  await tap(page, "Done");
}

test("the deadline is picked on the class's clock, which skips an hour in March", async ({
  open,
}) => {
  const standIn = await startStandInWithApp();
  try {
    await standIn.setClock("2027-03-20T09:00:00.000Z");
    const { organiser } = await standIn.people.newClass([], { timeZone: "Europe/Berlin" });
    const body = { name: "Hoodie", sizes: ["M"], colours: ["Navy"], priceCents: 2990 };
    await organiser.call(createItem, { body });
    const saved = async () => (await organiser.call(getRound)).deadline;
    const page = await open(organiser, "/app/clothing", { timezoneId: "America/New_York" });

    await tap(page, "Set the deadline");
    await tap(page, /^Deadline: date/);
    await expect(dayInMarch(page, 19)).toBeDisabled();
    await dayInMarch(page, 28).click();
    await tap(page, "Done");
    await pickTime(page, "2", "30");
    await tap(page, "Open ordering");
    await expect(
      shown(page, "02:30 does not exist on that day, because the clocks go forward."),
    ).toBeVisible();
    await shot(page, "deadline-skipped");
    expect(await saved()).toBeNull();

    await pickTime(page, "24", "00");
    await tap(page, "Open ordering");
    await expect.poll(saved).toBe("2027-03-28T21:59:00.000Z");
    await expect(shown(page, "Nobody else has joined yet")).toBeVisible();
    await shot(page, "deadline-opened");

    await test.step("a new time alone keeps the day", async () => {
      await tap(page, /^Ordering closes in/);
      await expect(page.getByRole("button", { name: "Move the deadline" })).toBeDisabled();
      await pickTime(page, "18", "15");
      await tap(page, "Move the deadline");
      await expect.poll(saved).toBe("2027-03-28T16:15:00.000Z");
    });
  } finally {
    await standIn.close();
  }
});
