import { classById, type ClassRow } from "../models/classes";
import { classMotto } from "../models/classMotto";
import type { Db } from "../models/database/database";
import type { Motto } from "../artwork/recipe";
import type { PlacedRound } from "./rounds";

/** What a round's prints and the printer's files take from its class. */
export type PrintedWith = Pick<ClassRow, "school" | "label"> & { motto: Motto };

export async function classAsItIs(db: Db, classId: string): Promise<PrintedWith> {
  const { school, label, year } = await classById(db, classId);
  const { text = "", subline = "" } = (await classMotto(db, classId)) ?? {};
  return { school, label, motto: { text, subline, year } };
}

/** The newest round follows its class. An earlier one stays as it went to the printer. */
export const printedWithOf = async (db: Db, round: PlacedRound): Promise<PrintedWith> =>
  round.printedWith && !round.newest
    ? (JSON.parse(round.printedWith) as PrintedWith)
    : classAsItIs(db, round.classId);
