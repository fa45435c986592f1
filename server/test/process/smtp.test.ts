import { requestCode } from "@yearbook/common/endpoints/accounts";
import { getBroadcast, sendBroadcast } from "@yearbook/common/endpoints/broadcasts";
import { expect, onTestFinished, test } from "vitest";
import { People } from "../../src/standIn/people";
import { PATIENT, scratchFolder, scratchProcess } from "../scratch";
import { selfSigned } from "../selfSigned";
import { startSmtpSink } from "../smtpSink";

const STARTTLS = { scheme: "smtp", query: "?requireTLS=true", secure: false };
const TLS = { scheme: "smtps", query: "", secure: true };

/** A server whose mail goes to an SMTP server that asks for TLS and a login. */
async function start({ scheme, query, secure }, { isTrusted = true, ...options } = {}) {
  const { key, cert, certFile } = selfSigned(scratchFolder());
  const account = { password: "p@ss/word", logins: [] as boolean[] };
  const smtp = await startSmtpSink(0, {
    ...{ key, cert, secure, authOptional: false, disabledCommands: [] },
    onAuth({ username, password }, session, done) {
      account.logins.push(session.secure);
      done(password === account.password ? null : new Error("Wrong password"), { user: username });
    },
    ...options,
  });
  onTestFinished(smtp.close);
  const server = await scratchProcess({
    DATA_DIR: scratchFolder(),
    SMTP_URL: `${scheme}://yearbook:p%40ss%2Fword@127.0.0.1:${smtp.port}${query}`,
    ...(isTrusted && { NODE_EXTRA_CA_CERTS: certFile }),
  });
  return { smtp, server, account, people: new People(server.url, smtp.codeFor) };
}

const body = { subject: "Photo day", body: "Friday" };

test.each([TLS, STARTTLS])("over $scheme, mail outlasts a refused login", async (kind) => {
  const { smtp, server, account, people } = await start(kind);
  const { organiser, students } = await people.newClass(["Lena Müller"]);
  account.password = "changed";
  await organiser.call(sendBroadcast, { body });
  await expect.poll(server.output, PATIENT).toContain("the mail server takes no mail");
  expect(server.output()).toContain("535 Wrong password");
  expect(server.output()).not.toMatch(/example\.org|ss\/word/);

  account.password = "p@ss/word";
  await smtp.take(students[0].email, /Photo day/);
  expect(new Set(account.logins)).toEqual(new Set([true]));
});

test.each([
  ["an unknown certificate over TLS", TLS, { isTrusted: false }],
  ["an unknown certificate over STARTTLS", STARTTLS, { isTrusted: false }],
  ["no STARTTLS", STARTTLS, { disabledCommands: ["STARTTLS"] }],
])("a server with %s gets no password", async (_, kind, options) => {
  const { server, account, people } = await start(kind, options);
  await people.stranger().call(requestCode, { body: { email: "lena@example.org" } });
  await expect.poll(server.output, PATIENT).toContain("the mail server takes no mail");
  expect(account.logins).toEqual([]);
});

test("a server that takes 17 seconds to accept a mail gets it once, and codes pass it", async () => {
  const { smtp, people } = await start(STARTTLS);
  const { organiser } = await people.newClass(["Lena Müller", "Ben Koch"]);
  smtp.slowness.set(body.subject, 17_000);
  const params = { id: (await organiser.call(sendBroadcast, { body })).id };
  const waiting = async () => (await organiser.call(getBroadcast, { params })).mails!.waiting;
  await expect.poll(() => smtp.inbox.length, PATIENT).toBe(3);
  await people.signIn();
  expect(await waiting()).toBe(3);
  await expect.poll(waiting, { ...PATIENT, timeout: 60_000 }).toBe(0);
  expect(smtp.inbox).toHaveLength(3);
}, 120_000);
