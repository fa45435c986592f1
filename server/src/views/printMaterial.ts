import type { Db } from "../models/database/database";
import { backPrintsOf } from "./backPrints";
import { printedWithOf } from "./printedWith";
import { plannedPrints, type Design, type Material } from "./prints";
import type { PlacedRound } from "./rounds";

/** The names are read only where one of the designs shows them. */
export async function materialFor(
  db: Db,
  round: PlacedRound,
  designs: readonly Design[],
): Promise<Material> {
  const showsNames = designs.some(({ source }) => source === "names");
  const names = showsNames ? (await backPrintsOf(db, round)).map(({ name }) => name) : [];
  return { motto: (await printedWithOf(db, round)).motto, names };
}

export const printsOfItems = (db: Db, round: PlacedRound, items: readonly { id: string }[]) =>
  plannedPrints(
    db,
    items.map(({ id }) => id),
    (designs) => materialFor(db, round, designs),
  );
