import { classById } from "../models/classes";
import { classMotto } from "../models/classMotto";
import type { RoundRow } from "../models/clothing/rounds";
import type { Db } from "../models/database/database";
import { backPrintsOf } from "./backPrints";
import { plannedPrints, type Design, type Material } from "./prints";

export async function mottoToPrint(db: Db, classId: string): Promise<Material["motto"]> {
  const { text = "", subline = "" } = (await classMotto(db, classId)) ?? {};
  return { text, subline, year: (await classById(db, classId)).year };
}

/** The names are read only where one of the designs shows them. */
export async function materialFor(
  db: Db,
  round: RoundRow,
  designs: readonly Design[],
): Promise<Material> {
  const showsNames = designs.some(({ source }) => source === "names");
  const names = showsNames ? (await backPrintsOf(db, round)).map(({ name }) => name) : [];
  return { motto: await mottoToPrint(db, round.classId), names };
}

export const printsOfItems = (db: Db, round: RoundRow, items: readonly { id: string }[]) =>
  plannedPrints(
    db,
    items.map(({ id }) => id),
    (designs) => materialFor(db, round, designs),
  );
