import type { Answers } from "@yearbook/common/schemas/profiles";
import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import { inPages } from "./database/paging";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type ProfileRow = Omit<Tables["profiles"], "answers"> & { answers: Answers };

const decode = (row: Tables["profiles"]): ProfileRow => ({
  ...row,
  answers: JSON.parse(row.answers),
});

export async function profileWhere(db: Db, scope: { id: string } | MemberKey) {
  const row = await db
    .selectFrom("profiles")
    .selectAll()
    .where((profile) => profile.and(scope))
    .executeTakeFirst();
  return row && decode(row);
}

const submitted = (db: Db, classId: string) =>
  db.selectFrom("profiles").where("classId", "=", classId).where("status", "=", "submitted");

export const submittedProfilesOf = async (db: Db, classId: string) =>
  (await inPages(100, "id", submitted(db, classId).selectAll())).map(decode);

export const profileCardsOf = (db: Db, classId: string, reader?: MemberKey) =>
  inPages(
    300,
    "id",
    submitted(db, classId)
      .where(isUnblocked(reader, "profiles.userId"))
      .select(({ selectFrom }) => [
        "id",
        "userId",
        selectFrom("photos")
          .select(({ fn }) => fn.min("photos.id").as("id"))
          .whereRef("photos.profileId", "=", "profiles.id")
          .as("photoId"),
        selectFrom("comments")
          .select(({ fn }) => fn.countAll<number>().as("count"))
          .whereRef("comments.profileId", "=", "profiles.id")
          .where(isUnblocked(reader, "comments.authorId"))
          .$asScalar()
          .as("commentCount"),
      ]),
  );

export function saveProfile(db: Db, profile: ProfileRow) {
  const row = { ...profile, answers: JSON.stringify(profile.answers) };
  const { answers, status, updatedAt } = row;
  return db
    .insertInto("profiles")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ answers, status, updatedAt }))
    .execute();
}

export const deleteProfileRow = (db: Db, id: string) =>
  db.deleteFrom("profiles").where("id", "=", id).execute();
