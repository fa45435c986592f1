import { rosterOf } from "../models/clothing/roster";
import { keyOf, type RoundRow } from "../models/clothing/rounds";
import type { Db } from "../models/database/database";

/** By surname: every member who has not declined, whether they ordered or not. */
export const backPrintsOf = async (db: Db, round: RoundRow) =>
  (await rosterOf(db, keyOf(round))).flatMap(({ surname, firstName, backPrintName }) =>
    backPrintName ? [{ surname, firstName, name: backPrintName }] : [],
  );
