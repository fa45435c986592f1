import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { getMe, requestCode, verifyCode } from "@yearbook/common/endpoints/accounts";
import { getInvitation } from "@yearbook/common/endpoints/classes";
import { getServiceInfo } from "@yearbook/common/endpoints/service";
import { expect, test } from "vitest";
import { Caller } from "../../src/standIn/caller";
import { People } from "../../src/standIn/people";
import { PATIENT, scratchFolder, scratchProcess, scratchServer } from "../scratch";

test("no token, code or address reaches the log, even at its most talkative", async () => {
  const server = await scratchServer({ LOG_LEVEL: "debug" });
  const codes: string[] = [];
  const people = new People(server.url, async (email) => {
    codes.push(await server.smtp.codeFor(email));
    return codes.at(-1)!;
  });
  const { organiser, students, inviteCode } = await people.newClass(["Mia Schneider"]);
  const stranger = people.stranger();
  await stranger.call(getInvitation, { params: { code: inviteCode } });
  for (const path of [`/join/${inviteCode}`, `/nowhere/${inviteCode}`, `/%zz/${inviteCode}`]) {
    await (await fetch(server.url + path)).arrayBuffer();
  }
  await stranger.refusal(verifyCode, { body: { email: organiser.email, code: codes[0]! } });
  await new Caller(server.url, `${organiser.token}x`).refusal(getMe);

  // SMTP servers quote the recipient in their refusals, and those are logged.
  server.smtp.putOff.add("full@example.org");
  await stranger.call(requestCode, { body: { email: "full@example.org" } });
  await expect.poll(server.output, PATIENT).toContain("[address] has a full mailbox");
  await server.stop();

  const log = server.output();
  expect(log).toContain("request refused");
  for (const secret of [organiser.token, students[0].token, inviteCode, "example.org"]) {
    expect(log).not.toContain(secret);
  }
  const withoutPid = log.replaceAll(`"pid":${server.pid}`, "");
  for (const code of codes) expect(withoutPid).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test("without SMTP, a code shows in the terminal and its mail is a file", async () => {
  const DATA_DIR = scratchFolder();
  const server = await scratchProcess({ DATA_DIR });
  const shown = () => /To ada@example.org: (\d{6})/.exec(server.output())?.[1];
  const people = new People(server.url, async () => {
    await expect.poll(shown, PATIENT).toBeDefined();
    return shown()!;
  });
  const ada = await people.signIn({ email: "ada@example.org" });

  const [mail] = readdirSync(join(DATA_DIR, "mail"));
  expect(readFileSync(join(DATA_DIR, "mail", mail!), "utf8")).toContain(`Subject: ${shown()}`);
  expect(server.output()).not.toContain(ada.token);
  expect((await ada.call(getServiceInfo)).demoAccounts).toEqual([]);
});
