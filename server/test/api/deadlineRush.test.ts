import { setTimeout } from "node:timers/promises";
import { createExport } from "@yearbook/common/endpoints/exports";
import { placeOrder } from "@yearbook/common/endpoints/orders";
import { later } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { openZip } from "../exportFiles";
import { hasPublicData, publicNames } from "../publicData";
import { HOODIE, openShop } from "../shop";
import { startWorld } from "../world";

const world = await startWorld();
const STUDENTS = 130;
const MOST_TRIES = 200;

const madeUpNames = () =>
  Array.from({ length: STUDENTS }, (_, n) => ({ firstName: "Kim", surname: `Muster ${n}` }));

test("130 students order while the deadline passes, and the export holds exactly the confirmed orders", async () => {
  const { organiser, inviteCode, choice, deadline } = await openShop(world, []);
  const names = hasPublicData ? publicNames(STUDENTS) : madeUpNames();
  const students = await Promise.all(names.map((name) => world.people.signIn(name, inviteCode)));
  const confirmed: string[] = [];
  const refusals = new Set<string>();
  let reachDeadline: Promise<void>;

  async function orderUntilRefused(student, index: number) {
    const { surname, firstName } = names[index];
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const body = { ...choice, size: HOODIE.sizes[tries % 3], quantity: 1 + (index % 10) };
      const reply = await student.send(placeOrder, { body });
      const answer: any = await reply.json();
      if (!reply.ok) return refusals.add(`${reply.status} ${answer.message}`);
      const name = [surname, firstName].map((part) => part.trim().replace(/\s/g, " ").normalize());
      confirmed.push([...name, "Hoodie", body.size, "Navy", body.quantity].join());
      if (confirmed.length >= STUDENTS) reachDeadline ??= world.setClock(later(deadline, -50));
    }
  }

  // The organiser does not wait for the last orders: the first export that is allowed must be final.
  async function firstExport() {
    for (let tries = 0; tries < 100 * MOST_TRIES; tries++) {
      const reply = await organiser.send(createExport, { body: { kinds: ["orders"] } });
      const bytes = await reply.arrayBuffer();
      if (reply.ok) return openZip(new Uint8Array(bytes));
      await setTimeout(2);
    }
  }

  const [zip] = await Promise.all([firstExport(), ...students.map(orderUntilRefused)]);
  expect([...refusals]).toEqual(["409 Ordering has closed"]);
  expect(confirmed.length).toBeGreaterThanOrEqual(STUDENTS);
  expect(
    zip
      .csv("orders.csv")
      .map((row) => row.slice(0, 6).join())
      .sort(),
  ).toEqual(confirmed.sort());
});
