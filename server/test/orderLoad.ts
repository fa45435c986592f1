import { randomUUID } from "node:crypto";
import type { Caller } from "../src/standIn/caller";
import type { Shop } from "./realShop";

const MOST_ORDERS_IN_A_BURST = 40;

/** Students who order as the app does: an order without a confirmation is sent again, with its key. */
export function orderLoad(shop: Shop) {
  const confirmed: string[] = [];
  const unconfirmed = new Map<Caller, string>();
  const failures: { status: number; code?: string }[] = [];

  async function send(student: Caller): Promise<boolean> {
    const key = unconfirmed.get(student) ?? randomUUID();
    unconfirmed.set(student, key);
    const { id, ...reply } = await shop.order(student, key);
    if (reply.status !== 201) failures.push(reply);
    else if (unconfirmed.delete(student)) confirmed.push(id);
    return reply.status === 201;
  }

  return {
    confirmed,
    failures,
    /** All order at once, each until one fails. `strike` runs after `count` confirmations. */
    async burst(count: number, strike: () => Promise<unknown>) {
      let struck: Promise<unknown> | undefined;
      const due = confirmed.length + count;
      await Promise.all(
        shop.students.map(async (student) => {
          for (let n = 0; n < MOST_ORDERS_IN_A_BURST && (await send(student)); n++) {
            if (confirmed.length >= due) struck ??= strike();
          }
        }),
      );
      if (!struck) throw new Error(`Orders failed too early: ${JSON.stringify(failures.at(-1))}`);
      await struck;
    },
    /** Sends the unconfirmed ones again. Says how many are left. */
    async retry(): Promise<number> {
      await Promise.all([...unconfirmed.keys()].map(send));
      return unconfirmed.size;
    },
  };
}
