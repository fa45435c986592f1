import { canInclude, planPaste, type PlannedRow } from "@yearbook/common/rules/backPrint/paste";
import { BACK_PRINT_LIMITS } from "@yearbook/common/limits/backPrint";
import type { NameList, NameOrder } from "@yearbook/common/schemas/backPrint";
import { useDeferredValue, useMemo, useState } from "react";

/** A row that the organiser is asked about. A name that is there already raises no question. */
export const isQuestion = ({ reason }: PlannedRow): boolean =>
  reason !== null && reason !== "listed" && canInclude(reason);

const NONE: number[] = [];

/** What adding the text would do, by the server's own rule, and the choices that change it. */
export function usePastePlan(typed: string, list: NameList | undefined) {
  const text = useDeferredValue(typed);
  const [order, setOrder] = useState<NameOrder>();
  const [ticks, setTicks] = useState({ text, rows: NONE });
  // Rows are known by their number, which an edit of the text may change.
  const include = ticks.text === text ? ticks.rows : NONE;
  if (order && !text) setOrder(undefined);

  const { plan, failure } = useMemo(() => {
    if (!list || text.length > BACK_PRINT_LIMITS.pastedLength) return {};
    try {
      return { plan: planPaste({ text, order, include }, [...list.items, ...list.omitted]) };
    } catch (error) {
      return { failure: error };
    }
  }, [text, order, include, list]);

  function tick(row: number, isTicked: boolean) {
    const others = include.filter((each) => each !== row);
    setTicks({ text, rows: isTicked ? [...others, row] : others });
  }
  return { plan, failure, choices: { order, include }, setOrder, tick, isStale: text !== typed };
}
