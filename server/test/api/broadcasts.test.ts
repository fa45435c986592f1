import { deleteMe, signOut } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/broadcasts";
import { removeMember, updateClass } from "@yearbook/common/endpoints/classes";
import { HOUR, MINUTE } from "@yearbook/common/rules/durations";
import { afterAll, beforeEach, expect, test } from "vitest";
import { gatewayPusher } from "../../src/adapters/push/gateways";
import { createLogger } from "../../src/adapters/log";
import { FCM_FAILURES } from "../push/fcmMock";
import { ANDROID_TOKEN, IPHONE_TOKEN, startPushMocks } from "../push/pushMocks";
import { startWorld } from "../world";

const { apns, fcm, settings, close } = await startPushMocks();
const pusher = gatewayPusher(settings);
const world = await startWorld({ pusher, log: createLogger("silent") });
afterAll(() => pusher.close().then(close));

beforeEach(async () => {
  await world.runJobs();
  apns.accepted.length = fcm.accepted.length = 0;
});

const body = { subject: "Class photo", body: "Friday, <b>8:00</b>" };
const register = (caller, token: string, platform?) =>
  caller.call(api.registerPushToken, { body: { token, platform } });

test("mail goes to every active member, and push to those with a token", async () => {
  const { organiser, students, classId } = await world.people.newClass([
    "A A",
    "B B",
    "C C",
    "D D",
  ]);
  const [iphone, android, mailOnly, removed] = students;
  await register(iphone, IPHONE_TOKEN);
  await register(android, ANDROID_TOKEN);
  await register(removed, "f".repeat(64), "ios");
  await organiser.call(removeMember, { params: { userId: removed.userId } });
  const reach = await organiser.call(api.getBroadcastReach);
  expect(reach).toEqual({ recipients: 4, pushRecipients: 2, leftToday: 5 });

  const sent = await organiser.call(api.sendBroadcast, { body });
  expect(sent).toMatchObject({ ...body, classId, senderId: organiser.userId, recipients: 4 });
  for (const person of [organiser, iphone, android, mailOnly]) {
    const text = expect.stringContaining(`Olivia Organ writes:\n\n${body.body}`);
    expect(await world.takeMail(person)).toMatchObject([{ subject: body.subject, text }]);
  }
  expect(await world.takeMail(removed)).toEqual([]);
  expect(apns.accepted.map(({ token }) => token)).toEqual([IPHONE_TOKEN]);
  const path = `/app/broadcasts?class=${classId}`;
  expect(fcm.accepted).toMatchObject([{ token: ANDROID_TOKEN, data: { path } }]);
  expect(await mailOnly.call(api.listBroadcasts)).toEqual({
    items: [{ ...sent, mails: null }],
    next: null,
  });
});

test("of eight at once five go out, and the day ends at the class's midnight", async () => {
  await world.setClock("2027-05-10T20:30:00Z");
  const { organiser } = await world.people.newClass([], { timeZone: "Europe/Berlin" });
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => organiser.send(api.sendBroadcast, { body })),
  );
  const statuses = replies.map(({ status }) => status).sort();
  expect(statuses).toEqual([201, 201, 201, 201, 201, 429, 429, 429]);
  expect(await world.takeMail(organiser)).toHaveLength(5);
  const refused = replies.find(({ status }) => status === 429)!;
  expect(Number(refused.headers.get("retry-after"))).toBeCloseTo(90 * 60, -2.5);
  expect(await refused.json()).toMatchObject({
    message: expect.stringMatching(/after midnight, in 1 h \d+ min/),
    details: { retryAt: "2027-05-10T22:00:00.000Z" },
  });

  const { items } = await organiser.call(api.listBroadcasts);
  await organiser.call(api.deleteBroadcast, { params: { id: items[0]!.id } });
  expect((await organiser.call(api.listBroadcasts)).items).toHaveLength(4);
  await world.setClock("2027-05-10T21:59:00Z");
  expect((await organiser.refusal(api.sendBroadcast, { body })).code).toBe("broadcast_limit");
  await world.setClock("2027-05-10T22:00:00Z");
  await organiser.call(api.sendBroadcast, { body });
  expect((await organiser.call(api.getBroadcastReach)).leftToday).toBe(4);
});

test("following midnight round the world wins no broadcasts", async () => {
  await world.setClock("2027-05-12T00:30:00Z");
  const { organiser } = await world.people.newClass([], { timeZone: "UTC" });
  let sent = 0;
  for (let hour = 0; hour < 23; hour++) {
    const offset = hour <= 12 ? `+${hour}` : hour - 24;
    await organiser.call(updateClass, { body: { timeZone: `Etc/GMT${offset}` } });
    while ((await organiser.send(api.sendBroadcast, { body })).ok) sent++;
    await world.advance(HOUR);
  }
  expect(sent).toBe(5);
});

test("a subject stays one line, and an empty body is refused by name", async () => {
  const { organiser } = await world.people.newClass([]);
  await organiser.call(api.sendBroadcast, { body: { ...body, subject: "Hi\r\nBcc: a@b.example" } });
  expect(await world.takeMail(organiser)).toMatchObject([{ subject: "Hi Bcc: a@b.example" }]);
  const refusal = await organiser.refusal(api.sendBroadcast, { body: { ...body, body: " " } });
  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining("body") });
});

test("a temporary error is tried again, and a dead token is dropped", async () => {
  const { organiser, students } = await world.people.newClass(["Ida Phone"]);
  await register(organiser, ANDROID_TOKEN);
  await register(students[0], IPHONE_TOKEN);
  fcm.failures.push(FCM_FAILURES.unavailable);
  apns.failures.push([410, "Unregistered"]);
  await organiser.call(api.sendBroadcast, { body });
  expect(await world.takeMail(students[0])).toHaveLength(1);
  await world.advance(MINUTE);
  await world.runJobs();
  expect([fcm.accepted.length, apns.accepted.length]).toEqual([1, 0]);
  expect((await organiser.call(api.getBroadcastReach)).pushRecipients).toBe(1);
});

test("a phone that signs out or changes hands gets none of the pushes that were waiting", async () => {
  const { organiser, students } = await world.people.newClass(["Ida Phone", "Andi Droid"]);
  const nextOwner = await world.people.signIn();
  await register(students[0], IPHONE_TOKEN);
  await register(students[1], ANDROID_TOKEN);
  await organiser.call(api.sendBroadcast, { body });
  await register(nextOwner, IPHONE_TOKEN.toUpperCase());
  await students[1].call(signOut);
  await world.runJobs();
  expect([...apns.accepted, ...fcm.accepted]).toEqual([]);
  expect((await organiser.call(api.getBroadcastReach)).pushRecipients).toBe(0);
});

test("two sessions that claim a token at once leave it with one", async () => {
  const { organiser, students } = await world.people.newClass(["Ida Phone"]);
  await Promise.all([organiser, students[0]].map((person) => register(person, IPHONE_TOKEN)));
  expect((await organiser.call(api.getBroadcastReach)).pushRecipients).toBe(1);
});

test.each([
  ["ExponentPushToken[abc]", /token: must be a device token/],
  ["../other", /token: must be a device token/],
  [undefined, /must give pushToken/],
])("the token %s is refused with the cause", async (token, message) => {
  const person = await world.people.signIn();
  expect((await person.refusal(api.registerPushToken, { body: { token } })).message).toMatch(
    message,
  );
});

test("a deleted account's broadcasts stay, without its name", async () => {
  const { organiser, students } = await world.people.newClass(["Mia Stays"]);
  await organiser.call(api.sendBroadcast, { body });
  await organiser.call(deleteMe);
  const { items } = await students[0].call(api.listBroadcasts);
  expect(items).toMatchObject([{ ...body, senderId: null, senderName: null }]);
});
