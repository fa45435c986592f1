import { updateMe } from "@yearbook/common/endpoints/accounts";
import { getBroadcastReach } from "@yearbook/common/endpoints/broadcasts";
import { getChanges } from "@yearbook/common/endpoints/changes";
import { renewInvitation, updateMember } from "@yearbook/common/endpoints/classes";
import { createMotto } from "@yearbook/common/endpoints/mottos";
import { updateParticipation, updateOrder } from "@yearbook/common/endpoints/orders";
import { createPoll, deletePoll, updatePoll } from "@yearbook/common/endpoints/polls";
import { saveMyProfile, setTemplate } from "@yearbook/common/endpoints/profiles";
import { createQuote } from "@yearbook/common/endpoints/quotes";
import { respondToSample, requestSample } from "@yearbook/common/endpoints/samples";
import { createSponsor } from "@yearbook/common/endpoints/sponsors";
import { DAY, HOUR } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { fillClass } from "../../../bench/tools/fullClass/fill";
import { tour } from "../../../bench/tools/fullClass/tour";
import { noteChange } from "../../src/models/changes";
import { isPostgres } from "../../src/models/database/database";
import { ROUTES } from "../../src/routes";
import { OPERATOR_EMAIL } from "../../src/standIn/standIn";
import { openPoll } from "../polls";
import { one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const shop = await openShop(world);
const { organiser } = shop;
const [lena, ben] = shop.students;
const operator = await world.people.signIn({ email: OPERATOR_EMAIL });
const { organiser: stranger } = await world.people.newClass([]);
const watchers = { organiser, lena, ben, operator, stranger };

const stampOf = async (caller, classId = organiser.classId) =>
  (await caller.call(getChanges, { query: { classId } })).stamp;

/** The names of those whose stamp the action changes. All of them ask about the same class. */
async function whoHears(action) {
  const stamps = () => Promise.all(Object.values(watchers).map((each) => stampOf(each)));
  const before = await stamps();
  await action();
  const after = await stamps();
  return Object.keys(watchers)
    .filter((_, at) => before[at] !== after[at])
    .join(" ");
}

const CLASS = "organiser lena ben";

test("a write reaches its class, and a refused one nobody", async () => {
  const quote = (text) => ({ body: { text, speaker: "Mr Kunz" } });
  expect(await whoHears(() => lena.call(createQuote, quote("Silence")))).toBe(CLASS);
  expect(await whoHears(() => lena.refusal(createQuote, quote("")))).toBe("");
  expect(await whoHears(() => shop.order(lena, { size: "XS" }).catch(() => {}))).toBe("");
  expect(await whoHears(() => organiser.call(renewInvitation))).toBe(CLASS);
  expect(await whoHears(() => ben.call(updateMe, { body: { firstName: "Benno" } }))).toBe(CLASS);
  expect(await whoHears(() => ben.call(updateMe, { body: { language: "de" } }))).toBe("ben");
});

test("the archive reaches everyone", async () => {
  const add = () => operator.call(createMotto, { body: { title: "ABIsolut frisch" } });
  expect(await whoHears(add)).toBe(`${CLASS} operator stranger`);
});

test("members learn nothing of sponsors and samples", async () => {
  const sponsor = { body: { name: "Bakery", amountCents: 100 } };
  expect(await whoHears(() => organiser.call(createSponsor, sponsor))).toBe("organiser");
  let sample;
  const request = async () =>
    (sample = await organiser.call(requestSample, { body: { line: "eco", address: "Street 1" } }));
  expect(await whoHears(request)).toBe("organiser operator");
  const answer = () => operator.call(respondToSample, { ...one(sample), body: { note: "Soon" } });
  expect(await whoHears(answer)).toBe("organiser operator");
});

test("a draft reaches only those who can read it", async () => {
  const fields = [{ key: "nick", label: "Nickname", type: "short" as const }];
  await organiser.call(setTemplate, { body: { fields, photoSlots: 1 } });
  const save = (body) => () => lena.call(saveMyProfile, { body });
  expect(await whoHears(save({ answers: { nick: "Leni" } }))).toBe("lena");
  expect(await whoHears(save({ status: "submitted" }))).toBe(CLASS);
  expect(await whoHears(save({ answers: { nick: "Lenchen" } }))).toBe(CLASS);

  let poll;
  const body = { title: "Later", questions: [{ text: "Who?" }] };
  const steer = (status) => () => organiser.call(updatePoll, { ...one(poll), body: { status } });
  const draft = async () => (poll = await organiser.call(createPoll, { body }));
  expect(await whoHears(draft)).toBe("organiser");
  expect(await whoHears(steer("open"))).toBe(CLASS);
  expect(await whoHears(steer("draft"))).toBe(CLASS);
  expect(await whoHears(() => organiser.call(deletePoll, one(poll)))).toBe("organiser");
});

test("of a classmate's order, a member learns only the number of pieces", async () => {
  let order;
  const change = (by, body) => () => by.call(updateOrder, { ...one(order), body });
  expect(await whoHears(async () => (order = await shop.order(lena)))).toBe(CLASS);
  expect(await whoHears(change(lena, { size: "L" }))).toBe("organiser lena");
  expect(await whoHears(change(organiser, { size: "S" }))).toBe("organiser lena");
  const rename = () => lena.call(updateParticipation, { body: { backPrintName: "Leni" } });
  expect(await whoHears(rename)).toBe("organiser lena ben");
  expect(await whoHears(() => world.advance(HOUR).then(world.runJobs))).toBe("");
});

test.runIf(isPostgres(world.db))("an order waits for no classmate's mark", async () => {
  const order = await world.services.database.write(async (db) => {
    await noteChange(db, "organisers", lena);
    return shop.order(ben);
  });
  expect(order.userId).toBe(ben.userId);
});

test("a vote shows as turnout, and changing it shows to nobody", async () => {
  const poll = await openPoll(organiser, world.in(HOUR));
  expect(await whoHears(() => poll.vote(lena, ben))).toBe(CLASS);
  expect(await whoHears(() => poll.vote(lena, organiser))).toBe("");
  expect(await whoHears(() => world.advance(HOUR).then(world.runJobs))).toBe(CLASS);
});

test("the deadline's passing reaches the class", async () => {
  expect(await whoHears(() => world.advance(3 * DAY).then(world.runJobs))).toBe(CLASS);
});

test("one's own role is followed in every class", async () => {
  const before = await stampOf(ben, stranger.classId);
  const promotion = { params: { userId: ben.userId }, body: { role: "organiser" as const } };
  await organiser.call(updateMember, promotion);
  expect(await stampOf(ben, stranger.classId)).not.toBe(before);
});

test("no write changes a class's lists without changing the reader's stamp", async () => {
  // The tour sets its deadlines by the real clock.
  await world.setClock(new Date().toISOString());
  const full = await fillClass(world.people, 6);
  const lists = ROUTES.map(({ endpoint }) => endpoint).filter(
    ({ method, path, output }) => method === "GET" && output && /:classId[^:]*$/.test(path),
  );
  // It counts devices, and nobody is to learn when a classmate signs in or out.
  lists.splice(lists.indexOf(getBroadcastReach), 1);
  async function view(reader) {
    const feed = await reader.send(getChanges, { query: { classId: full.classId } });
    const replies = await Promise.all(lists.map(async (list) => (await reader.send(list)).text()));
    const timeless = replies.map((reply) => reply.replace(/"serverTime":"[^"]*"/, ""));
    return { stamp: await feed.text(), replies: timeless };
  }
  const views = () => Promise.all([full.organiser, full.students.at(-1)].map(view));

  const untold: string[] = [];
  let told = 0;
  let before = await views();
  await tour(full, world.db, async (route, send) => {
    const reply = await send();
    if (route.startsWith("GET /classes")) return reply;
    const after = await views();
    after.forEach(({ stamp, replies }, reader) => {
      const changed = lists.filter((_, at) => replies[at] !== before[reader].replies[at]);
      if (stamp !== before[reader].stamp) told++;
      else untold.push(...changed.map(({ path }) => `${route} changed ${path}`));
    });
    before = after;
    return reply;
  });
  expect(untold).toEqual([]);
  expect(told).toBeGreaterThan(50);
});
