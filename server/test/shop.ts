import { createItem, setDeadline } from "@yearbook/common/endpoints/clothing";
import { orderTotals, placeOrder } from "@yearbook/common/endpoints/orders";
import { DAY } from "@yearbook/common/rules/durations";
import type { Caller } from "../src/standIn/caller";
import type { World } from "./world";

export const HOODIE = {
  name: "Hoodie",
  sizes: ["S", "M", "L"],
  colours: ["Navy", "Black"],
  priceCents: 2990,
};

/** A class with a hoodie on offer for three days, and empty mailboxes. */
export async function openShop(world: World, names = ["Lena Müller", "Ben Zimmer", "Clara Kunz"]) {
  const made = await world.people.newClass(names, { timeZone: "Europe/Berlin" });
  const { organiser } = made;
  const item = await organiser.call(createItem, { body: HOODIE });
  const { deadline } = await organiser.call(setDeadline, { body: { deadline: world.in(3 * DAY) } });
  const clearMail = async () => {
    await world.runJobs();
    world.mails.length = 0;
  };
  await clearMail();
  const choice = { itemId: item.id, size: "M", colour: "Navy", quantity: 1 };
  return {
    ...made,
    item,
    deadline,
    choice,
    clearMail,
    order: (by: Caller, change = {}) => by.call(placeOrder, { body: { ...choice, ...change } }),
    totals: async () =>
      (await organiser.call(orderTotals)).items.map((t) => `${t.quantity} ${t.size} ${t.colour}`),
  };
}

export const one = ({ id }: { id: string }) => ({ params: { id } });
