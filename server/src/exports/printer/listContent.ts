import { unavailableAmong } from "@yearbook/common/rules/clothing/options";
import { listCountsOf, type ListFact } from "@yearbook/common/rules/printer/lists";
import { POSITIONS } from "@yearbook/common/rules/prints/positions";
import type { Grid } from "@yearbook/common/schemas/printer";
import { digest } from "../../adapters/secrets";
import { printKeyOf } from "../../views/prints";
import { orderedGrids } from "./job";
import type { Snapshot } from "./snapshot";

function factsOfItem(grid: Grid, { prints }: Snapshot): ListFact[] {
  const about = { subjectId: grid.itemId, subject: grid.name };
  const ordered = [
    ...grid.sizes.filter((_, column) => grid.sizeTotals[column]),
    ...grid.rows.map(({ colour }) => colour),
  ];
  return [
    { ...about, kind: "articleNumber", value: grid.articleNumber },
    { ...about, kind: "printNote", value: grid.printNote },
    { ...about, kind: "minimum", value: String(grid.minimum ?? "") },
    { ...about, kind: "textLabel", value: grid.personalText?.label ?? "" },
    {
      ...about,
      kind: "unavailable",
      value: unavailableAmong(...ordered)
        .sort()
        .join(", "),
    },
    ...POSITIONS.map((position): ListFact => {
      const print = prints.find(
        (each) => each.itemId === grid.itemId && each.position === position,
      );
      return {
        ...about,
        kind: `${position}Print`,
        value: print ? digest(printKeyOf(print)) : "",
        hashed: true,
      };
    }),
  ];
}

function factsOf(snapshot: Snapshot): ListFact[] {
  const { motto, details } = snapshot;
  return [
    ...orderedGrids(snapshot).flatMap((grid) => factsOfItem(grid, snapshot)),
    { kind: "motto", value: motto },
    { kind: "deliveryDate", value: details.deliveryDate ?? "" },
    { kind: "note", value: details.note },
    { kind: "contact", value: digest(details.contact), hashed: true },
  ];
}

/** What a list keeps, to tell the printer later what has changed. */
export const listContentOf = (snapshot: Snapshot) => ({
  counts: listCountsOf(snapshot.grids),
  facts: factsOf(snapshot),
  names: snapshot.backPrints,
  texts: snapshot.parcels.flatMap(({ orders }) =>
    orders.flatMap(({ id: orderId, itemId, sizeId, colourId, quantity, personalText: text }) =>
      text ? [{ orderId, itemId, sizeId, colourId, quantity, text }] : [],
    ),
  ),
});

/**
 * Equal for two snapshots in which the same people get the same, in whatever order and however they
 * came about. Stored lists hold it, so what is added here must leave that of a plain order as it is.
 */
export function fingerprintOf(snapshot: Snapshot): string {
  const { schoolClass, motto, details, parcels, backPrints } = snapshot;
  const facts = [
    [schoolClass.school, schoolClass.label, schoolClass.year, motto],
    [details.contact, details.deliveryDate, details.note],
    ...orderedGrids(snapshot).map((grid) => [
      grid.itemId,
      grid.name,
      grid.priceCents,
      grid.articleNumber,
      grid.printNote,
    ]),
    ...parcels.flatMap(({ owner, orders }) =>
      orders.map(({ item, size, colour, quantity, personalText, unitPriceCents }) => [
        [owner.id, owner.distinctName],
        [item.id, size.id, size.name, colour.id, colour.name, quantity],
        size.unavailable || colour.unavailable,
        ...(personalText || unitPriceCents !== item.priceCents
          ? [personalText, unitPriceCents]
          : []),
      ]),
    ),
    ...backPrints.map(({ name }) => name),
  ];
  return digest(String(facts.map((fact) => JSON.stringify(fact)).sort()));
}
