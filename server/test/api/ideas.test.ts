import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { removeMember } from "@yearbook/common/endpoints/classes";
import * as api from "@yearbook/common/endpoints/ideas";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import { expect, test } from "vitest";
import { deleteMotto, saveMottos } from "../../src/models/mottos";
import { startWorld } from "../world";

const world = await startWorld();
const VEGAS = "de-abi-vegas";

async function newClass() {
  const { organiser, students } = await world.people.newClass(["Zoe Zimmer", "Emre Özdemir"], {
    year: 2031,
  });
  return { organiser, zoe: students[0], emre: students[1] };
}
const add = (caller, body) => caller.call(api.addIdea, { body });
const list = async (caller, query?) => (await caller.call(api.listIdeas, { query })).items;
const like = (caller, { id }) => caller.call(api.likeIdea, { params: { id } });
const change = ({ id }, body) => ({ params: { id }, body });

test("a class has a motto once however many save it at once, and each repeat is a like", async () => {
  const { organiser, zoe, emre } = await newClass();
  const saves = await Promise.all(
    [organiser, zoe, emre].map((who) => add(who, { mottoId: VEGAS })),
  );
  expect(saves.filter(({ isNew }) => isNew)).toHaveLength(1);
  expect(await list(zoe)).toMatchObject([{ text: "ABI Vegas", mottoId: VEGAS, likeCount: 2 }]);
  expect((await zoe.refusal(api.addIdea, { body: { mottoId: "none" } })).status).toBe(404);
  expect((await zoe.refusal(api.addIdea, { body: {} })).message).toMatch(/mottoId or text/);
});

test("a saved idea has the class's year, and keeps its words when the entry changes or goes", async () => {
  const { zoe } = await newClass();
  const { write } = world.services.database;
  const motto: any = {
    id: "m",
    title: "Exit {yy}",
    description: "Out in {year}.\nA sign.",
    tags: [],
    language: "en",
  };
  await write((db) => saveMottos(db, [motto]));
  await add(zoe, { mottoId: "m" });
  await write((db) => saveMottos(db, [{ ...motto, title: "Other" }]));
  await write((db) => deleteMotto(db, "m"));
  expect(await list(zoe)).toMatchObject([
    { text: "Exit 31", subline: "Out in 2031.", authorName: "Zoe Zimmer" },
  ]);
});

test("the same text in another case or spacing is the same idea, typed or saved", async () => {
  const { organiser, zoe, emre } = await newClass();
  const { id } = await add(zoe, { text: "abi  vegas" });
  expect(await add(emre, { text: " ABIVEGAS " })).toMatchObject({ id, isNew: false, likeCount: 1 });
  expect(await add(organiser, { mottoId: VEGAS })).toMatchObject({ id, mergedMottoIds: [VEGAS] });
  expect((await add(emre, { text: "ABI Vegas", subline: "Our own line" })).isNew).toBe(true);
  expect(await list(zoe)).toHaveLength(2);
});

test("one member liking from two devices is one like, and the list sorts by likes or newest", async () => {
  const { zoe, emre } = await newClass();
  const older = await add(zoe, { text: "Older" });
  await add(zoe, { text: "Newer" });
  const secondDevice = await world.people.signIn({ name: "Emre Özdemir", email: emre.email });
  await Promise.all([like(emre, older), like(secondDevice, older)]);
  expect(await list(emre)).toMatchObject([
    { text: "Older", likeCount: 1, liked: true },
    { likeCount: 0 },
  ]);
  expect((await list(zoe))[0].liked).toBe(false);
  expect((await list(emre, { sort: "newest" }))[0].text).toBe("Newer");
  const params = { id: older.id };
  await emre.call(api.unlikeIdea, { params });
  expect(await emre.call(api.unlikeIdea, { params })).toEqual({ likeCount: 0, liked: false });
});

test("only the author rewords an idea, and new words clear its likes", async () => {
  const { organiser, zoe, emre } = await newClass();
  const idea = await add(zoe, { mottoId: VEGAS });
  await add(emre, { text: "Taken" });
  await like(emre, idea);
  expect((await organiser.refusal(api.updateIdea, change(idea, { text: "Mine" }))).code).toBe(
    "not_yours",
  );
  expect((await emre.refusal(api.deleteIdea, { params: { id: idea.id } })).code).toBe("not_yours");
  expect(
    (await zoe.refusal(api.updateIdea, change(idea, { text: "TAKEN", subline: "" }))).code,
  ).toBe("idea_exists");
  const reword = (text) => zoe.call(api.updateIdea, change(idea, { text }));
  expect(await reword("Abi VEGAS")).toMatchObject({
    text: "Abi VEGAS",
    likeCount: 1,
    mottoId: VEGAS,
  });
  expect(await reword("ABI Monaco")).toMatchObject({ likeCount: 0, mottoId: null });
  await zoe.call(api.deleteIdea, { params: { id: idea.id } });
  expect(await list(zoe)).toMatchObject([{ text: "Taken" }]);
});

test("a hidden idea is the organisers' alone, and cannot be brought back by typing it", async () => {
  const { organiser, zoe } = await newClass();
  const idea = await add(zoe, { text: "Rude" });
  const params = { id: idea.id };
  expect((await zoe.refusal(api.updateIdea, change(idea, { hidden: true }))).status).toBe(403);
  await organiser.call(api.updateIdea, change(idea, { hidden: true }));
  expect(await list(zoe)).toEqual([]);
  expect(await list(organiser)).toMatchObject([{ hidden: true, authorName: "Zoe Zimmer" }]);
  expect((await zoe.refusal(api.addIdea, { body: { text: "RUDE" } })).code).toBe("idea_hidden");
  expect((await zoe.refusal(api.likeIdea, { params })).status).toBe(404);
  expect((await zoe.refusal(api.deleteIdea, { params })).status).toBe(404);
  await organiser.call(api.updateIdea, change(idea, { hidden: false }));
  expect(await list(zoe)).toHaveLength(1);
});

test("merging counts each liker once, and a merged idea does not come back", async () => {
  const { organiser, zoe, emre } = await newClass();
  const saved = await add(zoe, { mottoId: VEGAS });
  const typo = await add(emre, { text: "ABI Vegaz" });
  const kept = await add(emre, { text: "Viva ABI Vegas" });
  await Promise.all([like(zoe, saved), like(emre, saved), like(emre, typo), like(emre, kept)]);
  await organiser.call(api.mergeIdea, change(saved, { intoId: typo.id }));
  await organiser.call(api.mergeIdea, change(typo, { intoId: kept.id }));
  expect(await list(zoe)).toMatchObject([
    { id: kept.id, likeCount: 2, liked: true, mergedMottoIds: [VEGAS] },
  ]);
  expect(await add(organiser, { mottoId: VEGAS })).toMatchObject({ id: kept.id, likeCount: 3 });
  expect(await add(zoe, { text: "abi vegaz" })).toMatchObject({ id: kept.id, likeCount: 3 });

  const foreign = await add((await newClass()).zoe, { text: "Elsewhere" });
  const refused = async ({ id }) =>
    (await organiser.refusal(api.mergeIdea, change(kept, { intoId: id }))).code;
  expect(await refused(foreign)).toBe("unknown_idea");
  expect(await refused(typo)).toBe("unknown_idea");
  expect(await refused(kept)).toBe("merge_with_itself");
});

test("organisers shortlist up to eight ideas", async () => {
  const { organiser, zoe } = await newClass();
  const shortlisting = async (text) => change(await add(zoe, { text }), { shortlisted: true });
  for (let n = 0; n < 8; n++) await organiser.call(api.updateIdea, await shortlisting(`Idea ${n}`));
  const ninth = await shortlisting("Ninth");
  expect((await zoe.refusal(api.updateIdea, ninth)).status).toBe(403);
  expect((await organiser.refusal(api.updateIdea, ninth)).code).toBe("shortlist_full");
  expect((await list(zoe)).filter(({ shortlisted }) => shortlisted)).toHaveLength(8);
});

test("one member cannot fill the list", async () => {
  const { zoe, emre } = await newClass();
  for (let n = 0; n < IDEA_LIMITS.ideasPerMember; n++) await add(zoe, { text: `Idea ${n}` });
  expect((await zoe.refusal(api.addIdea, { body: { text: "More" } })).code).toBe(
    "too_many_own_ideas",
  );
  expect((await add(emre, { text: "More" })).isNew).toBe(true);
});

test("a removed author stays named; a deleted account loses its name and its likes", async () => {
  const { organiser, zoe, emre } = await newClass();
  await like(emre, await add(zoe, { text: "Zoe's" }));
  await add(emre, { text: "Emre's" });
  await organiser.call(removeMember, { params: { userId: zoe.userId } });
  await emre.call(deleteMe);
  expect(await list(organiser)).toMatchObject([
    { text: "Emre's", authorId: null, authorName: null },
    { text: "Zoe's", authorName: "Zoe Zimmer", likeCount: 0 },
  ]);
});
