import { createItem, getRound } from "@yearbook/common/endpoints/clothing";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";
import { startStandInWithApp } from "./support/standIn";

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
    const date = page.getByLabel("Deadline: date");
    await expect(date).toHaveAttribute("min", "2027-03-20");
    await tap(page, "Open ordering");
    await expect(shown(page, "Choose a date.")).toBeVisible();
    await date.fill("0027-03-28");
    await date.blur();
    await expect(shown(page, /Sunday,? 28 March 2027 at 20:00/)).toBeVisible();
    await fill(page, "Deadline: time", "evening");
    await expect(shown(page, "Enter a time such as 18:00.")).toBeVisible();
    await expectAccessible(page);
    await fill(page, "Deadline: time", "230");
    await tap(page, "Open ordering");
    await expect(
      shown(page, "02:30 does not exist on that day, because the clocks go forward."),
    ).toBeVisible();
    await shot(page, "deadline-skipped");
    expect(await saved()).toBeNull();

    await fill(page, "Deadline: time", "24:00");
    await tap(page, "Open ordering");
    await expect.poll(saved).toBe("2027-03-28T21:59:00.000Z");
    await expect(shown(page, "Nobody else has joined yet")).toBeVisible();
    await shot(page, "deadline-opened");

    await test.step("a new time alone keeps the day", async () => {
      await tap(page, /^Ordering closes in/);
      await expect(page.getByRole("button", { name: "Move the deadline" })).toBeDisabled();
      await fill(page, "New deadline: time", "6.15 pm");
      await tap(page, "Move the deadline");
      await expect.poll(saved).toBe("2027-03-28T16:15:00.000Z");
    });
  } finally {
    await standIn.close();
  }
});
