import { closeRound, createItem, getRound, setDeadline } from "@yearbook/common/endpoints/clothing";
import { downloadAfter } from "./support/downloads";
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

    await test.step("each tap on “+ 1 day” adds one", async () => {
      await tap(page, "+ 1 day");
      await tap(page, "+ 1 day");
      await tap(page, "Move the deadline");
      await expect.poll(saved).toBe("2027-03-30T16:15:00.000Z");
    });
  } finally {
    await standIn.close();
  }
});

test("the deadline names its day and zone, is passed on, and can reopen quietly", async ({
  open,
}) => {
  const standIn = await startStandInWithApp();
  try {
    await standIn.setClock("2027-01-13T12:17:00.000Z");
    const { organiser, students, classId } = await standIn.people.newClass(["Lena Müller"], {
      timeZone: "Europe/Berlin",
    });
    const body = { name: "Hoodie", sizes: ["M"], colours: ["Navy"], priceCents: 2990 };
    await organiser.call(createItem, { body });
    await organiser.call(setDeadline, { body: { deadline: "2027-01-14T11:00:00.000Z" } });
    const lena = await open(students[0], "/app/clothing", {
      timezoneId: "America/New_York",
      permissions: ["clipboard-read", "clipboard-write"],
    });
    await tap(lena, /^Order by tomorrow 12:00.*12:00 CET/);
    await tap(lena, "Copy");
    await expect(shown(lena, "Link copied")).toBeVisible();
    expect(await lena.evaluate(() => navigator.clipboard.readText())).toMatch(
      new RegExp(
        `^Order your class clothing by Thursday.* 12:00 CET: http.*/app/clothing\\?class=${classId}$`,
      ),
    );
    const calendar = await downloadAfter(lena, () => tap(lena, "Add to calendar"));
    expect(calendar.name).toMatch(/\.ics$/);
    expect(String(calendar.bytes)).toContain("20270114T110000Z");
    await shot(lena, "deadline-student");
    await expectAccessible(lena);

    await organiser.call(closeRound);
    const page = await open(organiser, "/app/clothing/deadline");
    const telling = page.getByRole("switch", { name: /^Tell the class/ });
    await tap(page, "In 3 days");
    await telling.click();
    await tap(page, "Reopen until then");
    await expect(shown(page, "For the latecomer")).toBeVisible();
    expect(await organiser.call(getRound)).toMatchObject({ state: "open", quiet: true });
    await telling.click();
    await tap(page, "Move the deadline");
    await expect(shown(page, "For the class chat")).toBeVisible();
  } finally {
    await standIn.close();
  }
});
