import { getInvitation } from "@yearbook/common/endpoints/classes";
import { expect, shot, shown, test } from "./support/fixtures";

const SCHOOL = `Lise's "$&" <b>Schule</b>`;

test("an invitation names the class with no script, as text, and no member", async ({
  people,
  open,
}) => {
  const { inviteCode } = await people.newClass(["Lena Müller"], {
    school: SCHOOL,
    label: "Q2",
    year: 2027,
  });
  const page = await open(null, `/join/${inviteCode}`, { javaScriptEnabled: false, locale: "de" });
  await expect(page.getByRole("heading", { name: SCHOOL })).toBeVisible();
  const title = `${SCHOOL} · Q2 · Abschluss 2027`;
  await expect(page).toHaveTitle(title);
  const preview = (name: string) => page.locator(`meta[property="og:${name}"]`);
  await expect(preview("title")).toHaveAttribute("content", title);
  const image = await page.request.get((await preview("image").getAttribute("content"))!);
  expect(image.headers()["content-type"]).toBe("image/png");
  expect(await page.content()).not.toMatch(/Lena|Müller/);

  for (const code of ["unknown", "%00"]) {
    const reply = await page.request.get(`/join/${code}`);
    expect([reply.status(), (await reply.text()).includes("og:title")]).toEqual([200, false]);
  }
});

test("the class shows before the app's files arrive, and stays when the app takes over", async ({
  people,
  open,
}) => {
  const { inviteCode } = await people.newClass([]);
  const page = await open(null, "/health");
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/assets/*.js", (route) => held.then(() => route.continue()));
  await page.route(`**${getInvitation.path.replace(":code", "*")}`, () => {});
  await page.goto(`/join/${inviteCode}`, { waitUntil: "commit" });
  await expect(shown(page, "Gymnasium am Park")).toBeVisible();
  await shot(page, "invitation-page");

  release();
  await expect(page.getByRole("textbox", { name: "E-mail address" })).toBeEditable();
  await expect(page.locator("#invitation")).toBeHidden();
  await expect(shown(page, "Gymnasium am Park")).toHaveCount(1);
  await shot(page, "invitation-app");
});

test("the web app has a manifest whose icons exist", async ({ open }) => {
  const page = await open(null);
  const linked = async (rel: string) =>
    page.request.get((await page.locator(`link[rel=${rel}]`).getAttribute("href"))!);
  const { display, icons } = await (await linked("manifest")).json();
  expect(display).toBe("standalone");
  const replies = [linked("apple-touch-icon"), ...icons.map(({ src }) => page.request.get(src))];
  for (const reply of await Promise.all(replies)) {
    expect(reply.headers()["content-type"]).toBe("image/png");
  }
});
