import * as api from "@yearbook/common/endpoints/accounts";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { MINUTE } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();
const visitor = world.people.stranger();
const request = (email: string, headers = {}) =>
  visitor.call(api.requestCode, { body: { email }, headers });
const verify = (email: string, code = "000000") =>
  visitor.send(api.verifyCode, { body: { email, code } });

test("the mail holds the code and a link that uses nothing up when fetched", async () => {
  await request("mail@example.org", { "accept-language": "fr, de;q=0.8, en;q=0.5" });
  await world.runJobs();
  const mail = world.mails.find(({ to }) => to === "mail@example.org")!;
  expect(mail.subject).toBe("000000 ist dein Code für Yearbook Planner");
  await fetch(/http\S+/.exec(mail.text)![0]);
  expect((await verify("mail@example.org", " 000 000 ")).status).toBe(200);
  expect((await world.dump()).outbox).toEqual([]);
});

test("an address is the same in any case and spacing, and the reply hides who has an account", async () => {
  const known = await world.people.signIn({ email: "lena@example.org" });
  expect(await request("  Lena@Example.ORG ")).toEqual(await request("nobody@example.org"));
  const { user } = await (await verify("LENA@example.org ")).json();
  expect(user.id).toBe(known.userId);
});

test("a code works once, even for two requests at the same moment", async () => {
  await request("once@example.org");
  const replies = await Promise.all([verify("once@example.org"), verify("once@example.org")]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test("a code dies after ten minutes", async () => {
  await request("late@example.org");
  await world.advance(10 * MINUTE);
  expect(await (await verify("late@example.org")).json()).toMatchObject({ code: "wrong_code" });
});

test.each([
  [4, { joinRefusal: null }],
  [5, { code: "code_used_up", message: expect.stringContaining("Ask for a new one") }],
])("after %i wrong tries the right code gets %o", async (tries, reply) => {
  const email = `tries${tries}@example.org`;
  await request(email);
  await Promise.all(Array.from({ length: tries }, () => verify(email, "123456")));
  expect(await (await verify(email)).json()).toMatchObject(reply);
  await request(email);
  expect((await verify(email)).status).toBe(200);
});

test.each([
  ["Lena@Gymnasium-München.example", "lena@gymnasium-mu\u0308nchen.example"],
  ["o’brien@example.org", "o'brien@example.org"],
])("%s is its ASCII form", async (typed, retyped) => {
  await request(typed);
  const { user } = await (await verify(retyped)).json();
  expect(["lena@xn--gymnasium-mnchen-tzb.example", "o'brien@example.org"]).toContain(user.email);
});

test("requests for one address are limited, and say when to try again", async () => {
  const body = { email: "often@example.org" };
  for (let n = 0; n < ACCOUNT_LIMITS.codesPerAddressAndNetwork; n++) await request(body.email);
  const refused = await visitor.send(api.requestCode, { body });
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(500);
  await world.advance(10 * MINUTE);
  expect((await visitor.send(api.requestCode, { body })).status).toBe(200);
});

test("a whole school can ask for codes from one network, up to the limit", async () => {
  await world.advance(10 * MINUTE);
  for (let n = 0; n < ACCOUNT_LIMITS.codesPerNetwork; n++) await request(`s${n}@example.org`);
  const body = { email: "one-more@example.org" };
  expect((await visitor.refusal(api.requestCode, { body })).status).toBe(429);
  await world.advance(10 * MINUTE);
  await world.runJobs();
});

test("the database holds neither a waiting code nor a token", async () => {
  const person = await world.people.signIn();
  await request("secret@example.org");
  const stored = JSON.stringify(await world.dump());
  expect(stored).not.toContain(person.token);
  expect(stored).not.toMatch(/\b000000\b/);
});

test("signing out ends that token and no other", async () => {
  const phone = await world.people.signIn({ email: "two@example.org" });
  const laptop = await world.people.signIn({ email: "two@example.org" });
  await phone.call(api.signOut);
  expect((await phone.refusal(api.getMe)).status).toBe(401);
  expect((await laptop.call(api.getMe)).email).toBe("two@example.org");
});

test("signing out everywhere ends all of one's tokens, and nobody else's", async () => {
  const phone = await world.people.signIn({ email: "all@example.org" });
  const laptop = await world.people.signIn({ email: "all@example.org" });
  const other = await world.people.signIn();
  await phone.call(api.signOut, { body: { everywhere: true } });
  for (const device of [phone, laptop]) expect((await device.refusal(api.getMe)).status).toBe(401);
  expect((await other.call(api.getMe)).email).toBe(other.email);
});

test("names are stored trimmed, composed and without control characters", async () => {
  const person = await world.people.signIn();
  const body = { firstName: " Lena\u0000\n", surname: "Mu\u0308ller " };
  expect((await person.call(api.updateMe, { body })).displayName).toBe("Lena Müller");
  const refusal = await person.refusal(api.updateMe, { body: { surname: "  " } });
  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining("surname") });
});
