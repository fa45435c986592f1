import { getMe, updateMe } from "@yearbook/common/endpoints/accounts";
import { startRealServer } from "../server/test/realServer";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

test("a newcomer accepts the rules with their name, and meets no other step", async ({
  open,
  people,
}) => {
  const { inviteCode } = await people.newClass([]);
  const newcomer = await people.arrive(undefined, inviteCode);
  const page = await open(newcomer, "/");
  await expect(shown(page, "No bullying")).toBeVisible();
  await expect(shown(page, "you accept these house rules.")).toBeVisible();
  await fill(page, "First name", "Nele");
  await fill(page, "Surname", "Neu");
  await shot(page, "rules-newcomer");
  await tap(page, "Continue");
  await expect(page).toHaveURL("/app/yearbook");
  expect((await newcomer.call(getMe)).hasAcceptedRules).toBe(true);
});

test("someone who has a name is asked once, and then gets the page they wanted", async ({
  open,
  people,
}) => {
  const { inviteCode } = await people.newClass([]);
  const known = await people.arrive(undefined, inviteCode);
  await known.call(updateMe, { body: { firstName: "Kai", surname: "Kühn" } });
  const page = await open(known, "/app/quotes");
  await expect(shown(page, "You are asked only once")).toBeVisible();
  await expectAccessible(page);
  await shot(page, "rules-known");
  await tap(page, "Accept and continue");
  await expect(page).toHaveURL("/app/quotes");
  await page.reload();
  await expect(shown(page, "No quotes yet")).toBeVisible();
});

test("the operator's terms are read on the way, and the typed name stays", async ({ open }) => {
  const server = await startRealServer({ TERMS: "Only for pupils of <b>our</b> school." });
  try {
    const page = await open(await server.people.arrive(), "/");
    await expect(shown(page, "and the operator's terms.")).toBeVisible();
    await fill(page, "First name", "Nele");
    await tap(page, "Read the terms");
    await expect(shown(page, "Only for pupils of <b>our</b> school.")).toBeVisible();
    await tap(page, "Back");
    await expect(page.getByRole("textbox", { name: "First name" })).toHaveValue("Nele");
    await page.context().close();
  } finally {
    await server.close();
  }
});
