import { deleteMe } from "@yearbook/common/endpoints/accounts";
import { removeMember, updateMember } from "@yearbook/common/endpoints/classes";
import * as api from "@yearbook/common/endpoints/samples";
import { expect, test } from "vitest";
import { readSettings } from "../../src/config/settings";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { startWorld } from "../world";

const world = await startWorld();
const withoutOperator = await startWorld({ settings: readSettings({}) });
const operator = await world.people.signIn({ email: OPERATOR_EMAIL });

async function requested(address = "Lindenweg 12\n04329 Leipzig") {
  const { organiser, students } = await world.people.newClass([
    { name: "Rita Roth", language: "de" },
  ]);
  const [requester] = students;
  await organiser.call(updateMember, {
    params: { userId: requester.userId },
    body: { role: "organiser" },
  });
  const body = { line: "eco", address } as const;
  const request = await requester.call(api.requestSample, { body });
  const params = { id: request.id };
  const answer = (body) => operator.call(api.respondToSample, { params, body });
  return { organiser, requester, request, body, params, answer };
}

test("the operator hears of a request, and the requester of each answer, once", async () => {
  const { organiser, requester, request, answer } = await requested();
  expect(request).toMatchObject({ status: "requested", address: "Lindenweg 12\n04329 Leipzig" });
  const [notice] = await world.takeMail(operator);
  expect(notice!.text).toContain("Gymnasium am Park");
  expect(notice!.text).not.toContain("Lindenweg");
  expect((await operator.call(api.listAllSamples)).items).toEqual([request]);

  await answer({ status: "shipped", note: "Paket 0034" });
  await answer({ status: "shipped" });
  expect(await world.takeMail(requester)).toMatchObject([
    { subject: "Euer Musterpaket ist unterwegs", text: expect.stringContaining("Paket 0034") },
  ]);
  expect(await world.takeMail(organiser)).toEqual([]);
  expect((await organiser.call(api.listSamples)).items).toEqual([
    { ...request, status: "shipped", note: "Paket 0034" },
  ]);
});

test("a class waits for a line once, and asks ten times a day at most", async () => {
  const { organiser, body, answer } = await requested();
  const twice = await organiser.refusal(api.requestSample, { body });
  expect(twice).toMatchObject({ status: 409, code: "sample_already_requested" });
  await answer({ status: "rejected" });

  for (let count = 1; count < 10; count++) {
    const { id } = await organiser.call(api.requestSample, { body });
    await organiser.call(api.withdrawSample, { params: { id } });
  }
  expect((await organiser.refusal(api.requestSample, { body })).status).toBe(429);
  expect((await organiser.call(api.listSamples)).items).toMatchObject([{ status: "rejected" }]);
});

test("the organisers are told in place of a removed requester", async () => {
  const { organiser, requester, answer } = await requested();
  await organiser.call(removeMember, { params: { userId: requester.userId } });
  await answer({ status: "shipped" });
  expect(await world.takeMail(organiser)).toHaveLength(1);
  expect(await world.takeMail(requester)).toEqual([]);
});

test("the address goes with its requester's account", async () => {
  const { requester, answer } = await requested("Geheimgasse 1");
  await answer({ status: "shipped" });
  await requester.call(deleteMe);
  expect(JSON.stringify(await world.dump())).not.toContain("Geheimgasse");
});

test("an organiser deletes a shipped request, and its address with it", async () => {
  const { organiser, params, answer } = await requested("Versteckweg 2");
  await answer({ status: "shipped", note: "Paket 0034" });
  expect(await answer({ status: "rejected" })).toMatchObject({ note: "" });
  await organiser.call(api.withdrawSample, { params });
  expect(JSON.stringify(await world.dump())).not.toContain("Versteckweg");
});

test("a server with no operator says so, and takes no address", async () => {
  const { organiser } = await withoutOperator.people.newClass([]);
  const body = { line: "eco", address: "Lindenweg 12" } as const;
  expect((await organiser.refusal(api.requestSample, { body })).code).toBe("samples_not_handled");
  expect(await organiser.call(api.listSamples)).toEqual({ items: [], handled: false });
});
