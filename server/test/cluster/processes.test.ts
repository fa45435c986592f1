// Three real servers, each with a folder of its own, on one PostgreSQL, bucket and SMTP server.
import { requestCode, verifyCode } from "@yearbook/common/endpoints/accounts";
import { closeRound, setDeadline } from "@yearbook/common/endpoints/clothing";
import { getDocumentFile, uploadDocument } from "@yearbook/common/endpoints/media";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { HOUR } from "@yearbook/common/rules/durations";
import { expect, onTestFinished, test } from "vitest";
import { createLogger } from "../../src/adapters/log";
import { openPostgres } from "../../src/models/database/postgres";
import { MIGRATIONS } from "../../src/models/migrations";
import { Caller } from "../../src/standIn/caller";
import { People } from "../../src/standIn/people";
import { orderLoad } from "../orderLoad";
import { scratchPostgres } from "../postgres";
import { PATIENT, scratchFolder, scratchProcess } from "../scratch";
import { exactly, fromNow, openRealShop, type Shop } from "../realShop";
import { startSmtpSink } from "../smtpSink";
import { bucketSettings } from "./tools/bucket";

async function startThree() {
  const [postgres, smtp] = await Promise.all([scratchPostgres(), startSmtpSink()]);
  const database = openPostgres(postgres.url, createLogger("error"));
  onTestFinished(() => database.close().then(smtp.close).then(postgres.drop));
  const settings = {
    ...bucketSettings(),
    DATABASE_URL: postgres.url,
    SMTP_URL: smtp.url,
    SERVER_SECRET: "the same in all three",
  };
  const servers = await Promise.all(
    [1, 2, 3].map(() => scratchProcess({ ...settings, DATA_DIR: scratchFolder() })),
  );
  const urlOf = (n: number) => servers[n % 3]!.url;
  return {
    servers,
    smtp,
    db: database.read,
    urlOf,
    people: new People(urlOf(0), smtp.codeFor),
    spread: ({ students }: Shop) => students.forEach((student, n) => (student.url = urlOf(n))),
    outboxEmpties: () =>
      expect
        .poll(() => database.read.selectFrom("outbox").select("kind").execute(), PATIENT)
        .toEqual([]),
  };
}

test("started at once they migrate once, and share codes, rate limits and files", async () => {
  const { db, smtp, urlOf, people } = await startThree();
  const applied = await db.selectFrom("migrations").select("name").orderBy("name").execute();
  expect(applied.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS));

  const email = "ada@example.org";
  await new Caller(urlOf(0)).call(requestCode, { body: { email } });
  const body = { email, code: await smtp.codeFor(email) };
  const tries = await Promise.all(
    [0, 1, 2].map((n) => new Caller(urlOf(n)).send(verifyCode, { body })),
  );
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 401, 401]);

  const requests = await Promise.all(
    Array.from({ length: 18 }, (_, n) =>
      new Caller(urlOf(n)).send(requestCode, { body: { email: "bo@example.org" } }),
    ),
  );
  expect(requests.filter(({ ok }) => ok)).toHaveLength(ACCOUNT_LIMITS.codesPerAddressAndNetwork);
  expect(new Set(requests.map(({ status }) => status))).toEqual(new Set([200, 429]));

  const { organiser } = await people.newClass([]);
  const file = { name: "page.txt", bytes: Buffer.from("Seen from everywhere") };
  const { id } = await organiser.call(uploadDocument, { file });
  organiser.url = urlOf(1);
  expect(await organiser.download(getDocumentFile, { params: { id } })).toEqual(file.bytes);
});

test("one is killed and another closes ordering: just the confirmed orders are stored", async () => {
  const { servers, people, spread, urlOf } = await startThree();
  const shop = await openRealShop(people, 30);
  const load = orderLoad(shop);
  spread(shop);
  let atClosing;
  await load.burst(40, async () => {
    await servers[2]!.stop("SIGKILL");
    await shop.organiser.call(closeRound);
    atClosing = await shop.stored();
  });

  // An order that the killed process saved is confirmed by another, even after closing.
  shop.moveTo(urlOf(1));
  await load.retry();
  expect(await shop.stored()).toEqual(exactly(load.confirmed));
  expect(atClosing).toEqual(exactly(load.confirmed));
  const reasons = new Set(load.failures.map(({ status, code }) => code ?? status));
  expect(reasons).toEqual(new Set([0, "ordering_closed"]));
});

test("each student gets one reminder, though the process that planned it is gone", async () => {
  const { servers, smtp, db, people, outboxEmpties } = await startThree();
  const { organiser, students } = await openRealShop(people, 20);
  const deadline = fromNow(CLOTHING_LIMITS.reminderLeadHours * HOUR + HOUR);
  await organiser.call(setDeadline, { body: { deadline } });
  await outboxEmpties();
  await servers[0]!.stop("SIGKILL");
  smtp.inbox.length = 0;

  const reminders = () => db.selectFrom("timers").selectAll().where("kind", "=", "orderReminder");
  expect(await reminders().execute()).toHaveLength(1);
  await db
    .updateTable("timers")
    .set({ dueAt: fromNow(0) })
    .where("kind", "=", "orderReminder")
    .execute();
  await expect.poll(() => reminders().execute(), PATIENT).toEqual([]);
  await outboxEmpties();
  const everyone = [organiser, ...students].map(({ email }) => email);
  expect(smtp.inbox.flatMap(({ to }) => to).sort()).toEqual(everyone.sort());
});

test("mail that a killed process had taken is sent by another, once", async () => {
  const { servers, smtp, db, people, outboxEmpties } = await startThree();
  const [doomed, ...others] = servers;
  const signalOthers = (signal: string) => others.forEach(({ pid }) => process.kill(pid, signal));

  // With the others paused, the first process takes the mail and hangs on the SMTP server.
  smtp.stall(true);
  signalOthers("SIGSTOP");
  await people.stranger().call(requestCode, { body: { email: "ada@example.org" } });
  const attempts = () => db.selectFrom("outbox").select("attempts").execute();
  await expect.poll(attempts, PATIENT).toEqual([{ attempts: 1 }]);
  await doomed!.stop("SIGKILL");
  smtp.stall(false);
  signalOthers("SIGCONT");

  await outboxEmpties();
  expect(smtp.inbox.map(({ to }) => to)).toEqual([["ada@example.org"]]);
});
