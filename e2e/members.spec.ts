import { getMe } from "@yearbook/common/endpoints/accounts";
import { listMembers, removeMember } from "@yearbook/common/endpoints/classes";
import {
  expect,
  expectAccessible,
  fill,
  openTab,
  shot,
  shown,
  tap,
  test,
} from "./support/fixtures";

const savedKeys = (page: any, text: string): Promise<string[]> =>
  page.evaluate(
    (part: string) => Object.keys(localStorage).filter((key) => key.includes(part)),
    text,
  );

test("an organiser promotes, renames, removes and restores, but is never the last to go", async ({
  open,
  people,
}) => {
  const { organiser } = await people.newClass(["Lena Müller", "Lena Müller", "Tom Kunz"]);
  const page = await open(organiser, "/app/members");
  await expect(shown(page, /Member · joined/)).toHaveCount(2);
  await shot(page, "members");
  await expectAccessible(page);

  await tap(page, /Olivia Organ/);
  await tap(page, "Step down");
  await tap(page, "Step down");
  await expect(shown(page, /needs at least one organiser/)).toBeVisible();
  await shot(page, "member-sheet");
  await page.keyboard.press("Escape");

  await fill(page, "Search by name", "mueller");
  await expect(shown(page, "Tom Kunz")).toHaveCount(0);
  await tap(page, /Lena Müller \(2\)/);
  await tap(page, "Correct name");
  await fill(page, "First name", "Lena Marie");
  await tap(page, "Save");
  await tap(page, /Lena Marie Müller/);
  await tap(page, "Make organiser");
  await expect(page.getByRole("button", { name: "Lena Marie Müller Organiser" })).toBeVisible();

  await tap(page, "Clear");
  await tap(page, /Tom Kunz/);
  await tap(page, "Remove from class");
  await tap(page, "Remove from class");
  await tap(page, "Tom Kunz Removed");
  await tap(page, "Restore to class");
  await expect(page.getByRole("button", { name: "Tom Kunz Member" })).toBeVisible();
});

test("someone joins a second class, switches by link, and loses its data when removed", async ({
  open,
  people,
}) => {
  const first = await people.newClass(["Ada Kühn"]);
  const second = await people.newClass([], { school: "Schule am See", organiser: "Zoe Zimmer" });
  const [ada] = first.students;
  const page = await open(ada, `/join/${second.inviteCode}`);
  await expect(shown(page, "Schule am See")).toBeVisible();
  await shot(page, "join");
  await tap(page, "Join class");
  await expect(page).toHaveURL(/\/app\/yearbook$/);

  await page.goto(`/app/members?class=${first.classId}`);
  await expect(shown(page, "Olivia Organ")).toBeVisible();
  await page.goto("/app/class");
  await expect(shown(page, "Only organisers can do this.")).toBeVisible();
  await page.goto("/app/classes");
  await shot(page, "classes");
  await page.getByRole("radio", { name: /Schule am See/ }).click();
  await openTab(page, "More");
  await tap(page, "Members");
  await expect(shown(page, "Zoe Zimmer")).toBeVisible();

  await page.route("**/classes/*/members", (route) => route.abort());
  await page.reload();
  await expect(shown(page, "Zoe Zimmer")).toBeVisible();
  await page.unrouteAll();

  await second.organiser.call(removeMember, { params: { userId: ada.userId } });
  await page.reload();
  await expect(shown(page, "Olivia Organ")).toBeVisible();
  await expect.poll(() => savedKeys(page, second.classId)).toEqual([]);
});

test("settings last, typed text is guarded, and signing out ends the token", async ({
  open,
  people,
}) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/more", { viewport: { width: 320, height: 640 } });
  await tap(page, "Class details");
  await fill(page, "School", "Another school");
  await page.goBack();
  await tap(page, "Keep editing");
  await expect(page.getByRole("textbox", { name: "School" })).toHaveValue("Another school");
  await tap(page, "Back");
  await tap(page, "Discard");

  await tap(page, "Settings");
  await page.getByRole("radio", { name: "Deutsch" }).press("Space");
  await expect.poll(async () => (await organiser.call(getMe)).language).toBe("de");
  await shot(page, "settings");
  await page.getByRole("radio", { name: "Dunkel" }).click();
  await page.reload();
  await expect(page.getByRole("radio", { name: "Dunkel" })).toBeChecked();
  await expectAccessible(page);

  await tap(page, "Abmelden");
  await expect(page.getByRole("button", { name: "Code senden" })).toBeVisible();
  await shot(page, "sign-in-narrow");
  expect((await organiser.refusal(getMe)).status).toBe(401);
  expect(await savedKeys(page, organiser.userId)).toEqual([]);
  expect(await savedKeys(page, "token")).toEqual([]);
});

test("the last organiser deletes their account and chooses who takes over", async ({
  open,
  people,
}) => {
  const { organiser, students } = await people.newClass(["Tom Kunz", "Ada Kühn"]);
  const page = await open(organiser, "/app/settings/delete-account");
  await expect(shown(page, /already sent to the printer/)).toBeVisible();
  await tap(page, "New organiser of Q2, Tom Kunz");
  await tap(page, "Ada Kühn");
  await shot(page, "delete");
  await tap(page, "Delete account");
  await tap(page, "Delete for good");
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();

  const { items } = await students[0].call(listMembers);
  expect(items.map(({ displayName, role }) => [displayName, role])).toEqual([
    ["Ada Kühn", "organiser"],
    ["Tom Kunz", "member"],
  ]);
});
