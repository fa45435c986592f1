import { requestCode } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/broadcasts";
import { setDeadline } from "@yearbook/common/endpoints/clothing";
import { MAIL_LIMITS } from "@yearbook/common/limits/mail";
import { DAY, HOUR, MINUTE } from "@yearbook/common/rules/durations";
import { afterAll, beforeEach, expect, test } from "vitest";
import { createLogger } from "../../src/adapters/log";
import { smtpMailer, type Mail } from "../../src/adapters/mail";
import { notify } from "../../src/controllers/notify";
import { startSmtpSink } from "../smtpSink";
import { startWorld } from "../world";

let replyTo: (address: string) => string | undefined;
let tried: string[] = [];
const smtp = await startSmtpSink(0, {
  onRcptTo({ address }, _session, done) {
    tried.push(address);
    const reply = replyTo(address);
    done(
      reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : null,
    );
  },
});
const mailer = smtpMailer(smtp.url, "yearbook@example.org");
afterAll(() => {
  mailer.close();
  return smtp.close();
});

let log = "";
let handedOver: Mail[] = [];
const world = await startWorld({
  mailer: { ...mailer, send: (mail) => (handedOver.push(mail), mailer.send(mail)) },
  log: createLogger("warn", { write: (line) => void (log += line) }),
});
const { settings, database } = world.services;
const names = (count: number) => Array.from({ length: count }, (_, n) => `Student ${n}`);
const small = await world.people.newClass(names(4));
const large = await world.people.newClass(names(24));

const runAfter = (milliseconds: number) => world.advance(milliseconds).then(world.runJobs);

beforeEach(async () => {
  replyTo = () => undefined;
  settings.mailPerHour = undefined;
  await runAfter(DAY);
  [log, tried, handedOver, smtp.inbox.length] = ["", [], [], 0];
});

async function broadcast({ organiser }, subject = "Photo day") {
  const { id } = await organiser.call(api.sendBroadcast, { body: { subject, body: "Friday" } });
  const mails = async () => (await organiser.call(api.getBroadcast, { params: { id } })).mails;
  return { id, mails };
}

const askForCode = (email: string) =>
  world.people.stranger().call(requestCode, { body: { email } });

test.each(["550 5.4.5 Daily allowance used", "554 5.7.1 Access denied", "530 Log in first"])(
  "after %s, everything is delivered within a minute",
  async (reply) => {
    replyTo = (address) => `${reply} for <${address}>`;
    const { mails } = await broadcast(small);
    await world.runJobs();
    expect(await mails()).toEqual({ waiting: 5, failed: 0 });
    expect(log).toContain(reply);
    expect(log).not.toContain("example.org");

    replyTo = () => undefined;
    await runAfter(MINUTE);
    expect(smtp.inbox).toHaveLength(5);
    expect(await mails()).toEqual({ waiting: 0, failed: 0 });
  },
);

test("while the server takes nothing, one message at a time asks, less and less often", async () => {
  replyTo = () => "550 5.4.5 Daily allowance used";
  await broadcast(large);
  for (let minute = 0; minute < 30; minute++) await runAfter(MINUTE);
  expect(tried.length).toBeLessThan(25);
  replyTo = () => undefined;
  await runAfter(5 * MINUTE);
  expect(smtp.inbox).toHaveLength(25);
});

test("a bad recipient is given up at once, and a bare 550 after a few tries", async () => {
  const [gone, unclear, full] = small.students.map(({ email }) => email);
  const replies = { [gone]: "550 5.1.1 Who?", [unclear]: "550 No", [full]: "552 5.2.2 Full" };
  replyTo = (address) => replies[address];
  const { mails } = await broadcast(small);
  await world.runJobs();
  expect(await mails()).toEqual({ waiting: 2, failed: 1 });

  for (let step = 0; step < 10; step++) await runAfter(4 * HOUR);
  expect(tried.filter((address) => address === gone)).toHaveLength(1);
  expect(tried.filter((address) => address === unclear)).toHaveLength(MAIL_LIMITS.triesWhenUnclear);
  expect(await mails()).toEqual({ waiting: 1, failed: 2 });
  await runAfter(MAIL_LIMITS.daysTried * DAY);
  expect(await mails()).toEqual({ waiting: 0, failed: 3 });
});

test("an address that the server will not relay to holds up no code and no notice", async () => {
  replyTo = (address) => (address === "barred@example.org" ? "554 5.7.1 Denied" : undefined);
  await askForCode("barred@example.org");
  for (let step = 0; step < 7; step++) await runAfter(MINUTE);
  await askForCode("lena@example.org");
  await broadcast(small);
  await world.runJobs();
  expect(smtp.inbox).toHaveLength(6);
});

test("codes go first, and classes take turns", async () => {
  await broadcast(large, "First");
  await broadcast(large, "Second");
  await broadcast(small, "Small");
  await askForCode("lena@example.org");
  await world.runJobs();
  const subjects = handedOver.map(({ subject }) => subject);
  expect(subjects).toHaveLength(56);
  expect(handedOver[0].to).toBe("lena@example.org");
  expect(subjects.lastIndexOf("Small")).toBeLessThan(subjects.lastIndexOf("First"));
  expect(subjects.lastIndexOf("First")).toBeLessThan(subjects.indexOf("Second"));
});

test("notices leave room for codes in the hourly allowance, and refusals use none of it", async () => {
  settings.mailPerHour = 20;
  replyTo = () => "451 Try later";
  const { mails } = await broadcast(large);
  await world.runJobs();
  replyTo = () => undefined;
  await runAfter(MINUTE);
  expect(await mails()).toEqual({ waiting: 9, failed: 0 });
  for (const { email } of large.students.slice(0, 6)) await askForCode(email);
  await world.runJobs();
  expect(smtp.inbox).toHaveLength(20);
  await runAfter(58 * MINUTE);
  expect(smtp.inbox).toHaveLength(20);
  await runAfter(4 * MINUTE);
  expect(await mails()).toEqual({ waiting: 0, failed: 0 });
});

test("codes for made-up addresses leave room for people with an account, and tell nothing", async () => {
  settings.mailPerHour = 20;
  let toStranger;
  for (let n = 0; n < 40; n++) toStranger = await askForCode(`nobody${n}@example.org`);
  await world.runJobs();
  expect(tried).toHaveLength(18);

  expect(await askForCode(small.organiser.email)).toEqual(toStranger);
  await world.runJobs();
  expect(tried.slice(18)).toEqual([small.organiser.email]);
});

test("a newer notice replaces the waiting one on its topic, for its own recipients", async () => {
  const tell = ({ classId }, subject: string, topic?: string, to: any = "everyone") =>
    database.write((db) => {
      const wordings = { en: { subject, body: "" }, de: { subject, body: "" } };
      const context = { services: world.services, db, now: world.now() };
      return notify(context, { classId, to, page: "clothing", wordings, topic });
    });
  await tell(large, "Other class", "deadline", "organisers");
  await tell(small, "Other topic", "price", "organisers");
  for (let move = 1; move <= 30; move++) await tell(small, `Move ${move}`, "deadline");
  await tell(small, "Closed", "deadline", "organisers");
  await world.runJobs();
  expect(smtp.inbox.map(({ subject }) => subject).sort()).toEqual([
    ...["Closed", "Move 30", "Move 30", "Move 30", "Move 30"],
    ...["Other class", "Other topic"],
  ]);
});

test("deleting a broadcast stops the mails that still wait", async () => {
  const { id } = await broadcast(small);
  await small.organiser.call(api.deleteBroadcast, { params: { id } });
  await world.runJobs();
  expect(tried).toEqual([]);
});

test("a deadline that moves 30 times while mail waits is told once", async () => {
  const { organiser } = await world.people.newClass(["Lena Müller"]);
  for (let move = 0; move < 30; move++) {
    await organiser.call(setDeadline, { body: { deadline: world.in((9 + move) * DAY) } });
  }
  await runAfter(HOUR);
  expect(handedOver.filter(({ isSignIn }) => !isSignIn)).toHaveLength(2);
});
