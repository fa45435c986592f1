import { GENERAL_LIMITS } from "@yearbook/common/limits/general";
import { Refusal } from "@yearbook/common/refusals/refusal";
import type { Likes } from "@yearbook/common/schemas/likes";
import { sql } from "kysely";
import type { ClassRecordTable } from "./classes";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export interface LikeRow {
  subjectId: string;
  userId: string;
}

type LikeTable = {
  [Name in keyof Tables]: Tables[Name] extends LikeRow ? Name : never;
}[keyof Tables];

const asLikes = (row?: { likeCount: number; mine: number | null }): Likes => ({
  likeCount: row?.likeCount ?? 0,
  liked: row?.mine === 1,
});

/** The likes on one kind of record. `createLikeTable` makes their table. */
export function likesOn(likeTable: LikeTable, subjectTable: ClassRecordTable) {
  // Every such pair of tables has the columns that these queries name.
  const table = likeTable as "ideaLikes";
  const subjects = subjectTable as "ideas";

  const tally = (db: Db, userId: string) =>
    db
      .selectFrom(table)
      .select(({ fn, selectFrom }) => [
        "subjectId",
        fn.countAll<number>().as("likeCount"),
        selectFrom(`${table} as own`)
          .select(fn.countAll<number>().as("count"))
          .whereRef("own.subjectId", "=", `${table}.subjectId`)
          .where("own.userId", "=", userId)
          .as("mine"),
      ])
      .groupBy("subjectId");
  const ofSubject = prepared((db, { subjectId, userId }: LikeRow) =>
    tally(db, userId).where("subjectId", "=", subjectId),
  );
  const ofClass = prepared((db, { classId, userId }: MemberKey) =>
    tally(db, userId).where(
      "subjectId",
      "in",
      db.selectFrom(subjects).select("id").where("classId", "=", classId),
    ),
  );
  const countInClassOf = prepared((db, { subjectId }: Pick<LikeRow, "subjectId">) =>
    db
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .where(
        "subjectId",
        "in",
        db
          .selectFrom(subjects)
          .select("id")
          .where(
            "classId",
            "=",
            db.selectFrom(subjects).select("classId").where("id", "=", subjectId),
          ),
      ),
  );
  const add = prepared((db, { subjectId, userId }: LikeRow) =>
    db
      .insertInto(table)
      .values({ subjectId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .returning("userId"),
  );
  const remove = prepared((db, { subjectId, userId }: LikeRow) =>
    db.deleteFrom(table).where("subjectId", "=", subjectId).where("userId", "=", userId),
  );

  async function requireWithinLimit(db: Db, like: Pick<LikeRow, "subjectId">): Promise<void> {
    const limit = GENERAL_LIMITS.likesPerClass;
    const [{ count } = { count: 0 }] = await countInClassOf(db, like);
    if (count > limit) throw new Refusal("too_many_likes", { limit });
  }

  const of = async (db: Db, like: LikeRow) => asLikes((await ofSubject(db, like))[0]);
  const clear = (db: Db, subjectId: string) =>
    db.deleteFrom(table).where("subjectId", "=", subjectId).execute();

  return {
    of,
    clear,
    /** The likes of all of a class's records, in one query. */
    async lookup(db: Db, member: MemberKey): Promise<(subjectId: string) => Likes> {
      const rows = new Map((await ofClass(db, member)).map((row) => [row.subjectId, row]));
      return (subjectId) => asLikes(rows.get(subjectId));
    },
    /** Repeating it changes nothing. */
    async set(db: Db, like: LikeRow, liked: boolean): Promise<Likes> {
      if (!liked) await remove(db, like);
      else if ((await add(db, like)).length > 0) await requireWithinLimit(db, like);
      return of(db, like);
    },
    /** Someone who liked both records counts once. */
    async copy(db: Db, fromId: string, toId: string): Promise<void> {
      const likers = db
        .selectFrom(table)
        .select([sql.val(toId).as("subjectId"), "userId"])
        .where("subjectId", "=", fromId);
      await db
        .insertInto(table)
        .columns(["subjectId", "userId"])
        .expression(likers)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await requireWithinLimit(db, { subjectId: toId });
    },
  };
}
