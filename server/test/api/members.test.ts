import * as accounts from "@yearbook/common/endpoints/accounts";
import { sendBroadcast } from "@yearbook/common/endpoints/broadcasts";
import * as api from "@yearbook/common/endpoints/classes";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import { castBallot, createPoll, updatePoll } from "@yearbook/common/endpoints/polls";
import { expect, test } from "vitest";
import { openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const { people } = world;
const who = ({ userId }, body?) => ({ params: { userId }, body });
const names = async (caller, query?) =>
  (await caller.call(api.listMembers, { query })).items.map((member) => member.distinctName);

async function signInOnly(email: string, inviteCode?: string, language?: "de") {
  const caller = people.stranger();
  await caller.call(accounts.requestCode, { body: { email, inviteCode } });
  const body = { email, code: "000000", language };
  return (await caller.call(accounts.verifyCode, { body })).user;
}

test("a member leaves, and only an invitation brings them back", async () => {
  const { organiser, students, inviteCode } = await people.newClass(["Lena Müller", "Ben Koch"]);
  const [lena, ben] = students;
  expect((await lena.refusal(api.removeMember, who(ben))).code).toBe("organisers_only");
  await lena.call(api.removeMember, who(lena));
  expect((await lena.call(accounts.getMe)).classes).toEqual([]);
  expect((await lena.refusal(api.listMembers)).code).toBe("not_a_member");
  expect(await names(ben)).toEqual(["Ben Koch", "Olivia Organ"]);
  const restoring = await organiser.refusal(api.updateMember, who(lena, { removed: false }));
  expect(restoring.code).toBe("member_has_left");

  await lena.call(api.acceptInvitation, { params: { code: inviteCode } });
  expect(await names(lena)).toContain("Lena Müller");
});

test("leaving is no way round a removal", async () => {
  const { organiser, students, inviteCode } = await people.newClass(["Lena Müller", "Ben Koch"]);
  const [lena, ben] = students;
  await lena.call(api.removeMember, who(lena));
  await organiser.call(api.removeMember, who(lena));
  await organiser.call(api.removeMember, who(ben));
  await ben.refusal(api.removeMember, who(ben));
  for (const student of students) {
    const refusal = await student.refusal(api.acceptInvitation, { params: { code: inviteCode } });
    expect(refusal.code).toBe("removed_from_class");
  }
});

test("of two organisers who leave at once one stays, and the other returns as a member", async () => {
  const { organiser, students, inviteCode } = await people.newClass(["Lena Müller"]);
  await organiser.call(api.updateMember, who(students[0], { role: "organiser" }));
  const both = [organiser, students[0]];
  const replies = await Promise.all(both.map((one) => one.send(api.removeMember, who(one))));
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  const gone = both[replies.findIndex(({ ok }) => ok)];
  const back = await gone.call(api.acceptInvitation, { params: { code: inviteCode } });
  expect(back.role).toBe("member");
});

test("leaving cancels one's open orders", async () => {
  const { students, choice, totals } = await openShop(world);
  await students[0].call(placeOrder, { body: choice });
  await students[0].call(api.removeMember, who(students[0]));
  expect(await totals()).toEqual([]);
});

test("a person learns that their name is corrected, and an organiser can lift that", async () => {
  const { organiser, students, classId } = await people.newClass(["Lena Mueller"]);
  const [lena] = students;
  const corrected = await organiser.call(api.updateMember, who(lena, { surname: "Müller" }));
  expect(corrected.nameCorrected).toBe(true);
  const renamed = await lena.call(accounts.updateMe, { body: { surname: "Roth" } });
  expect(renamed.correctedNames).toEqual([{ classId, name: "Lena Müller" }]);

  const lifted = await organiser.call(api.updateMember, who(lena, { nameCorrected: false }));
  expect(lifted).toMatchObject({ displayName: "Lena Roth", nameCorrected: false });
  expect((await lena.call(accounts.getMe)).correctedNames).toEqual([]);
});

test("someone without a name is no nominee, and no heir before a named member", async () => {
  const { organiser, inviteCode } = await people.newClass([]);
  const nameless = await signInOnly("nameless@example.org", inviteCode);
  const lena = await people.signIn("Lena Müller", inviteCode);
  const body = { title: "Rankings", questions: [{ text: "Who?" }] };
  const { id, questions } = await organiser.call(createPoll, { body });
  await organiser.call(updatePoll, { params: { id }, body: { status: "open" } });
  const votes = [{ questionId: questions[0].id, nomineeUserId: nameless.id }];
  const refusal = await lena.refusal(castBallot, { params: { id }, body: { votes } });
  expect(refusal.code).toBe("unknown_member");

  await organiser.call(accounts.deleteMe);
  expect((await lena.call(api.getClass)).role).toBe("organiser");
});

test("the namesake who stays has no number", async () => {
  const { organiser, students } = await people.newClass(["Emil Koch", "Emil Koch"]);
  await organiser.call(api.removeMember, who(students[0]));
  expect(await names(organiser)).toEqual(["Emil Koch", "Olivia Organ"]);
  expect(await names(organiser, { include: "removed" })).toContain("Emil Koch (2)");
});

test("a sign-in that names a language makes it the language of mail", async () => {
  const { email } = await people.signIn({ language: "en" });
  expect((await signInOnly(email, undefined, "de")).language).toBe("de");
  expect((await signInOnly(email)).language).toBe("de");
});

test("class mail that still waits does not follow someone who leaves or is removed", async () => {
  const { organiser, students } = await openShop(world);
  const [leaver, removed] = students;
  await organiser.call(sendBroadcast, { body: { subject: "The prank", body: "Keep it quiet" } });
  await leaver.call(api.removeMember, who(leaver));
  await organiser.call(api.removeMember, who(removed));
  const counts = [];
  for (const student of students) counts.push((await world.takeMail(student)).length);
  expect(counts).toEqual([0, 0, 1]);
});
