import { getMe, requestCode, verifyCode } from "@yearbook/common/endpoints/accounts";
import { sendBroadcast } from "@yearbook/common/endpoints/broadcasts";
import { renewInvitation, updateMember } from "@yearbook/common/endpoints/classes";
import { expect, expectAccessible, fill, shot, shown, tap, test } from "./support/fixtures";

test("a student moves to a private address, then signs out everywhere", async ({
  open,
  people,
  server,
}) => {
  const { students } = await people.newClass(["Lena Müller"]);
  const email = `private.${students[0].email}`;
  const page = await open(students[0], "/app/settings");
  await shot(page, "account-settings");
  await tap(page, "Change address");
  await fill(page, "New e-mail address", email);
  await shot(page, "account-address");
  await tap(page, "Send code");
  const code = await server.smtp.codeFor(email);
  await fill(page, "Six-digit code", code === "000000" ? "000001" : "000000");
  await expect(shown(page, /code is wrong/)).toBeVisible();
  await shot(page, "account-address-code");
  await expectAccessible(page);
  await fill(page, "Six-digit code", code);
  await expect(page.getByRole("button", { name: `Lena Müller ${email}` })).toBeVisible();

  const laptop = await people.signIn({ email });
  await tap(page, "Sign out everywhere");
  await expect(shown(page, "Sign out on all devices?")).toBeVisible();
  await tap(page, "Sign out everywhere");
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  expect((await laptop.refusal(getMe)).status).toBe(401);
});

test("a student leaves and comes back; the only organiser cannot", async ({ open, people }) => {
  const { organiser, students, inviteCode } = await people.newClass(["Lena Müller"]);
  const page = await open(students[0], "/app/settings");
  await tap(page, /Leave class/);
  await expect(shown(page, "Leave Q2?")).toBeVisible();
  await shot(page, "account-leave");
  await tap(page, "Leave class");
  await expect(shown(page, "You are not in a class yet.")).toBeVisible();

  const organising = await open(organiser, "/app/settings");
  await expect(shown(organising, /You are the only organiser/)).toBeVisible();
  await organising.goto("/app/members");
  await tap(organising, "Lena Müller Left the class");
  await expect(shown(organising, /come back with the invitation link/)).toBeVisible();
  await shot(organising, "account-left");

  await page.goto(`/join/${inviteCode}`);
  await tap(page, "Join class");
  await expect(shown(page, "Welcome to Q2")).toBeVisible();
});

test("leaving ends well though its reply is lost", async ({ open, people }) => {
  const { students } = await people.newClass(["Lena Müller"]);
  const page = await open(students[0], "/app/settings");
  const loseReply = (route: any) => route.fetch().then(() => route.abort());
  await page.route(`**/members/${students[0].userId}`, loseReply, { times: 1 });
  await tap(page, /Leave class/);
  await expect(shown(page, "Leave Q2?")).toBeVisible();
  await tap(page, "Leave class");
  await expect(shown(page, "You are not in a class yet.")).toBeVisible();
  await expect(shown(page, /not a member/)).toHaveCount(0);
});

test("a student sees a corrected name until an organiser lifts it", async ({ open, people }) => {
  const { organiser, students } = await people.newClass(["Lena Mueller"]);
  const params = { userId: students[0].userId };
  await organiser.call(updateMember, { params, body: { surname: "Müller" } });
  const page = await open(students[0], "/app/settings");
  await expect(shown(page, /In Q2 you appear as Lena Müller/)).toBeVisible();
  await shot(page, "account-corrected");

  const organising = await open(organiser, "/app/members");
  await tap(organising, /Lena Müller/);
  await tap(organising, "Use their own name again");
  await expect(shown(organising, "Lena Mueller")).toBeVisible();
  await page.reload();
  await expect(shown(page, "Change address")).toBeVisible();
  await expect(shown(page, /you appear as/)).toHaveCount(0);
});

test("an invitation left open can be dismissed, and mail follows the language shown", async ({
  open,
  people,
  server,
}) => {
  const { inviteCode } = await people.newClass([]);
  const person = await people.signIn({ language: "de" });
  const page = await open(null, `/join/${inviteCode}`);
  await expect(shown(page, "Gymnasium am Park")).toBeVisible();
  await shot(page, "account-invited");
  await tap(page, "Not my class");
  await page.reload();
  await fill(page, "E-mail address", person.email);
  await tap(page, "Send code");
  await fill(page, "Six-digit code", await server.smtp.codeFor(person.email));
  await expect(shown(page, "You are not in a class yet.")).toBeVisible();
  expect(await person.call(getMe)).toMatchObject({ language: "en", classes: [] });
});

test("a member who taps a replaced link is led to their class", async ({ open, people }) => {
  const { organiser, students, inviteCode } = await people.newClass(["Lena Müller"]);
  await organiser.call(renewInvitation);
  const page = await open(students[0], `/join/${inviteCode}`);
  await expect(shown(page, /You are already in Q2/)).toBeVisible();
  await shot(page, "account-replaced");
  await tap(page, "Go to class");
  await expect(page).toHaveURL(/yearbook/);

  const signedOut = await open(null, `/join/${inviteCode}`);
  await expect(shown(signedOut, /Already in the class/)).toBeVisible();
  await signedOut.context().setOffline(true);
  await expect(shown(signedOut, /signing in needs a connection/)).toBeVisible();
  await expect(shown(signedOut, /last loaded/)).toHaveCount(0);
  await shot(signedOut, "account-replaced-offline");
});

test("the mailed link signs in after a prank has ended its code", async ({
  open,
  people,
  server,
}) => {
  const { email } = (await people.newClass([])).organiser;
  const prankster = people.stranger();
  await prankster.call(requestCode, { body: { email } });
  const { text } = await server.smtp.take(email, /^\d{6} /);
  for (let guess = 0; guess < 5; guess++) {
    await prankster.refusal(verifyCode, { body: { email, code: "wrong" } });
  }
  const page = await open(null, /\/app\/sign-in#\S+/.exec(text)![0]);
  await tap(page, "Sign in");
  await expect(page).toHaveURL(/yearbook/);
});

test("an organiser sees a broadcast's mail wait, and then go", async ({ open, people, server }) => {
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  server.smtp.putOff.add(students[0].email);
  await organiser.call(sendBroadcast, { body: { subject: "Photo day", body: "Friday at eight" } });
  const page = await open(organiser, "/app/broadcasts");
  await expect(shown(page, "1 e-mail is still waiting")).toBeVisible();
  await shot(page, "account-broadcast");
  server.smtp.putOff.clear();
  await server.smtp.take(students[0].email, /Photo day/);
  await expect(shown(page, /still waiting/)).toHaveCount(0);
});
