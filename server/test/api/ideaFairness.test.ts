import { updateClass } from "@yearbook/common/endpoints/classes";
import * as motto from "@yearbook/common/endpoints/classMotto";
import * as api from "@yearbook/common/endpoints/ideas";
import { setLettering } from "@yearbook/common/endpoints/prints";
import * as reports from "@yearbook/common/endpoints/reports";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { saveMottos } from "../../src/models/mottos";
import { startWorld } from "../world";

const world = await startWorld();
const VEGAS = "de-abi-vegas";

async function newClass() {
  const names = ["Zoe Zimmer", "Emre Özdemir", "Ida Ilg", "Kai Kurz", "Lea Lang", "Max Mai"];
  const { organiser, students } = await world.people.newClass(names, { year: 2031 });
  return { organiser, students, zoe: students[0], emre: students[1], ida: students[2] };
}
const add = (caller, text, subline?) => caller.call(api.addIdea, { body: { text, subline } });
const save = (caller, mottoId) => caller.call(api.addIdea, { body: { mottoId } });
const one = ({ id }, body?): any => ({ params: { id }, body });
const list = async (caller) => (await caller.call(api.listIdeas)).items;
const state = (caller) => caller.call(motto.getMottoState);
const refused = async (caller, endpoint, args) => (await caller.refusal(endpoint, args)).code;
const texts = (entries) => entries.map(({ text }) => text);

/** Alpha, Beta and Gamma by Zoe, on a vote that is still open. Each pick is an idea's place. */
async function voting(...picks: number[]) {
  const people = await newClass();
  const { organiser, zoe, students } = people;
  const ideas: any[] = [];
  for (const text of ["Alpha", "Beta", "Gamma"]) ideas.push(await add(zoe, text));
  const open = () =>
    organiser.call(motto.openMottoVote, { body: { ideaIds: ideas.map(({ id }) => id) } });
  const vote = await open();
  for (const [seat, pick] of picks.entries()) {
    await students[seat].call(motto.chooseMotto, one(vote, { optionId: ideas[pick].id }));
  }
  const close = (which = vote) =>
    organiser.call(motto.updateMottoVote, one(which, { status: "closed" }));
  return { ...people, ideas, vote, open, close };
}

describe("a run-off", () => {
  test("is between the top two where none has a majority", async () => {
    const { organiser, vote, close } = await voting(0, 0, 0, 1, 1, 2);
    await close();
    const runOff = await organiser.call(motto.openRunOff, one(vote));
    expect(texts(runOff.options)).toEqual(["Alpha", "Beta"]);
    expect(await refused(organiser, motto.openRunOff, one(vote))).toBe("motto_vote_open");
    await close(runOff);
    expect(await refused(organiser, motto.openRunOff, one(vote))).toBe("motto_vote_past");
  });

  test("is refused where one has", async () => {
    const { organiser, vote, close } = await voting(0, 0, 0, 1, 2);
    await close();
    expect(await refused(organiser, motto.openRunOff, one(vote))).toBe("no_tie");
  });
});

async function removeAsReported(organiser, idea, reporter) {
  await reporter.call(reports.createReport, { body: { kind: "idea", subjectId: idea.id } });
  const [report] = (await organiser.call(reports.listReports)).items;
  await organiser.call(reports.removeReported, one(report));
}

test.each([
  ["hidden", (organiser, idea) => organiser.call(api.updateIdea, one(idea, { hidden: true }))],
  ["deleted", (organiser, idea) => organiser.call(api.deleteIdea, one(idea))],
  ["removed after a report", removeAsReported],
])("an idea that is %s leaves an open ballot, and gives no voter away", async (_, remove) => {
  const { organiser, zoe, emre, ida, ideas, vote, close } = await voting(0, 0, 1);
  const ballots = async () => {
    const { votes, voterReceipts } = await world.dump();
    return { votes, voterReceipts };
  };
  const before = await ballots();
  await remove(organiser, ideas[0], ida);
  expect(await ballots()).toEqual(before);
  expect(await world.takeMail(emre)).toEqual([]);
  expect(JSON.stringify(await state(emre))).not.toContain("Alpha");
  expect((await state(organiser)).vote).toMatchObject({
    status: "open",
    voterCount: 3,
    withdrawnCount: 1,
    result: null,
  });

  const choiceOf = async (voter) => (await voter.call(motto.getMottoChoice, one(vote))).optionId;
  expect([await choiceOf(emre), await choiceOf(ida)]).toEqual([null, ideas[1].id]);
  const choosing = ({ id }) => one(vote, { optionId: id });
  expect(await refused(zoe, motto.chooseMotto, choosing(ideas[0]))).toBe("unknown_motto_option");
  await emre.call(motto.chooseMotto, choosing(ideas[1]));
  expect((await close()).result).toMatchObject([
    { text: "Beta", count: 2 },
    { text: "Gamma", count: 0 },
  ]);
});

describe.each([
  ["hidden", (organiser, idea) => organiser.call(api.updateIdea, one(idea, { hidden: true }))],
  ["deleted", (organiser, idea) => organiser.call(api.deleteIdea, one(idea))],
])("an idea that is %s after its vote", (_, remove) => {
  test("leaves the result, the run-off and the mail that waits, and cannot win", async () => {
    const { organiser, emre, ideas, vote, close } = await voting(0, 0, 1, 2);
    await close();
    await remove(organiser, ideas[0]);
    expect(await world.takeMail(emre)).toEqual([]);
    expect(JSON.stringify(await state(emre))).not.toContain("Alpha");
    expect((await state(emre)).vote).toMatchObject({ withdrawnCount: 1 });
    const body = { text: "Alpha", ideaId: ideas[0].id };
    expect(await refused(organiser, motto.decideMotto, { body })).toMatch(/hidden|unknown_idea/);
    const runOff = await organiser.call(motto.openRunOff, one(vote));
    expect(texts(runOff.options)).toEqual(["Beta", "Gamma"]);
    const [mail] = await world.takeMail(emre);
    expect(mail.text).toContain("Beta");
    expect(mail.text).not.toContain("Alpha");
  });

  test("is the class's motto no longer, and the rest of the vote is there to choose from", async () => {
    const { organiser, zoe, emre, ideas, close } = await voting(0, 0, 1);
    await close();
    await organiser.call(motto.decideMotto, { body: { text: "Alpha" } });
    expect(await refused(zoe, api.deleteIdea, one(ideas[0]))).toBe("idea_is_motto");
    await remove(organiser, ideas[0]);
    expect(await world.takeMail(emre)).toEqual([]);
    expect(await state(emre)).toMatchObject({
      motto: null,
      vote: { result: [{ text: "Beta", rank: 1 }, { text: "Gamma" }] },
    });
  });

  test("takes along the wording that was merged into it", async () => {
    const { organiser, emre, ideas, close } = await voting(0, 1);
    await close();
    await organiser.call(api.mergeIdea, one(ideas[0], { intoId: ideas[1].id }));
    await organiser.call(motto.decideMotto, { body: { text: "Alpha" } });
    expect((await state(organiser)).mottoIdeaId).toBe(ideas[1].id);
    await remove(organiser, ideas[1]);
    expect((await state(emre)).motto).toBeNull();
    expect(texts((await state(emre)).vote.result)).toEqual(["Gamma"]);
  });
});

test("corrected capitals show in the result, and become the motto's without new mail", async () => {
  const { organiser, zoe, ideas, close } = await voting(0);
  await close();
  await organiser.call(motto.decideMotto, { body: { text: "Alpha" } });
  await world.takeMail(zoe);
  await zoe.call(api.updateIdea, one(ideas[0], { text: "ALpha" }));
  await organiser.call(motto.decideMotto, { body: { text: "ALpha", ideaId: ideas[0].id } });
  const now = await state(zoe);
  expect([now.motto.text, now.vote.result[0].text]).toEqual(["ALpha", "ALpha"]);
  expect(await world.takeMail(zoe)).toEqual([]);
});

test("no older vote is current after cancelling, discarding or removing the motto", async () => {
  const { organiser, zoe, open, close } = await voting(0);
  await close();
  await organiser.call(motto.deleteMottoVote, one(await open()));
  expect((await state(zoe)).vote).toBeNull();
  expect(await world.takeMail(zoe)).toEqual([]);
  await close(await open());
  await organiser.call(motto.deleteMottoVote, one(await close(await open())));
  expect((await state(zoe)).vote).toBeNull();

  await close(await open());
  await organiser.call(motto.decideMotto, { body: { text: "Alpha" } });
  await organiser.call(motto.clearMotto);
  expect((await state(zoe)).vote).toBeNull();

  await organiser.call(motto.decideMotto, { body: { text: "Alpha" } });
  await world.advance(1000);
  const { id } = await close(await open());
  await organiser.call(motto.clearMotto);
  expect((await state(zoe)).vote).toMatchObject({ id });
});

test("a saved motto whose title was typed is a like, and its second line can still be added", async () => {
  const { zoe, emre } = await newClass();
  const { id } = await add(zoe, "ABI Vegas");
  const liked = await save(emre, VEGAS);
  expect(liked).toMatchObject({ id, isNew: false, subline: "", liked: true });
  const { text, subline } = liked.mergedMottos[0];
  expect(await add(emre, text, subline)).toMatchObject({ isNew: true, mottoId: VEGAS, subline });
  expect(await list(zoe)).toHaveLength(2);
});

test.each([
  ["deletes", (author, idea) => author.call(api.deleteIdea, one(idea))],
  ["rewords", (author, idea) => author.call(api.updateIdea, one(idea, { text: "Other" }))],
])("a merged idea returns with its likes when the kept one's author %s it", async (_, act) => {
  const { organiser, zoe, emre, ida } = await newClass();
  const kept = await add(zoe, "Out of Office");
  const merged = await add(emre, "Out of the office");
  await ida.call(api.likeIdea, one(merged));
  await organiser.call(api.likeIdea, one(kept));
  await organiser.call(api.mergeIdea, one(merged, { intoId: kept.id }));
  await act(zoe, kept);
  expect((await list(ida))[0]).toMatchObject({ id: merged.id, likeCount: 1, liked: true });
});

test("a motto's new words can be saved beside the old ones", async () => {
  const { organiser, zoe } = await newClass();
  const entry: any = { id: "m", title: "Exit {yy}", description: "", tags: [], language: "en" };
  await world.services.database.write((db) => saveMottos(db, [entry]));
  await save(zoe, "m");
  await organiser.call(updateClass, { body: { year: 2032 } });
  expect(await save(zoe, "m")).toMatchObject({ text: "Exit 32", isNew: true });
  await world.services.database.write((db) => saveMottos(db, [{ ...entry, title: "Gone" }]));
  expect(await save(zoe, "m")).toMatchObject({ text: "Gone", isNew: true, mottoId: "m" });
  expect(texts(await list(zoe))).toEqual(["Gone", "Exit 32", "Exit 31"]);
});

test("a hidden idea blocks its own words in any dress, and not a visible namesake", async () => {
  const { organiser, zoe, emre } = await newClass();
  await organiser.call(api.updateIdea, one(await add(zoe, "Pens Down", "X"), { hidden: true }));
  const visible = await add(zoe, "Pens Down", "Y");
  expect(await add(emre, "Pens Down")).toMatchObject({ id: visible.id, isNew: false });
  for (const body of [{ text: "Pens Down!", subline: "X" }, { text: "Péns Down: X" }]) {
    expect(await refused(emre, api.addIdea, { body })).toBe("idea_hidden");
  }
  expect(await refused(zoe, api.updateIdea, one(visible, { subline: "X!" }))).toBe("idea_hidden");
});

describe("where ideas need approval", () => {
  async function approving() {
    const people = await newClass();
    await people.organiser.call(api.setIdeaRules, { body: { needsApproval: true } });
    return people;
  }

  test("the class sees a student's idea, and its new words, only once approved", async () => {
    const { organiser, zoe, emre } = await approving();
    const own = await add(organiser, "Own");
    const idea = await add(zoe, "New");
    expect(await list(zoe)).toMatchObject([{ awaitsApproval: true }, { text: "Own" }]);
    expect(texts(await list(emre))).toEqual(["Own"]);
    expect([(await state(organiser)).awaitingCount, (await state(zoe)).awaitingCount]).toEqual([
      1, 0,
    ]);
    expect(await refused(emre, api.likeIdea, one(idea))).toBe("not_found");
    const ballot = { body: { ideaIds: [own.id, idea.id] } };
    expect(await refused(organiser, motto.openMottoVote, ballot)).toBe("unknown_idea");
    const approval = one(idea, { awaitsApproval: false });
    expect((await zoe.refusal(api.updateIdea, approval)).status).toBe(403);
    await organiser.call(api.updateIdea, approval);
    expect(texts(await list(emre))).toEqual(["New", "Own"]);
    await zoe.call(api.updateIdea, one(idea, { text: "Switched" }));
    expect(texts(await list(emre))).toEqual(["Own"]);
  });

  test("the same words join a waiting idea, and nothing else of it gets out", async () => {
    const { zoe, emre, ida } = await approving();
    const { id } = await add(zoe, "New", "Secret");
    expect(await add(emre, "New")).toMatchObject({ isNew: true, subline: "" });
    expect(await add(ida, "NEW", "secret")).toMatchObject({ id, liked: true, authorName: null });
    expect(await list(ida)).toMatchObject([{ id, awaitsApproval: true, authorId: null }]);
  });
});

test("words, the vote, its winner and the motto come as pictures in the class's lettering", async () => {
  const { organiser, zoe, close } = await voting(0);
  const picture = (query) => zoe.download(motto.getMottoPicture, { query });
  const lacks = (shows) => refused(zoe, motto.getMottoPicture, { query: { shows } });
  expect([await lacks("motto"), await lacks("winner")]).toEqual(["not_found", "not_found"]);
  expect(await lacks("words")).toBe("invalid_input");
  const ballot = await sharp(await picture({ shows: "vote" })).metadata();
  expect(ballot).toMatchObject({ format: "png", width: 1080, height: 1350 });
  await close();
  await organiser.call(motto.decideMotto, { body: { text: "Alpha" } });
  const pictures = [
    await picture({ shows: "winner" }),
    await picture({ shows: "motto" }),
    await picture({ shows: "words", text: "Alpha" }),
    await picture({ shows: "words", text: '<b> & "Beta" 🎓' }),
  ];
  await organiser.call(setLettering, { body: { style: "retro" } });
  pictures.push(await picture({ shows: "motto" }));
  expect(new Set(pictures.map((bytes) => bytes.toString("base64"))).size).toBe(5);
});
