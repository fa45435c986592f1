import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { getMe } from "@yearbook/common/endpoints/accounts";
import { removeMember } from "@yearbook/common/endpoints/classes";
import { writeServiceWorker } from "../scripts/serviceWorker";
import { expect, openTab, shown, tap, test } from "./support/fixtures";
import { WEB_ROOT, startStandInWithApp } from "./support/standIn";

const WITH_WORKER = { serviceWorkers: "allow" } as const;

const appIsStored = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe("activated");

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

const savedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Gives every script another name and removes the old one, as a release does. */
function release(folder: string) {
  const rename = (text: string) => text.replace(/-([\w-]{8})\.js/g, "-$1next.js");
  for (const name of readdirSync(folder, { recursive: true, encoding: "utf8" })) {
    const file = join(folder, name);
    if (/\.(br|gz)$/.test(name)) rmSync(file);
    if (!/\.(js|html)$/.test(name)) continue;
    const content = readFileSync(file, "utf8");
    rmSync(file);
    writeFileSync(rename(file), rename(content));
  }
  writeServiceWorker(folder);
}

test("with the server gone, a reload shows what was seen and opens any screen", async ({
  open,
}) => {
  const standIn = await startStandInWithApp();
  const { students } = await standIn.people.newClass(["Lena Müller", "Emre Özdemir"]);
  const page = await open(students[0], "/app/members", WITH_WORKER);
  await expect(shown(page, "Emre Özdemir")).toBeVisible();
  await appIsStored(page);
  await page.reload();
  await expect(shown(page, "Emre Özdemir")).toBeVisible();
  const others = (await storedFiles(page)).filter((path) => !path.startsWith("/assets/"));
  expect(others).toEqual(["/"]);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.clearBrowserCache");
  await standIn.close();
  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, "Emre Özdemir")).toBeVisible();
  await expect(shown(page, "Offline – showing what was last loaded")).toBeVisible();

  await page.goto("/app/licences");
  await expect(shown(page, "react-native-paper").first()).toBeVisible();
  await page.goto("/app/albums");
  await expect(shown(page, "You're offline")).toBeVisible();
});

test("a new release reaches a reloaded tab, the store and a tab left open", async ({ open }) => {
  const webRoot = mkdtempSync(join(tmpdir(), "yearbook-release-"));
  cpSync(WEB_ROOT, webRoot, { recursive: true });
  const standIn = await startStandInWithApp({ webRoot });
  const scripts = (page: Page) => page.evaluate(() => [...document.scripts].map(({ src }) => src));
  try {
    const { organiser } = await standIn.people.newClass([]);
    const reloaded = await open(organiser, "/app/more", WITH_WORKER);
    await appIsStored(reloaded);
    const leftOpen = await open(organiser, "/app/more");
    await expect(shown(leftOpen, "Licences")).toBeVisible();
    release(webRoot);

    await reloaded.reload();
    await expect(shown(reloaded, "Licences")).toBeVisible();
    expect(await scripts(reloaded)).toContainEqual(expect.stringMatching(/index-[\w-]+next\.js/));
    const outdated = async () =>
      (await storedFiles(reloaded)).filter((path) => /(?<!next)\.js$/.test(path));
    await expect.poll(outdated, { timeout: 60_000 }).toEqual([]);
    expect((await storedFiles(reloaded)).join()).toContain("next.js");

    await tap(leftOpen, "Licences");
    await expect(shown(leftOpen, "react-native-paper").first()).toBeVisible();
    expect(await scripts(leftOpen)).toContainEqual(expect.stringMatching(/index-[\w-]+next\.js/));
  } finally {
    await standIn.close();
    rmSync(webRoot, { recursive: true });
  }
});

test("losing the membership clears the class from the device", async ({ open, people }) => {
  const { organiser, students, classId } = await people.newClass(["Lena Müller", "Emre Özdemir"]);
  const page = await open(students[0], "/app/members");
  await expect.poll(() => savedText(page)).toContain("Emre");

  await organiser.call(removeMember, { params: { userId: students[0].userId } });
  await page.reload();
  await expect(shown(page, "This page is not for you")).toBeVisible();
  await expect.poll(() => savedText(page)).not.toMatch(new RegExp(`Emre|${classId}`));
});

test("signing out offline clears the device, and ends the token on reconnecting", async ({
  open,
  people,
}) => {
  const { students } = await people.newClass(["Lena Müller", "Emre Özdemir"]);
  const [lena] = students;
  const page = await open(lena, "/app/members");
  await expect.poll(() => savedText(page)).toContain("Emre");
  await tap(page, "Back");
  await openTab(page, "More");
  await tap(page, "Settings");
  await expect(shown(page, /^Sign out$/)).toBeVisible();

  await page.context().setOffline(true);
  await tap(page, "Sign out");
  await expect(shown(page, "Send code")).toBeVisible();
  await expect.poll(() => savedText(page)).not.toMatch(/Emre|Lena|@example/);
  expect((await lena.send(getMe)).status).toBe(200);

  await page.context().setOffline(false);
  await expect.poll(async () => (await lena.send(getMe)).status).toBe(401);
  await expect.poll(() => savedText(page)).not.toContain(lena.token);
});

test("a screen whose code does not arrive opens at the next try, if need be by a reload", async ({
  open,
  people,
}) => {
  const { organiser } = await people.newClass([]);
  const page = await open(organiser, "/app/more");
  let loads = 0;
  page.on("load", () => loads++);
  // As in a browser that never fetches a failed script again.
  await page.route("**/assets/Licences*.js", (route) => (loads ? route.continue() : route.abort()));
  await page.route("**/assets/Imprint*.js", (route) => route.abort(), { times: 1 });

  await tap(page, "Imprint");
  await tap(page, "Try again");
  await expect(shown(page, "has not published an imprint")).toBeVisible();
  expect(loads).toBe(0);

  await tap(page, "Back");
  await tap(page, "Licences");
  await tap(page, "Try again");
  await expect(shown(page, "react-native-paper").first()).toBeVisible();
  expect(loads).toBe(1);
});
