import { updateClass } from "@yearbook/common/endpoints/classes";
import { addIdea, deleteIdea } from "@yearbook/common/endpoints/ideas";
import * as api from "@yearbook/common/endpoints/mottos";
import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { expect, test } from "vitest";
import { SHIPPED_MOTTOS } from "../../src/controllers/mottos/shipped";
import { saveMottos } from "../../src/models/mottos";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { startWorld } from "../world";

const world = await startWorld();
const operator = await world.people.signIn({ email: OPERATOR_EMAIL });
const { organiser: reader, inviteCode } = await world.people.newClass([], { year: 2031 });
const search = (query, caller = reader) => caller.call(api.searchMottos, { query });
const titles = async (query) => (await search(query)).items.map(({ title }) => title);

test.each([
  ["uberlebend", "ABIkalypse"],
  ["ueberlebend", "ABIkalypse"],
  ["kalypse", "ABIkalypse"],
  ["abikalipse", "ABIkalypse"],
  ["abivegas", "ABI Vegas"],
  ["harry potter", "ABI Potter"],
])("%s finds %s first", async (q, title) => {
  expect((await titles({ q }))[0]).toBe(title);
});

test.each([
  ["hary poter", "ABI Potter"],
  ["Las Vegas", "ABI Vegas"],
  ["Poker", "ABI Vegas"],
  ["Fußball", "ABI League"],
  ["Weltall", "ABInauten"],
  ["Mafia", "ABI Capone"],
  ["basketball", "Buzzer Beaters"],
  ["Döner", "KebABI"],
  ["Abiletten", "ABIletten"],
  ["Abicetamol", "ABIcetamol"],
])("%s has %s among the first five", async (q, title) => {
  expect(await titles({ q, limit: 5 })).toContain(title);
});

test.each(
  "13 Jahre,G9,lustig,Barbie,Fortnite,TikTok,Mallorca,Deutsche Bahn,Realschule,senior,funny,class of 2031,Döner,Anime".split(
    ",",
  ),
)("the first hit for %s has that keyword", async (q) => {
  const [first] = (await search({ q })).items;
  expect(first!.keywords.join().toLowerCase()).toContain(q.toLowerCase());
});

test("second lines count the class's years at school, whichever number is searched", async () => {
  const { organiser } = await world.people.newClass([]);
  const line = async () => (await search({ q: "13 Jahre Vegas" }, organiser)).items[0]!.description;
  expect(await line()).toMatch(/^13 Jahre /);
  await organiser.call(updateClass, { body: { schoolYears: 12 } });
  expect(await line()).toMatch(/^12 Jahre /);
  const idea = await organiser.call(addIdea, { body: { mottoId: "de-abi-potter" } });
  expect(idea.subline).toMatch(/^12 Jahre /);
  await organiser.call(deleteIdea, { params: idea });
});

test("lists, filters and pages, with the total", async () => {
  expect((await search({ q: "", tag: "" })).items).toHaveLength(SHIPPED_MOTTOS.length);
  const english = SHIPPED_MOTTOS.filter((m) => m.language === "en" && m.tags.includes("food"));
  const all = await search({ tag: "food", language: "en" });
  expect(all.total).toBe(english.length);
  expect(await search({ tag: "Essen", language: "en", offset: 2, limit: 3 })).toEqual({
    items: all.items.slice(2, 5),
    total: all.total,
  });
  expect(await search({ q: "xqzzyx" })).toEqual({ items: [], total: 0 });
  const tooLong = await reader.refusal(api.searchMottos, { query: { q: "a".repeat(201) } });
  expect(tooLong).toMatchObject({ status: 400, message: expect.stringContaining("q:") });
});

test("each reader sees their class's year, and nobody a placeholder", async () => {
  expect(await titles({ q: "abipollo 31" })).toEqual(["ABIpollo 31"]);
  const { organiser: inTwo, classId } = await world.people.newClass([], { year: 2028 });
  await world.people.signIn({ email: inTwo.email }, inviteCode);
  const [first] = (await search({ q: "abipollo" }, inTwo)).items;
  expect(first!.title).toBe("ABIpollo 28");
  const query = { classId: reader.classId };
  expect((await inTwo.call(api.getMotto, { params: first, query })).title).toBe("ABIpollo 31");
  expect((await reader.refusal(api.searchMottos, { query: { classId } })).status).toBe(403);
  expect(JSON.stringify(await search({}, operator))).not.toMatch(/\{(years?|yy)\}/);
});

test("a created, changed or removed entry shows in the next search", async () => {
  const body = { title: " Zwölf  Zwerge ", description: "Klein.", tags: ["Märchen", "märchen "] };
  const created = await operator.call(api.createMotto, { body });
  expect(created).toMatchObject({ title: "Zwölf Zwerge", tags: ["Märchen"], language: "de" });
  expect((await search({ tag: "märchen" })).items).toEqual([created]);

  const params = { id: created.id };
  const changed = await operator.call(api.updateMotto, { params, body: { title: "Quirlquark" } });
  expect(changed).toEqual({ ...created, title: "Quirlquark" });
  expect(await titles({ q: "quirlqark" })).toEqual(["Quirlquark"]);

  await operator.call(api.removeMotto, { params });
  expect(await titles({ q: "quirlquark" })).toEqual([]);
  expect((await operator.refusal(api.updateMotto, { params, body: {} })).status).toBe(404);
});

test("a change by another process shows at once, and only then is the archive sent again", async () => {
  const { version: known } = await reader.call(api.getArchive);
  expect(await reader.call(api.getArchive, { query: { known } })).toEqual({ version: known });
  const theirs = { ...SHIPPED_MOTTOS[0]!, id: "elsewhere", title: "From Elsewhere" };
  await world.services.database.write((db) => saveMottos(db, [theirs]));
  expect(await titles({ q: "elsewhere from" })).toEqual(["From Elsewhere"]);
  expect((await reader.call(api.getArchive, { query: { known } })).items).toContainEqual(theirs);
});

test("the operator sees how many classes saved each", async () => {
  const classmate = await world.people.signIn({}, inviteCode);
  const { organiser: elsewhere } = await world.people.newClass([]);
  for (const saver of [reader, classmate, elsewhere]) {
    await saver.call(addIdea, { body: { mottoId: "de-abi-vegas" } });
  }
  const { items } = await operator.call(api.listMottoSaves);
  expect(items).toEqual([{ mottoId: "de-abi-vegas", classes: 2 }]);
});

test("the archive stops growing where phones could no longer keep it", async () => {
  const description = "x".repeat(MOTTO_LIMITS.descriptionLength);
  const rows = Array.from({ length: 5000 }, (_, number) => `Filler ${number},${description}`);
  const file = { name: "a.csv", bytes: Buffer.from(["Title,Description", ...rows].join("\n")) };
  const { version: apply } = await reader.call(api.getArchive);
  const refusal = await operator.refusal(api.importMottos, { file, body: { apply } });
  expect(refusal).toMatchObject({ status: 409, code: "archive_full" });
  expect(await titles({})).not.toContain("Filler 1");
});
