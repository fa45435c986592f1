import type { FactKind, Grid, ListChanges } from "../../schemas/printer";
import { changedNames, type SentName } from "../backPrint/changes";
import { variantOf, type Variant } from "./grids";

/** Pieces of one item, size and colour, as they were called then. */
export interface ListCount extends Variant {
  item: string;
  size: string;
  colour: string;
  quantity: number;
}

/** Something other than a quantity that a printer acts on. */
export interface ListFact {
  kind: FactKind;
  /** Tells apart the facts of one kind, and outlasts renaming: an item's id, for one. */
  subjectId?: string;
  /** What that subject is called. */
  subject?: string;
  /** Empty for none. */
  value: string;
  /** The value names people, so it is a hash, and a change is told without old and new. */
  hashed?: true;
}

export interface ListText extends Variant {
  /** Null for one that was erased with its order. */
  text: string | null;
  quantity: number;
}

/** What a list tells the printer. */
export interface ListContent {
  counts: readonly ListCount[];
  facts: readonly ListFact[];
  texts: readonly ListText[];
  names: readonly SentName[];
}

export const listCountsOf = (grids: readonly Grid[]): ListCount[] =>
  grids.flatMap(({ itemId, name, sizes, rows }) =>
    rows.flatMap(({ colour, quantities }) =>
      sizes.flatMap((size, column) => {
        const quantity = quantities[column] ?? 0;
        if (quantity === 0) return [];
        const [sizeId, colourId] = [size.id, colour.id];
        return {
          itemId,
          sizeId,
          colourId,
          item: name,
          size: size.name,
          colour: colour.name,
          quantity,
        };
      }),
    ),
  );

/** One line for each key, with the quantities of its equals added up. */
function addedUp<Line extends { quantity: number }>(
  lines: readonly Line[],
  keyOf: (line: Line) => string,
) {
  const sums = new Map<string, Line>();
  for (const line of lines) {
    const key = keyOf(line);
    const equal = sums.get(key);
    sums.set(key, equal ? { ...equal, quantity: equal.quantity + line.quantity } : line);
  }
  return sums;
}

function renamings(before: Map<string, ListCount>, after: Map<string, ListCount>) {
  const renamed = new Map<string, { from: string; to: string }>();
  for (const [variant, now] of after) {
    const then = before.get(variant);
    if (!then) continue;
    if (then.item !== now.item) renamed.set(now.itemId, { from: then.item, to: now.item });
    for (const part of ["size", "colour"] as const) {
      if (then[part] === now[part]) continue;
      const names = { from: `${now.item}, ${then[part]}`, to: `${now.item}, ${now[part]}` };
      renamed.set(`${now.itemId} ${now[`${part}Id`]}`, names);
    }
  }
  return [...renamed.values()];
}

/** What to add to one list, and then what to take from it, to get the next. */
function differences<Line extends { quantity: number }>(
  before: Map<string, Line>,
  after: Map<string, Line>,
) {
  const all: { line: Line; difference: number }[] = [];
  for (const [key, line] of after) {
    const difference = line.quantity - (before.get(key)?.quantity ?? 0);
    if (difference !== 0) all.push({ line, difference });
  }
  for (const [key, line] of before) {
    if (!after.has(key)) all.push({ line, difference: -line.quantity });
  }
  return [...all.filter((sum) => sum.difference > 0), ...all.filter((sum) => sum.difference < 0)];
}

/** A fact of only one list came or went with its item, which the quantities tell. */
function changedFacts(before: readonly ListFact[], after: readonly ListFact[]) {
  const keyOf = ({ kind, subjectId = "" }: ListFact) => `${kind} ${subjectId}`;
  const earlier = new Map(before.map((fact) => [keyOf(fact), fact.value]));
  return after.flatMap((fact) => {
    const { kind, subject = null, value, hashed } = fact;
    const from = earlier.get(keyOf(fact)) ?? value;
    if (from === value) return [];
    return [{ kind, subject, from: hashed ? null : from, to: hashed ? null : value }];
  });
}

export function changesBetween(before: ListContent, after: ListContent): ListChanges {
  const [earlier, later] = [addedUp(before.counts, variantOf), addedUp(after.counts, variantOf)];
  const named = (variant: Variant) => {
    const key = variantOf(variant);
    const { item = "", size = "", colour = "" } = later.get(key) ?? earlier.get(key) ?? {};
    return { item, size, colour };
  };
  const textKey = (line: ListText) => `${variantOf(line)} ${line.text ?? ""}`;
  return {
    quantities: differences(earlier, later).map(({ line, difference }) => ({
      ...named(line),
      difference,
    })),
    renamed: renamings(earlier, later),
    texts: differences(addedUp(before.texts, textKey), addedUp(after.texts, textKey)).map(
      ({ line, difference }) => ({
        ...named(line),
        text: line.text,
        difference,
      }),
    ),
    facts: [...changedFacts(before.facts, after.facts), ...changedNames(before.names, after.names)],
  };
}

export const hasChanges = (changes: ListChanges): boolean =>
  Object.values(changes).some(({ length }) => length > 0);

export const variantName = (variant: { item: string; size: string; colour: string }): string =>
  `${variant.item}, ${variant.size}, ${variant.colour}`;

export const signed = (difference: number): string =>
  difference > 0 ? `+${difference}` : `−${-difference}`;
