import { listHandOuts, tickHandOuts } from "@yearbook/common/endpoints/printer";
import type { HandOut } from "@yearbook/common/schemas/printer";
import { useMemo } from "react";
import { useApiQuery } from "../api/useApiQuery";
import { useWriteQueue } from "../api/useWriteQueue";

export const isHandedOut = ({ orders }: HandOut) => orders.every((order) => order.handedOut);

const keyOf = ({ id, version }: { id: string; version: number }) => `${id} ${version}`;

/** Who gets what, with the ticks that are still on their way to the server already shown. */
export function useHandOuts() {
  const query = useApiQuery(listHandOuts, {});
  const { enqueue, pending, discard } = useWriteQueue(tickHandOuts, {
    key: ({ body }) => `hand-out ${body.orders.map(keyOf).join()}`,
  });

  const people = useMemo(() => {
    const ticks = new Map<string, boolean>();
    for (const { args, status } of pending) {
      if (status === "refused") continue;
      for (const order of args.body.orders) ticks.set(keyOf(order), args.body.handedOut);
    }
    if (ticks.size === 0) return query.data?.items;
    return query.data?.items.map((person) => ({
      ...person,
      orders: person.orders.map((order) => ({
        ...order,
        handedOut: ticks.get(keyOf(order)) ?? order.handedOut,
      })),
    }));
  }, [query.data, pending]);

  const toggle = (person: HandOut) =>
    enqueue({
      body: {
        orders: person.orders.map(({ id, version }) => ({ id, version })),
        handedOut: !isHandedOut(person),
      },
    });

  const refused = pending
    .filter(({ status }) => status === "refused")
    .map(({ id, error, args }) => ({
      id,
      error,
      person: people?.find(({ orders }) =>
        orders.some((order) => args.body.orders.some((ticked) => ticked.id === order.id)),
      ),
    }));
  const unsent = pending.filter(({ status }) => status === "waiting").length;
  return { query, people, toggle, unsent, refused, discard };
}
