import { deleteMe, getMe, requestCode, verifyCode } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/classes";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();
const { people } = world;
const who = ({ userId }) => ({ params: { userId } });
const setRole = (by, member, role) => by.send(api.updateMember, { ...who(member), body: { role } });
const roster = async (caller) =>
  (await caller.call(api.listMembers)).items.map((m) => `${m.distinctName}: ${m.role}`);

test("invited people join as members, listed by surname and without their addresses", async () => {
  const { students } = await people.newClass(["Lena Müller", "Clara von Arnim", "Lena Müller"]);
  expect(await roster(students[0])).toEqual([
    "Clara von Arnim: member",
    "Lena Müller: member",
    "Lena Müller (2): member",
    "Olivia Organ: organiser",
  ]);
  expect(JSON.stringify(await students[0].call(api.listMembers))).not.toContain("@");
});

test("a person can be in several classes, and joining twice changes nothing", async () => {
  const [first, second] = [await people.newClass([]), await people.newClass([], { label: "Q1" })];
  const params = { code: second.inviteCode };
  await Promise.all([1, 2].map(() => first.organiser.call(api.acceptInvitation, { params })));
  const { classes } = await first.organiser.call(getMe);
  expect(classes.map(({ label, role }) => [label, role])).toEqual([
    ["Q2", "organiser"],
    ["Q1", "member"],
  ]);
});

test("a renewed invitation ends the old link, also for a sign-in under way", async () => {
  const { organiser, inviteCode } = await people.newClass([]);
  const visitor = people.stranger();
  const email = "slow@example.org";
  await visitor.call(requestCode, { body: { email, inviteCode } });
  const renewed = await organiser.call(api.renewInvitation);
  expect(await visitor.call(verifyCode, { body: { email, code: "000000" } })).toMatchObject({
    joinedClassId: null,
    joinRefusal: "unknown_invitation",
  });
  expect(await visitor.call(api.getInvitation, { params: { code: renewed.inviteCode } })).toEqual({
    school: "Gymnasium am Park",
    year: 2027,
    label: "Q2",
  });
});

test("a removed member cannot rejoin until restored", async () => {
  const { organiser, students, inviteCode } = await people.newClass(["Tim Wagner"]);
  const [tim] = students;
  await organiser.call(api.removeMember, who(tim));
  const refusal = await tim.refusal(api.acceptInvitation, { params: { code: inviteCode } });
  expect(refusal.code).toBe("removed_from_class");
  expect(await roster(organiser)).toEqual(["Olivia Organ: organiser"]);
  await organiser.call(api.updateMember, { ...who(tim), body: { removed: false } });
  expect(await roster(tim)).toContain("Tim Wagner: member");
});

test("a corrected name holds for the class only", async () => {
  const { organiser, students } = await people.newClass(["Timmy Wagner"]);
  await organiser.call(api.updateMember, { ...who(students[0]), body: { firstName: "Tim" } });
  expect(await roster(organiser)).toContain("Tim Wagner: member");
  expect((await students[0].call(getMe)).firstName).toBe("Timmy");
});

test("the last organiser stays, even when two step down at once", async () => {
  const { organiser, students } = await people.newClass(["Tim Wagner"]);
  const [tim] = students;
  expect((await organiser.refusal(api.removeMember, who(organiser))).code).toBe("last_organiser");
  await setRole(organiser, tim, "organiser");
  const replies = await Promise.all([organiser, tim].map((one) => setRole(one, one, "member")));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("the last organiser's deletion hands the class on, and the last member's deletes it", async () => {
  const { organiser, students, classId } = await people.newClass(["A Eins", "B Zwei", "C Drei"]);
  const [first, second, third] = students;
  await organiser.call(deleteMe, { body: { successors: [{ classId, userId: third.userId }] } });
  expect(await roster(first)).toEqual(["C Drei: organiser", "A Eins: member", "B Zwei: member"]);
  await third.call(deleteMe);
  expect(await roster(first)).toEqual(["A Eins: organiser", "B Zwei: member"]);
  await Promise.all([first.call(deleteMe), second.call(deleteMe)]);
  expect(JSON.stringify(await world.dump())).not.toContain(classId);
});

test("an unknown time zone is refused by name", async () => {
  const body = { school: "S", year: 2027, label: "L", timeZone: "Europe/Atlantis" };
  const refusal = await (await people.signIn()).refusal(api.createClass, { body });
  expect(refusal).toMatchObject({ status: 400, message: expect.stringContaining("timeZone") });
});
