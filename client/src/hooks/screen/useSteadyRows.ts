import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef, useState } from "react";

const HELD_MS = 1200;

type KeyOf<Item> = (item: Item) => string;

/** The rows stay as they are, with their new content. Only a further page is added. */
function held<Item>(rows: readonly Item[], items: readonly Item[], keyOf: KeyOf<Item>) {
  const fresh = new Map(items.map((item) => [keyOf(item), item]));
  const shown = new Set(rows.map(keyOf));
  const end = items.map((item) => shown.has(keyOf(item))).lastIndexOf(true) + 1;
  return [...rows.map((row) => fresh.get(keyOf(row)) ?? row), ...items.slice(end)];
}

/** Rows come and go, but none overtakes another. */
function inOldOrder<Item>(rows: readonly Item[], items: readonly Item[], keyOf: KeyOf<Item>) {
  const fresh = new Map(items.map((item) => [keyOf(item), item]));
  const shown = new Set(rows.map(keyOf));
  const staying = rows.flatMap((row) => fresh.get(keyOf(row)) ?? []);
  let next = 0;
  return items.map((item) => (shown.has(keyOf(item)) ? (staying[next++] ?? item) : item));
}

interface List<Item> {
  items: readonly Item[] | undefined;
  keyOf: KeyOf<Item>;
  /** What the items were made from. While it is the same, a change is the person's own filter. */
  source: unknown;
  /** Once touched, the list keeps its order until this changes or the person comes back to it. */
  sortedBy?: string;
}

/** Keeps a list still under a finger: call `hold` on each touch, and `release` to let it move. */
export function useSteadyRows<Item>({ items, keyOf, source, sortedBy }: List<Item>) {
  const [touch, setTouch] = useState<"none" | "now" | "earlier">("none");
  const [last, setLast] = useState({ items, source, sortedBy, touch, rows: items });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function hold() {
    clearTimeout(timer.current);
    setTouch("now");
    timer.current = setTimeout(() => setTouch((was) => (was === "now" ? "earlier" : was)), HELD_MS);
  }
  const release = () => setTouch("none");

  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener("focus", () => setTouch("none")), [navigation]);
  useEffect(() => () => clearTimeout(timer.current), []);

  function arrange() {
    if (!items || !last.rows || touch === "none" || sortedBy !== last.sortedBy) return items;
    const isOwnFilter = items !== last.items && source === last.source && last.rows === last.items;
    if (touch === "now" && !isOwnFilter) {
      return items === last.items ? last.rows : held(last.rows, items, keyOf);
    }
    return sortedBy === undefined ? items : inOldOrder(last.rows, items, keyOf);
  }

  const now = { items, source, sortedBy, touch };
  const isCurrent = (["items", "source", "sortedBy", "touch"] as const).every(
    (part) => last[part] === now[part],
  );
  const rows = isCurrent ? last.rows : arrange();
  if (!isCurrent) setLast({ ...now, rows });
  return { rows, hold, release, isHeld: touch === "now" };
}
