import type { Page } from "@playwright/test";
import { getMe, requestCode } from "@yearbook/common/endpoints/accounts";
import { getInvitation } from "@yearbook/common/endpoints/classes";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { expect, fill, shot, shown, test } from "./support/fixtures";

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

/** Opens an invitation while the app's scripts are held back. `startApp` lets them through. */
async function openWithoutApp(open: any, inviteCode: string) {
  const page: Page = await open(null, "/health");
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/assets/*.js", (route) => held.then(() => route.continue()));
  await page.route(`**${getInvitation.path.replace(":code", "*")}`, () => {});
  await page.goto(`/join/${inviteCode}`, { waitUntil: "commit" });
  async function startApp() {
    release();
    await expect(page.locator("#invitation")).toHaveCount(0);
  }
  async function post(email: string) {
    await field.fill(email);
    await page.getByRole("button", { name: "Send code" }).click();
  }
  const field = page.getByRole("textbox", { name: "E-mail address" });
  await expect(field).toBeEditable();
  return { page, field, post, startApp };
}

test("the class and the form show before the app, which takes over in mid-word", async ({
  people,
  open,
}) => {
  const { inviteCode } = await people.newClass([]);
  const { page, field, startApp } = await openWithoutApp(open, inviteCode);
  await expect(shown(page, "Gymnasium am Park")).toBeVisible();
  await field.pressSequentially("lena@exa");
  await shot(page, "invitation-page");

  await startApp();
  await expect(shown(page, "Gymnasium am Park")).toHaveCount(1);
  await page.keyboard.type("mple.org");
  await expect(field).toHaveValue("lena@example.org");
  await shot(page, "invitation-app");
  await page.keyboard.press("Enter");
  await expect(shown(page, /We sent a code to lena@example.org/)).toBeVisible();
});

test("a code is mailed before the app has loaded, and joins the class", async ({
  people,
  open,
  server,
}) => {
  const { inviteCode } = await people.newClass([]);
  const person = await people.signIn();
  const { page, post, startApp } = await openWithoutApp(open, inviteCode);
  await post(person.email.toUpperCase());
  await expect(shown(page, /Your code is on its way/)).toBeVisible();
  await shot(page, "invitation-sent");
  const code = await server.smtp.codeFor(person.email);

  await startApp();
  await expect(page).toHaveURL(/sign-in/);
  expect((await page.reload())!.request().method()).toBe("GET");
  await fill(page, "Six-digit code", code);
  await expect(page).toHaveURL(/yearbook/);
  expect((await person.call(getMe)).classes).toMatchObject([{ inviteCode }]);
});

test("an address that the page could not use stays as text, and the app says why", async ({
  people,
  open,
}) => {
  const { inviteCode } = await people.newClass([]);
  const eager = "eager@example.org";
  for (let sent = 0; sent < ACCOUNT_LIMITS.codesPerAddressAndNetwork; sent++) {
    await people.stranger().call(requestCode, { body: { email: eager } });
  }
  for (const [email, reason] of [
    [SCHOOL, /e-mail address/],
    [eager, /Too many tries/],
  ] as const) {
    const { page, field, post, startApp } = await openWithoutApp(open, inviteCode);
    await post(email);
    await expect(page.getByRole("alert")).toHaveText(/No code was sent/);
    await shot(page, "invitation-refused");
    await startApp();
    await expect(field).toHaveValue(email);
    await expect(page.getByRole("alert")).toHaveText(reason);
  }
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
