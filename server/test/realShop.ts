import { randomUUID } from "node:crypto";
import { createItem, setDeadline } from "@yearbook/common/endpoints/clothing";
import { listOrders, orderTotals, placeOrder } from "@yearbook/common/endpoints/orders";
import { DAY } from "@yearbook/common/rules/durations";
import type { Caller } from "../src/standIn/caller";
import type { People } from "../src/standIn/people";
import { HOODIE } from "./shop";

export const fromNow = (milliseconds: number) => new Date(Date.now() + milliseconds).toISOString();

/** A class on a real server, with one hoodie and ordering open for a week. */
export async function openRealShop(people: People, size = 1) {
  const { organiser, inviteCode, classId } = await people.newClass([]);
  const students = await Promise.all(
    Array.from({ length: size }, (_, n) => people.signIn(`Student Number${n}`, inviteCode)),
  );
  const { id: itemId } = await organiser.call(createItem, { body: HOODIE });
  await organiser.call(setDeadline, { body: { deadline: fromNow(7 * DAY) } });
  const body = { itemId, size: "M", colour: "Navy", quantity: 1 };

  return {
    classId,
    organiser,
    students,
    /** Orders one piece. The status is 0 if no whole reply came. */
    async order(student: Caller, key: string = randomUUID()) {
      try {
        const reply = await student.send(placeOrder, { body, headers: { "idempotency-key": key } });
        const { id, code } = (await reply.json()) as { id: string; code?: string };
        return { status: reply.status, id, code };
      } catch {
        return { status: 0, id: "" };
      }
    },
    /** The ids of the stored orders, sorted, and the pieces that the totals count. */
    async stored() {
      const [orders, totals] = [
        await organiser.call(listOrders),
        await organiser.call(orderTotals),
      ];
      const pieces = totals.items.reduce((sum, { quantity }) => sum + quantity, 0);
      return { ids: orders.items.map(({ id }) => id).sort(), pieces };
    },
    moveTo(url: string) {
      for (const caller of [organiser, ...students]) caller.url = url;
    },
  };
}

export type Shop = Awaited<ReturnType<typeof openRealShop>>;

/** What `stored` gives if it holds these orders, each once, and no other. */
export const exactly = (ids: string[]) => ({ ids: ids.toSorted(), pieces: ids.length });
