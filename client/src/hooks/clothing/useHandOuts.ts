import { listHandOuts, tickHandOuts } from "@yearbook/common/endpoints/printer";
import type { HandOut } from "@yearbook/common/schemas/printer";
import { useMemo } from "react";
import { newKey } from "../../services/api/newKey";
import { isOnlyHere, isTo } from "../../services/writes/write";
import { recallWrite } from "../../services/writes/writes";
import { writesStore } from "../../services/writes/writeStore";
import { useApiQuery } from "../api/useApiQuery";
import { useEnqueue, usePending, type WriteTo } from "../api/useWrites";
import { ofRound } from "./useRound";

export type Line = HandOut["orders"][number];

export const isHandedOut = ({ orders }: HandOut) => orders.every((order) => order.handedOut);

const keyOf = ({ id, version }: { id: string; version: number }) => `${id} ${version}`;

/** Takes these orders out of the opposite ticks that have not left, and gives those in none. */
function cancelUnsent(orders: Line[], handedOut: boolean) {
  const rest = new Map(orders.map((order) => [keyOf(order), order]));
  const unsent = writesStore
    .get()
    .filter(
      (write) => isTo(tickHandOuts)(write) && write.status === "waiting" && isOnlyHere(write),
    );
  for (const { id, args } of unsent as WriteTo<typeof tickHandOuts>[]) {
    if (args.body.handedOut === handedOut) continue;
    const left = args.body.orders.filter((order) => !rest.delete(keyOf(order)));
    if (left.length === args.body.orders.length) continue;
    const body = { ...args.body, orders: left };
    void recallWrite(id, left.length > 0 ? { ...args, body } : undefined);
  }
  return [...rest.values()];
}

/** Who gets what, with the ticks that are still on their way to the server already shown. */
export function useHandOuts(roundId?: string) {
  const query = useApiQuery(listHandOuts, ofRound(roundId));
  const pending = usePending(tickHandOuts, query);
  const enqueue = useEnqueue(tickHandOuts);

  const people = useMemo(() => {
    const ticks = new Map<string, Pick<Line, "handedOut" | "tickId">>();
    for (const { args, status } of pending) {
      if (status === "failed") continue;
      const { orders, handedOut } = args.body;
      for (const order of orders) ticks.set(keyOf(order), { handedOut, tickId: order.tickId });
    }
    if (ticks.size === 0) return query.data?.items;
    return query.data?.items.map((person) => ({
      ...person,
      orders: person.orders.map((order) => ({ ...order, ...ticks.get(keyOf(order)) })),
    }));
  }, [query.data, pending]);

  /** Ticks these lines of `people`, or takes back the ticks that they show. */
  async function setHandedOut(lines: Line[], handedOut: boolean, about: string) {
    const changed = lines.filter((line) => line.handedOut !== handedOut);
    const orders = cancelUnsent(changed, handedOut).map(({ id, version, tickId }) => ({
      id,
      version,
      tickId: handedOut ? newKey() : tickId,
    }));
    if (orders.length > 0) await enqueue({ body: { orders, handedOut }, about });
  }

  return {
    query,
    people,
    setHandedOut,
    unsent: pending.filter(({ status }) => status === "waiting" || status === "sending").length,
    failed: pending.filter(({ status }) => status === "failed"),
  };
}
