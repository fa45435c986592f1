import { compareNames } from "@yearbook/common/rules/names";
import type { ParticipationState } from "@yearbook/common/schemas/orders";
import type { Db } from "../database/database";
import type { Tables } from "../tables";
import { prepared } from "../database/prepared";
import { membersOf } from "../members";
import type { RoundKey } from "./rounds";

type ParticipationRow = Tables["participations"];
type ParticipationKey = Pick<ParticipationRow, "roundId" | "userId">;

function participationsIn(db: Db, { classId, roundId }: RoundKey) {
  return db
    .selectFrom("memberships")
    .leftJoin("participations", (join) =>
      join
        .on("participations.roundId", "=", roundId)
        .onRef("participations.userId", "=", "memberships.userId"),
    )
    .select(({ selectFrom }) => [
      "memberships.userId",
      "notOrdering",
      selectFrom("orders")
        .select("orders.id")
        .whereRef("orders.userId", "=", "memberships.userId")
        .whereRef("orders.classId", "=", "memberships.classId")
        .where("status", "=", "active")
        .where((order) =>
          order.exists(
            order
              .selectFrom("clothingItems")
              .select("id")
              .whereRef("clothingItems.id", "=", "orders.itemId")
              .where("clothingItems.roundId", "=", roundId),
          ),
        )
        .limit(1)
        .as("someOrderId"),
    ])
    .where("memberships.classId", "=", classId);
}

const participationRows = prepared((db, key: RoundKey & ParticipationKey) =>
  participationsIn(db, key).where("memberships.userId", "=", key.userId),
);

function toParticipation(row: Awaited<ReturnType<typeof participationRows>>[number]) {
  const unordered = row.notOrdering ? "notOrdering" : "noAnswer";
  const state: ParticipationState = row.someOrderId ? "ordered" : unordered;
  return { state };
}

export const participationOf = async (db: Db, key: RoundKey & ParticipationKey) =>
  (await participationRows(db, key)).map(toParticipation)[0];

/** Every active member by surname, with their participation. */
export async function rosterOf(db: Db, round: RoundKey) {
  const participations = new Map(
    (await participationsIn(db, round).execute()).map((row) => [row.userId, toParticipation(row)]),
  );
  return (await membersOf(db, round.classId)).sort(compareNames).flatMap((member) => {
    const participation = participations.get(member.userId);
    return participation && !member.removed ? [Object.assign(member, participation)] : [];
  });
}

export const saveParticipation = (
  db: Db,
  { roundId, userId }: ParticipationKey,
  change: Partial<ParticipationRow>,
) =>
  db
    .insertInto("participations")
    .values({ roundId, userId, notOrdering: 0, ...change })
    .onConflict((conflict) =>
      conflict.columns(["roundId", "userId"]).doUpdateSet({ userId, ...change }),
    )
    .execute();

export const takeBackNotOrdering = prepared((db, { roundId, userId }: ParticipationKey) =>
  db
    .updateTable("participations")
    .set({ notOrdering: 0 })
    .where("roundId", "=", roundId)
    .where("userId", "=", userId)
    .where("notOrdering", "=", 1),
);
