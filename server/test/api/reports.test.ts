import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { getChanges } from "@yearbook/common/endpoints/changes";
import { listMembers, removeMember, updateMember } from "@yearbook/common/endpoints/classes";
import * as forum from "@yearbook/common/endpoints/forum";
import { addIdea, getIdea, mergeIdea } from "@yearbook/common/endpoints/ideas";
import * as media from "@yearbook/common/endpoints/media";
import * as profiles from "@yearbook/common/endpoints/profiles";
import { createQuote, getQuote } from "@yearbook/common/endpoints/quotes";
import * as api from "@yearbook/common/endpoints/reports";
import { REPORT_LIMITS } from "@yearbook/common/limits/reports";
import { MINUTE } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { contribute, classWithProfiles } from "../contributions";
import { one } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const operator = await world.people.signIn({ email: OPERATOR_EMAIL });
const TELLING = REPORT_LIMITS.minutesUntilTold * MINUTE;

const about = (kind, subjectId, note?) => ({ body: { kind, subjectId, note } });
const reportsOf = async (organiser) => (await organiser.call(api.listReports)).items;
const operatorsReports = async (school) =>
  (await operator.call(api.listOperatorReports)).items.filter((each) => each.school === school);
const promote = (organiser, { userId }) =>
  organiser.call(updateMember, { params: { userId }, body: { role: "organiser" } });

const READS = {
  post: forum.getPost,
  thread: forum.getThread,
  comment: profiles.getComment,
  quote: getQuote,
  text: media.getText,
  photo: media.getPhoto,
  profile: profiles.getProfile,
  idea: getIdea,
};

test.each(["organisers", "operator"])("the %s can read and remove each kind", async (desk) => {
  const { organiser, lena, ben } = await classWithProfiles(world, desk);
  if (desk === "operator") await promote(organiser, ben);
  const ids = await contribute(ben, lena);
  for (const kind of Object.keys(READS)) await lena.call(api.createReport, about(kind, ids[kind]));
  await lena.call(api.createReport, about("person", ben.userId, "Every break"));

  const [here, elsewhere] =
    desk === "operator"
      ? [() => operatorsReports(desk), () => reportsOf(organiser)]
      : [() => reportsOf(organiser), () => operatorsReports(desk)];
  expect(await elsewhere()).toEqual([]);
  const reports = await here();
  expect(reports).toMatchObject([
    { kind: "post", text: "A post", name: "Ben Roth" },
    { kind: "thread", text: "A thread" },
    { kind: "comment", text: "A comment" },
    { kind: "quote", text: "A quote\n\nMr Kunz" },
    { kind: "text", text: "A text", file: { id: ids.file, name: "page.txt" } },
    { kind: "photo", photoIds: [ids.photo] },
    { kind: "profile", text: "Nickname: Nick", photoIds: [ids.portrait] },
    { kind: "idea", text: "An idea" },
    { kind: "person", name: "Ben Roth", notes: [{ note: "Every break" }] },
  ]);
  expect(JSON.stringify(reports)).not.toMatch(new RegExp(`Lena|${lena.userId}`));

  for (const report of reports) {
    if (desk === "operator") await operator.call(api.removeAsOperator, one(report));
    else await organiser.call(api.removeReported, one(report));
    if (report.kind === "person") continue;
    const reply = await lena.send(READS[report.kind], { params: { id: ids[report.kind] } });
    if (report.kind === "post") expect(await reply.json()).toMatchObject({ deleted: true });
    else expect(reply.status, report.kind).toBe(404);
  }
  expect(await here()).toEqual([]);
  expect((await ben.refusal(listMembers)).code).toBe("not_a_member");
});

test("the operator opens the photos and documents that were reported to them, and no others", async () => {
  const { organiser, lena, ben } = await classWithProfiles(world, "Files");
  const [own, bens] = [await contribute(organiser, lena), await contribute(ben, lena)];
  const statuses = (ids) =>
    Promise.all(
      [
        operator.send(api.getReportedPhoto, { params: { id: ids.photo } }),
        operator.send(api.getReportedPhoto, { params: { id: ids.portrait } }),
        operator.send(api.getReportedFile, { params: { id: ids.file } }),
      ].map(async (reply) => (await reply).status),
    );
  expect(await statuses(own)).toEqual([404, 404, 404]);
  for (const kind of ["photo", "profile", "text"]) {
    for (const ids of [own, bens]) await lena.call(api.createReport, about(kind, ids[kind]));
  }
  expect(await statuses(own)).toEqual([200, 200, 200]);
  expect(await statuses(bens)).toEqual([404, 404, 404]);
  const [forOrganisers] = await reportsOf(organiser);
  expect((await operator.refusal(api.removeAsOperator, one(forOrganisers))).status).toBe(404);

  for (const report of await operatorsReports("Files")) {
    expect((await organiser.refusal(api.dismissReport, one(report))).status).toBe(404);
    await operator.call(api.dismissAsOperator, one(report));
  }
  expect(await statuses(own)).toEqual([404, 404, 404]);
});

test("the person reported notices nothing, also once promoted", async () => {
  const { organiser, lena, ben, classId } = await classWithProfiles(world, "Feed");
  const watchers = { organiser, lena, ben, operator };
  async function whoHears(action) {
    const stamps = () =>
      Promise.all(
        Object.values(watchers).map((one) => one.call(getChanges, { query: { classId } })),
      );
    const before = await stamps();
    await action();
    const after = await stamps();
    return Object.keys(watchers).filter((_, at) => before[at].stamp !== after[at].stamp);
  }
  const report = (person) => () => lena.call(api.createReport, about("person", person.userId));
  expect(await whoHears(report(ben))).toEqual(["organiser"]);
  expect(await whoHears(report(organiser))).toEqual(["operator"]);
  expect(await whoHears(() => world.advance(TELLING).then(world.runJobs))).toEqual([]);
  await world.takeMail(operator);

  await promote(organiser, ben);
  expect(await reportsOf(ben)).toEqual([]);
  const passed = await operatorsReports("Feed");
  expect(passed.map(({ name }) => name)).toEqual(["Ben Roth", "Olivia Organ"]);
  await world.advance(TELLING);
  expect(await world.takeMail(operator)).toHaveLength(1);
  expect(await world.takeMail(ben)).toEqual([]);
  const dismiss = () => operator.call(api.dismissAsOperator, one(passed[0]));
  expect(await whoHears(dismiss)).toEqual(["operator"]);
});

test("one mail tells of a burst of reports, in time and without their content", async () => {
  const { organiser, lena, ben } = await classWithProfiles(world, "Mail");
  const ids = await contribute(ben, lena);
  await lena.call(api.createReport, about("post", ids.post, "Mean"));
  await world.advance(TELLING - MINUTE);
  await lena.call(api.createReport, about("quote", ids.quote));
  expect(await world.takeMail(organiser)).toEqual([]);
  await world.advance(MINUTE);
  const mails = await world.takeMail(organiser);
  expect(mails).toMatchObject([{ text: expect.stringContaining("/app/reports?class=") }]);
  expect(mails[0].text).not.toMatch(/Lena|Ben|Mean|A post/);

  await lena.call(api.createReport, about("post", ids.post, "Very mean"));
  await world.advance(TELLING);
  expect(await world.takeMail(organiser)).toEqual([]);
  expect((await reportsOf(organiser))[1].notes).toMatchObject([{ note: "Very mean" }]);
});

test("dismissing keeps the content, and a report that arrived meanwhile", async () => {
  const { organiser, lena, ben } = await classWithProfiles(world, "Dismiss");
  const { quote } = await contribute(ben, lena);
  await lena.call(api.createReport, about("quote", quote, "First"));
  const [seen] = await reportsOf(organiser);
  await organiser.call(api.createReport, about("quote", quote, "Second"));
  expect(await reportsOf(organiser)).toMatchObject([{ notes: [{}, {}] }]);
  await organiser.call(api.dismissReport, one(seen));
  expect(await reportsOf(organiser)).toMatchObject([{ notes: [{ note: "Second" }] }]);
  expect((await lena.call(getQuote, { params: { id: quote } })).text).toBe("A quote");
});

test("a report goes with what it names, and outlasts its reporter", async () => {
  const { organiser, lena, ben } = await classWithProfiles(world, "Gone");
  const ids = { ...(await contribute(ben, lena)), person: ben.userId };
  for (const kind of ["post", "text", "idea", "profile", "person", "quote"]) {
    await lena.call(api.createReport, about(kind, ids[kind]));
  }
  await lena.call(api.createReport, about("photo", ids.portrait));
  const kinds = async () => (await reportsOf(organiser)).map(({ kind }) => kind);
  await ben.call(forum.deletePost, { params: { id: ids.post } });
  await ben.call(media.deleteText, { params: { id: ids.text } });
  const { id: intoId } = await organiser.call(addIdea, { body: { text: "Something else" } });
  await organiser.call(mergeIdea, { params: { id: ids.idea }, body: { intoId } });
  expect(await kinds()).toEqual(["profile", "person", "quote", "photo"]);
  await ben.call(removeMember, { params: { userId: ben.userId } });
  expect(await kinds()).toEqual(["person", "quote"]);
  for (const person of [lena, ben]) await person.call(deleteMe);
  expect(await reportsOf(organiser)).toMatchObject([{ kind: "quote", name: null }]);
});

test("one cannot report oneself, a draft, another class's things, or without end", async () => {
  const { lena, ben } = await classWithProfiles(world, "Refused");
  const { organiser: stranger } = await world.people.newClass([]);
  const quote = (author, text) => author.call(createQuote, { body: { text, speaker: "Kunz" } });
  const codeOf = async (...what) => (await lena.refusal(api.createReport, about(...what))).code;
  const draft = await ben.call(profiles.saveMyProfile, { body: { answers: { nick: "B" } } });
  expect(await codeOf("person", lena.userId)).toBe("about_oneself");
  expect(await codeOf("person", stranger.userId)).toBe("not_found");
  expect(await codeOf("quote", (await quote(stranger, "Far")).id)).toBe("not_found");
  expect(await codeOf("profile", draft.id)).toBe("not_found");
  for (let sent = 0; sent < REPORT_LIMITS.openPerPerson; sent++) {
    await lena.call(api.createReport, about("quote", (await quote(ben, `No. ${sent}`)).id));
  }
  expect(await codeOf("person", ben.userId)).toBe("too_many_reports");
});

test("the operator is told that a last organiser stays, until there is another", async () => {
  const { organiser, lena, ben } = await classWithProfiles(world, "Last");
  await lena.call(api.createReport, about("person", organiser.userId));
  const [report] = await operatorsReports("Last");
  expect(report.isLastOrganiser).toBe(true);
  expect((await operator.refusal(api.removeAsOperator, one(report))).code).toBe("last_organiser");

  await promote(organiser, ben);
  expect(await operatorsReports("Last")).toMatchObject([{ isLastOrganiser: false }]);
  await operator.call(api.removeAsOperator, one(report));
  expect((await organiser.refusal(listMembers)).code).toBe("not_a_member");
});

test("an operator who organises gets no report about themselves", async () => {
  const founder = { name: "Sam Operator", email: OPERATOR_EMAIL };
  const { organiser, students } = await world.people.newClass(["Lena Müller", "Ben Roth"], {
    organiser: founder,
    school: "Own",
  });
  const [lena, ben] = students;
  const report = about("person", organiser.userId);
  expect((await lena.refusal(api.createReport, report)).code).toBe("nobody_takes_report");
  await promote(organiser, ben);
  await lena.call(api.createReport, report);
  expect(await operatorsReports("Own")).toEqual([]);
  expect(await reportsOf(organiser)).toEqual([]);
  expect(await reportsOf(ben)).toMatchObject([{ name: "Sam Operator" }]);
});
