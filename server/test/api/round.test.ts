import * as api from "@yearbook/common/endpoints/clothing";
import * as orders from "@yearbook/common/endpoints/orders";
import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { DAY, HOUR, MINUTE, later } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { HOODIE, one, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const subjects = async (person) => (await world.takeMail(person)).map(({ subject }) => subject);
const until = (deadline) => ({ body: { deadline } });
const REMINDER = "Reminder: order your class clothing";

test("ordering opens with the first deadline, which must lie ahead", async () => {
  await world.setClock("2027-03-01T12:00:00.000Z");
  const { organiser } = await world.people.newClass([], { timeZone: "Europe/Berlin" });
  const item = await organiser.call(api.createItem, { body: HOODIE });
  const body = { itemId: item.id, size: "M", colour: "Navy", quantity: 1 };
  expect(await organiser.call(api.getRound)).toMatchObject({ deadline: null, state: "closed" });
  expect((await organiser.refusal(orders.placeOrder, { body })).status).toBe(409);
  expect((await organiser.refusal(api.setDeadline, until(world.in(-1)))).code).toBe(
    "deadline_in_past",
  );
  expect((await organiser.refusal(api.setDeadline, until("2027-03-28T23:59"))).status).toBe(400);

  const round = await organiser.call(api.setDeadline, until("2027-03-28T23:59:00+02:00"));
  expect(round).toMatchObject({ deadline: "2027-03-28T21:59:00.000Z", state: "open" });
  expect((await world.takeMail(organiser))[0].text).toMatch(/28 March 2027.*23:59/);
});

test("from the deadline nobody changes anything, until a later one reopens", async () => {
  const { organiser, students, order, choice, deadline, totals } = await openShop(world);
  const placed = await order(students[0]);
  await world.setClock(deadline);
  for (const caller of [students[0], organiser]) {
    for (const refusal of [
      await caller.refusal(orders.placeOrder, { body: choice }),
      await caller.refusal(orders.updateOrder, { ...one(placed), body: { quantity: 2 } }),
      await caller.refusal(orders.cancelOrder, one(placed)),
      await caller.refusal(orders.updateParticipation, { body: { backPrintName: "Late" } }),
    ]) {
      expect(refusal).toMatchObject({ status: 409, message: "Ordering has closed" });
    }
  }
  await organiser.call(api.setDeadline, until(world.in(HOUR)));
  await order(students[1]);
  expect(await totals()).toEqual(["2 M Navy"]);
});

test("orders that race with closing are either counted or refused", async () => {
  const { organiser, students, choice, totals } = await openShop(world);
  const place = (n) => students[n % 3].send(orders.placeOrder, { body: choice });
  const first = await place(0);
  const before = Array.from({ length: 20 }, (_, n) => place(n));
  const atClosing = organiser.call(api.closeRound).then(totals);
  const after = Array.from({ length: 20 }, (_, n) => place(n));
  const replies = [first, ...(await Promise.all([...before, ...after]))];
  expect(replies.filter(({ status }) => status !== 201 && status !== 409)).toEqual([]);
  expect(await atClosing).toEqual([`${replies.filter(({ ok }) => ok).length} M Navy`]);
});

test("each change is told to the class and listed with who made it", async () => {
  const { organiser, students } = await openShop(world);
  const extended = until(world.in(5 * DAY));
  await organiser.call(api.setDeadline, extended);
  await world.runJobs();
  await organiser.call(api.setDeadline, extended);
  await world.runJobs();
  await organiser.call(api.setDeadline, until(world.in(4 * DAY)));
  await world.runJobs();
  expect((await organiser.refusal(api.reopenRound)).code).toBe("ordering_already_open");
  await organiser.call(api.closeRound);
  expect(await subjects(organiser)).toContain("Ordering has closed: the printer's list is ready");
  const reopened = await organiser.call(api.reopenRound);
  expect(reopened.deadline).toBe(later(reopened.serverTime, HOUR));

  expect((await subjects(students[0])).sort()).toEqual([
    "Ordering closes earlier",
    "Ordering has closed",
    "Ordering has reopened",
    "The order deadline was extended",
  ]);
  const { items } = await students[0].call(api.listRoundChanges);
  expect(items.map(({ kind }) => kind)).toEqual([
    "reopened",
    "closed",
    "shortened",
    "extended",
    "opened",
  ]);
  expect(items[0].byName).toBe("Olivia Organ");
});

test("the roster shows each answer and back-print name", async () => {
  const { organiser, students, order } = await openShop(world);
  const [lena, ben] = students;
  await lena.call(orders.updateParticipation, {
    body: { notOrdering: true, backPrintName: "-Lena-" },
  });
  await order(lena);
  await ben.call(orders.updateParticipation, { body: { backPrintName: null } });
  await ben.call(orders.updateParticipation, { body: { notOrdering: true } });
  const refusal = await lena.refusal(orders.updateParticipation, { body: { notOrdering: true } });
  expect(refusal.code).toBe("still_has_orders");
  const { items } = await organiser.call(orders.getRoster);
  expect(items.map(({ state, backPrintName }) => [state, backPrintName])).toEqual([
    ["noAnswer", "Clara Kunz"],
    ["ordered", "-Lena-"],
    ["noAnswer", "Olivia Organ"],
    ["notOrdering", null],
  ]);
});

test("one reminder reaches the silent a day ahead, and organisers hear of the closing", async () => {
  const { organiser, students, order, deadline, clearMail } = await openShop(world);
  const [lena, ben, clara] = students;
  await order(lena, { quantity: 3 });
  await ben.call(orders.updateParticipation, { body: { notOrdering: true } });
  await world.setClock(later(deadline, -DAY - MINUTE));
  await clearMail();

  await world.advance(2 * MINUTE);
  await Promise.all([world.runJobs(), world.runJobs()]);
  expect([await subjects(lena), await subjects(ben)]).toEqual([[], []]);
  expect([await subjects(clara), await subjects(organiser)]).toEqual([[REMINDER], [REMINDER]]);

  await world.setClock(deadline);
  expect(await subjects(clara)).toEqual([]);
  const [closing] = await world.takeMail(organiser);
  expect(closing.text).toContain("Pieces ordered: 3\nStudents without an answer: 2");
});

test("no reminder goes out for a round that closed while the server was down", async () => {
  const { students, deadline } = await openShop(world);
  await world.setClock(later(deadline, HOUR));
  expect(await subjects(students[0])).toEqual([]);
});

test("an organiser can remind once in twelve hours", async () => {
  const { organiser, students, order } = await openShop(world);
  await order(organiser);
  expect(await organiser.call(orders.sendReminder)).toEqual({ reminded: 3 });
  await world.runJobs();
  await world.advance(11 * HOUR);
  expect(await organiser.refusal(orders.sendReminder)).toMatchObject({
    status: 429,
    details: { hours: 1 },
  });
  await world.advance(HOUR);
  expect((await organiser.call(orders.getRoster)).nextReminderAt).toBeNull();
  await organiser.call(orders.sendReminder);
  expect(await subjects(students[0])).toEqual([REMINDER, REMINDER]);
});

test("changing things back and forth floods nobody, and the class still hears of it", async () => {
  const { organiser, students, item, order, clearMail } = await openShop(world);
  await order(students[0]);
  await world.advance(HOUR);
  await clearMail();
  const { noticesPerHour } = CLOTHING_LIMITS;
  for (let change = 1; change <= noticesPerHour; change++) {
    await organiser.call(api.setDeadline, until(world.in(5 * DAY + change * MINUTE)));
    await world.runJobs();
    await organiser.call(api.updateItem, { ...one(item), body: { priceCents: change } });
  }
  expect(await subjects(students[0])).toHaveLength(noticesPerHour);
  await world.advance(HOUR);
  expect(await subjects(students[0])).toEqual(["Please check your clothing order"]);
});
