import { renewInvitation } from "@yearbook/common/endpoints/classes";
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

async function askForCode(page: any, email: string) {
  await fill(page, "E-mail address", email);
  await tap(page, "Send code");
  await expect(shown(page, "Check your mail")).toBeVisible();
}

async function giveName(page: any, firstName: string, surname: string) {
  await fill(page, "First name", firstName);
  await fill(page, "Surname", surname);
  await tap(page, "Continue");
}

test("acceptance 1 and 2: a class is created, and its invitation brings a member", async ({
  open,
  server,
}) => {
  const founder = await open(null);
  await askForCode(founder, " Mia@Example.org ");
  await shot(founder, "code");
  await expectAccessible(founder);
  await fill(founder, "Six-digit code", await server.smtp.codeFor("mia@example.org"));
  await expect(shown(founder, "What's your name?")).toBeVisible();
  await shot(founder, "name");
  await giveName(founder, "Mia", "von Arnim");
  await expect(shown(founder, "Hello, Mia")).toBeVisible();
  await shot(founder, "start");
  await tap(founder, /Create a class/);
  await fill(founder, "School", "Gymnasium am Park");
  await tap(founder, "Create class");
  await expect(shown(founder, "Please fill this in.")).toBeVisible();
  await shot(founder, "create");
  await fill(founder, "Class label", "Q2");
  await tap(founder, "Create class");
  await expect(shown(founder, "You are an organiser")).toBeVisible();
  await expect(founder.getByRole("img", { name: /QR code/ })).toBeVisible();
  await shot(founder, "invitation");
  await expectAccessible(founder);
  const link = await shown(founder, /\/join\//).innerText();

  const student = await open(null, link);
  await expect(shown(student, "Gymnasium am Park")).toBeVisible();
  await student.reload();
  await expect(shown(student, "Gymnasium am Park")).toBeVisible();
  await shot(student, "invited");
  await expectAccessible(student);
  await askForCode(student, "ben@example.org");
  await student.reload();
  const code = await server.smtp.codeFor("ben@example.org");
  await fill(student, "Six-digit code", code === "111111" ? "222222" : "111111");
  await expect(shown(student, "That code is wrong or has expired.")).toBeVisible();
  await shot(student, "wrong-code");
  await fill(student, "Six-digit code", `${code.slice(0, 3)} ${code.slice(3)}`);
  await giveName(student, "Ben", "Yılmaz");
  await expect(student).toHaveURL(/\/app\/yearbook$/);

  await tap(founder, "Go to class");
  await openTab(founder, "More");
  await expect(shown(founder, /^Version \d/)).toBeVisible();
  await shot(founder, "more");
  await expectAccessible(founder);
  await tap(founder, "Members");
  await expect(founder.getByRole("button", { name: "Ben Yılmaz Member" })).toBeVisible();
  await founder.goBack();
  await expect(founder).toHaveURL(/\/app\/more$/);
});

test("the mailed link signs in at once where the code was asked for, elsewhere after a tap", async ({
  open,
  people,
  server,
}) => {
  const { organiser } = await people.newClass([]);
  const mailedLink = async () => /http\S+/.exec((await server.smtp.take(organiser.email)).text)![0];

  const page = await open(null, "/app/members");
  await askForCode(page, organiser.email);
  const mailTab = await page.context().newPage();
  await mailTab.goto(await mailedLink());
  await expect(mailTab).toHaveURL(/\/app\/yearbook$/);
  await expect(shown(page, "1 member")).toBeVisible();

  await askForCode(await open(null), organiser.email);
  const link = await mailedLink();
  await expect(shown(await open(null, link), "Almost there")).toBeVisible();
  const elsewhere = await open(null, link);
  await expect(shown(elsewhere, "Almost there")).toBeVisible();
  expect(elsewhere.url()).not.toContain("code");
  await tap(elsewhere, "Sign in");
  await expect(elsewhere).toHaveURL(/\/app\/yearbook$/);
});

test("a dead invitation, a slow server and no connection are each explained", async ({
  open,
  people,
}) => {
  const { organiser, inviteCode } = await people.newClass([]);
  await organiser.call(renewInvitation);
  const page = await open(null, `/join/${inviteCode}`);
  await expect(shown(page, /not valid any more/)).toBeVisible();
  await fill(page, "E-mail address", "slow@example.org");

  await page.context().setOffline(true);
  await tap(page, "Send code");
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);

  await page.route("**/auth/request", () => {}, { times: 1 });
  await tap(page, "Send code");
  await expect(shown(page, "This is taking longer than usual.")).toBeVisible();
  await tap(page, "Try again");
  await expect(shown(page, "Check your mail")).toBeVisible();
});
