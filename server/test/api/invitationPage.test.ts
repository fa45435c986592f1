import { join } from "node:path";
import { requestCode } from "@yearbook/common/endpoints/accounts";
import { renewInvitation } from "@yearbook/common/endpoints/classes";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { expect, test } from "vitest";
import { readSettings } from "../../src/config/settings";
import { startWorld } from "../world";

const world = await startWorld({
  webRoot: join(import.meta.dirname, "../../../client"),
  settings: readSettings({ TRUST_PROXY: "loopback" }),
});
const { inviteCode } = await world.people.newClass([]);

async function post(email: string, headers = {}, code = inviteCode) {
  const body = new URLSearchParams({ email });
  const reply = await fetch(`${world.url}/join/${code}`, { method: "POST", body, headers });
  await world.runJobs();
  expect(reply.status).toBe(200);
  return { page: await reply.text(), mails: world.mails.filter(({ to }) => to === email) };
}

test("the page's form mails a code in the visitor's language", async () => {
  const { page, mails } = await post("lena+abi@example.org", { "accept-language": "de-AT" });
  expect(page).toContain("Dein Code ist unterwegs");
  expect(mails).toMatchObject([{ isSignIn: true, subject: expect.stringMatching(/dein/i) }]);
});

test("it shares the limits of the API, for the visitor's own network", async () => {
  const email = "eager@example.org";
  const headers = { "x-forwarded-for": "198.51.100.1" };
  const limit = ACCOUNT_LIMITS.codesPerAddressAndNetwork;
  for (let sent = 0; sent < limit; sent++) {
    await world.people.stranger().call(requestCode, { body: { email }, headers });
  }
  expect((await post(email, headers)).page).toContain("too_often");
  const elsewhere = await post(email, { "x-forwarded-for": "198.51.100.2" });
  expect(elsewhere.page).toContain("Your code is on its way");
});

test("a post from another site only opens the page", async () => {
  const { page, mails } = await post("stranger@example.org", { "sec-fetch-site": "cross-site" });
  expect(page).toContain("Send code");
  expect(page).not.toContain("stranger@example.org");
  expect(mails).toEqual([]);
});

test("a link that was replaced meanwhile mails nothing and names no class", async () => {
  const other = await world.people.newClass([], { school: "Schule am See" });
  await other.organiser.call(renewInvitation);
  const { page, mails } = await post("late@example.org", {}, other.inviteCode);
  expect(page).not.toContain("Schule am See");
  expect(mails).toEqual([]);
});
