import * as api from "@yearbook/common/endpoints/accounts";
import { sendBroadcast } from "@yearbook/common/endpoints/broadcasts";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();
const code = "000000";
const ask = (caller, email: string) => caller.call(api.requestAddressCode, { body: { email } });

test("the account, its classes and its waiting mail move, and the old address is told", async () => {
  const { organiser, students, classId } = await world.people.newClass(["Lena Müller"]);
  const [lena] = students;
  const email = "lena@private.example";
  await ask(lena, " Lena@Private.example");
  await world.runJobs();
  expect(world.mails.find(({ to }) => to === email)).toMatchObject({
    to: email,
    subject: expect.stringMatching(/^000000/),
  });
  await organiser.call(sendBroadcast, { body: { subject: "Photo day", body: "Friday" } });

  const moved = await lena.call(api.changeAddress, { body: { email, code } });
  expect(moved).toMatchObject({ id: lena.userId, email, classes: [{ id: classId }] });
  expect(await lena.call(api.changeAddress, { body: { email, code } })).toEqual(moved);
  expect(await world.takeMail(lena)).toMatchObject([{ text: expect.stringContaining(email) }]);
  expect(await world.takeMail({ email })).toMatchObject([{ subject: "Photo day" }]);
  expect((await world.people.signIn({ email })).userId).toBe(lena.userId);
  expect((await world.people.signIn({ email: lena.email })).userId).not.toBe(lena.userId);
});

test("a code does only what it was sent for, and only for who asked", async () => {
  const [lena, ben] = [await world.people.signIn(), await world.people.signIn()];
  const body = { email: "purpose@example.org", code };
  await world.people.stranger().call(api.requestCode, { body: { email: "other@example.org" } });
  await ask(lena, body.email);
  for (const [caller, endpoint, sent] of [
    [world.people.stranger(), api.verifyCode, body],
    [ben, api.changeAddress, body],
    [lena, api.changeAddress, { email: "other@example.org", code }],
  ] as any[]) {
    expect((await caller.refusal(endpoint, { body: sent })).code).toBe("wrong_code");
  }
});

test("asking to move to someone's address leaves their sign-in codes to them", async () => {
  const [prankster, email] = [await world.people.signIn(), "victim@example.org"];
  while ((await prankster.send(api.requestAddressCode, { body: { email } })).ok);
  expect((await world.people.signIn({ email })).token).not.toBe("");
});

test("five wrong tries end the code", async () => {
  const lena = await world.people.signIn();
  const email = "tries@example.org";
  await ask(lena, email);
  const refusal = (code: string) => lena.refusal(api.changeAddress, { body: { email, code } });
  for (let tries = 0; tries < 5; tries++) await refusal("123456");
  expect((await refusal(code)).code).toBe("code_used_up");
});

test("only its owner learns that an address has an account", async () => {
  const [lena, { email }] = [await world.people.signIn(), await world.people.signIn()];
  expect(await ask(lena, email)).toEqual(await ask(lena, "free@example.org"));
  const refusal = (code: string) => lena.refusal(api.changeAddress, { body: { email, code } });
  expect((await refusal("123456")).code).toBe("wrong_code");
  expect((await refusal(code)).code).toBe("address_taken");
  const own = { body: { email: lena.email } };
  expect((await lena.refusal(api.requestAddressCode, own)).code).toBe("same_address");
});
