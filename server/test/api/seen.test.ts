import { createText, getText, updateText } from "@yearbook/common/endpoints/media";
import { createMotto, updateMotto } from "@yearbook/common/endpoints/mottos";
import { expect, test } from "vitest";
import { editedRecordOf } from "../../src/middleware/seen";
import { ROUTES } from "../../src/routes";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { one } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const { organiser } = await world.people.newClass([]);

async function newText() {
  const body = { title: "Rome", kind: "ownPage" as const, body: "We went." };
  const text = one(await organiser.call(createText, { body }));
  return {
    edit: (change, headers?) => organiser.send(updateText, { ...text, body: change, headers }),
    read: () => organiser.call(getText, text),
  };
}

test("of several edits that saw the same value, one is saved and the others learn it", async () => {
  const { edit, read } = await newText();
  const titles = ["A", "B", "C", "D"];
  const replies = await Promise.all(
    titles.map((title) => edit({ title, seen: { title: "Rome" } })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  const saved = await read();
  expect(await replies.find(({ ok }) => !ok)!.json()).toMatchObject({
    code: "changed_meanwhile",
    details: { fields: "title", current: saved },
  });
});

test("edits of different fields both hold, and one without `seen` is not checked", async () => {
  const { edit, read } = await newText();
  await edit({ body: "We flew.", seen: { body: "We went." } });
  await edit({ title: "Roma", seen: { title: "Rome" } });
  expect(await read()).toMatchObject({ title: "Roma", body: "We flew." });
  await edit({ title: "Paris" });
  expect((await read()).title).toBe("Paris");
});

test("a repeated edit gets its first answer, not a clash with itself", async () => {
  const { edit } = await newText();
  const send = () => edit({ title: "Roma", seen: { title: "Rome" } }, { "idempotency-key": "k" });
  expect([(await send()).status, (await send()).status]).toEqual([200, 200]);
});

test("a `seen` that is no object is refused by name", async () => {
  const reply = await (await newText()).edit({ title: "Roma", seen: "Rome" });
  expect(await reply.json()).toMatchObject({ details: { cause: "seen: must be an object" } });
});

test("a motto is compared as stored, with its {year}", async () => {
  const operator = await world.people.signIn({ email: OPERATOR_EMAIL });
  const motto = await operator.call(createMotto, { body: { title: "Class of {year}" } });
  const body = { title: "Crew of {year}", seen: { title: motto.title } };
  expect((await operator.call(updateMotto, { ...one(motto), body })).title).toBe(body.title);
});

test("every PATCH and PUT with a reply takes `seen`, unless it edits no shared record", () => {
  const unchecked = ROUTES.filter((route) => {
    const { method, body, output } = route.endpoint;
    return ["PATCH", "PUT"].includes(method) && body && output && !editedRecordOf(route, ROUTES);
  });
  expect(unchecked.map(({ endpoint }) => endpoint.path).sort()).toEqual([
    "/classes/:classId/round/ready",
    "/design-votes/:id/choice",
    "/me/email",
    "/motto-votes/:id/choice",
    "/polls/:id/votes",
  ]);
});
