import {
  createMotto,
  getArchive,
  removeMotto,
  updateMotto,
} from "@yearbook/common/endpoints/mottos";
import { splitDescription } from "@yearbook/common/rules/mottos/description";
import { lookAlikeFinder, likeness } from "@yearbook/common/rules/mottos/likeness";
import { THEME_KEYS } from "@yearbook/common/rules/mottos/themes";
import { fillYears } from "@yearbook/common/rules/mottos/year";
import { idSchema } from "@yearbook/common/schemas/basics";
import { mottoFieldsSchema, type Motto } from "@yearbook/common/schemas/mottos";
import { expect, test } from "vitest";
import { SHIPPED_MOTTOS, updateShippedMottos } from "../../src/controllers/mottos/shipped";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { startWorld } from "../world";

const world = await startWorld();
const operator = await world.people.signIn({ email: OPERATOR_EMAIL });
const start = (shipped = SHIPPED_MOTTOS) =>
  world.services.database.write((db) => updateShippedMottos(db, shipped));

test("there are enough in each language and theme", () => {
  const count = (has) => SHIPPED_MOTTOS.filter(has).length;
  expect(count(({ language }) => language === "de")).toBeGreaterThanOrEqual(370);
  expect(SHIPPED_MOTTOS.length).toBeGreaterThanOrEqual(600);
  expect(count(({ description }) => description.includes("{years} Jahre"))).toBeGreaterThan(130);
  expect(count(({ classic }) => classic)).toBeGreaterThan(100);
  expect(count(({ language }) => language === "en")).toBeGreaterThanOrEqual(200);
  for (const theme of THEME_KEYS)
    expect(count(({ tags }) => tags.includes(theme))).toBeGreaterThanOrEqual(15);
  expect(new Set(SHIPPED_MOTTOS.map(({ id }) => id)).size).toBe(SHIPPED_MOTTOS.length);
});

test("each has a second line, a design idea, themes and keywords, and names a trademark that it plays on", () => {
  for (const { id, ...fields } of SHIPPED_MOTTOS) {
    expect(mottoFieldsSchema.parse(fields), idSchema.parse(id)).toEqual(fields);
    const [tagline, designIdea = "", allusion = ""] = fields.description.split("\n");
    expect(tagline, id).toMatch(/\w/);
    expect(designIdea.length, id).toBeGreaterThan(30);
    expect(/^(Anspielung auf|A nod to) /.test(allusion), id).toBe(fields.trademark);
    expect(fields.tags.length, id).toBeGreaterThan(0);
    expect(fields.keywords.length, id).toBeGreaterThanOrEqual(5);
    expect(THEME_KEYS, id).toEqual(expect.arrayContaining(fields.tags));
    expect(fillYears(fields.title + fields.description, { year: 2027 }), id).not.toMatch(/[{}]/);
  }
});

test("no two are near-duplicates in title or second line", () => {
  const byTitle = lookAlikeFinder(SHIPPED_MOTTOS, ({ title }) => title);
  const taglineOf = ({ description }) =>
    splitDescription(description).tagline.replace("{years} Jahre", "");
  const byTagline = lookAlikeFinder(SHIPPED_MOTTOS, taglineOf);
  for (const motto of SHIPPED_MOTTOS) {
    const others = (found) => found.filter((other) => other !== motto);
    const sameTitle = others(byTitle(motto.title)).filter(
      ({ title }) => likeness(title, motto.title) > 0.8,
    );
    expect([...sameTitle, ...others(byTagline(taglineOf(motto)))], motto.id).toEqual([]);
  }
});

test("a restart changes nothing, and an upgrade leaves alone what the operator did", async () => {
  const [edited, removed, editedAndRetired, retired, resaved, ...rest] = SHIPPED_MOTTOS as Motto[];
  await operator.call(updateMotto, { params: edited, body: { title: "Edited" } });
  await operator.call(updateMotto, { params: editedAndRetired, body: { keywords: ["mine"] } });
  await operator.call(updateMotto, { params: resaved, body: { title: resaved!.title } });
  await operator.call(removeMotto, { params: removed });
  await operator.call(createMotto, { body: { title: "thought of  first" } });
  const before = await operator.call(getArchive);
  await start();
  expect(await operator.call(getArchive)).toEqual(before);

  const improve = (motto) => ({ ...motto, description: "Better." });
  const fresh = { ...edited!, id: "de-fresh", title: "Fresh" };
  const late = { ...fresh, id: "de-late", title: "Thought of First" };
  await start([...[edited, removed, resaved].map(improve), ...rest, fresh, late]);
  const { items } = await operator.call(getArchive);
  expect(items!.filter(({ id }) => id !== fresh.id)).toEqual(
    before
      .items!.filter(({ id }) => id !== retired!.id)
      .map((motto) => (motto.id === resaved!.id ? improve(motto) : motto)),
  );
  expect(items).toContainEqual(fresh);

  await start();
  expect((await operator.call(getArchive)).items).toEqual(before.items);
});
