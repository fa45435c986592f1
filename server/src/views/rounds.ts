import { Refusal } from "@yearbook/common/refusals/refusal";
import { roundsOf, type RoundRow } from "../models/clothing/rounds";
import type { Db } from "../models/database/database";

export type PlacedRound = RoundRow & { newest: boolean };

/** Newest first. */
export const placedRoundsOf = async (db: Db, classId: string): Promise<PlacedRound[]> =>
  (await roundsOf(db, { classId })).map((row, index) =>
    Object.assign(row, { newest: index === 0 }),
  );

/** The class's round with this id, or else its newest. */
export async function roundOf(db: Db, classId: string, roundId?: string): Promise<PlacedRound> {
  const round = (await placedRoundsOf(db, classId)).find(({ id }) => id === (roundId ?? id));
  if (!round) throw new Refusal("unknown_round");
  return round;
}
