import { deleteMe } from "@yearbook/common/endpoints/accounts";
import * as api from "@yearbook/common/endpoints/quotes";
import { expect, test } from "vitest";
import { startWorld } from "../world";

const world = await startWorld();

async function classWithQuotes() {
  const { organiser, students } = await world.people.newClass(["Mia Klein", "Tom Lang"]);
  const [mia, tom] = students;
  const older = await mia.call(api.createQuote, { body: { text: "Older", speaker: "Herr B" } });
  await tom.call(api.createQuote, { body: { text: "Newer", speaker: "Frau S", subject: "Art" } });
  const order = async (sort?) =>
    (await tom.call(api.listQuotes, { query: { sort } })).items.map(({ text }) => text);
  return { organiser, mia, tom, params: { id: older.id }, order };
}

test("a like moves a quote up, once per person, and taking it back restores the order", async () => {
  const { mia, tom, params, order } = await classWithQuotes();
  expect(await order()).toEqual(["Newer", "Older"]);
  await Promise.all([tom.call(api.likeQuote, { params }), tom.call(api.likeQuote, { params })]);
  expect(await order()).toEqual(["Older", "Newer"]);
  expect(await order("newest")).toEqual(["Newer", "Older"]);
  expect((await mia.call(api.listQuotes)).items[0]).toMatchObject({ likeCount: 1, liked: false });
  expect(await tom.call(api.unlikeQuote, { params })).toEqual({ likeCount: 0, liked: false });
  expect(await order()).toEqual(["Newer", "Older"]);
});

test("the author or an organiser deletes a quote, and its words are stored nowhere", async () => {
  const { organiser, mia, tom, params, order } = await classWithQuotes();
  expect((await tom.refusal(api.deleteQuote, { params })).code).toBe("not_yours");
  await mia.call(api.deleteQuote, { params });
  const rude = { body: { text: "rude-words", speaker: "X" }, headers: { "idempotency-key": "k" } };
  const { id } = await tom.call(api.createQuote, rude);
  await organiser.call(api.deleteQuote, { params: { id } });
  expect((await tom.refusal(api.createQuote, rude)).status).toBe(404);
  expect(await order()).toEqual(["Newer"]);
  expect(JSON.stringify(await world.dump())).not.toContain("rude-words");
});

test("300 characters fit, and 301 are refused with the limit", async () => {
  const { mia } = await classWithQuotes();
  const body = { text: "ä".repeat(300), speaker: "X", subject: " " };
  expect(await mia.call(api.createQuote, { body })).toMatchObject({ subject: null });
  const refusal = await mia.refusal(api.createQuote, { body: { ...body, text: `${body.text}!` } });
  expect(refusal.message).toMatch(/text.*300/);
});

test("a deleted account's quotes stay without an author, and its likes go", async () => {
  const { mia, tom, params } = await classWithQuotes();
  await mia.call(api.likeQuote, { params });
  await mia.call(deleteMe);
  const { items } = await tom.call(api.listQuotes);
  expect(items[1]).toMatchObject({ text: "Older", authorId: null, likeCount: 0 });
});
