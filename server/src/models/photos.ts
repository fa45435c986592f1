import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type PhotoRow = Tables["photos"];

/** Picks photos by what they belong to. */
type PhotoScope = Partial<
  Record<"id" | "classId" | "albumId" | "profileId" | "uploaderId", string>
>;

export const photoById = prepared((db, { id }: { id: string }) =>
  db.selectFrom("photos").selectAll().where("id", "=", id),
);

/** In the order of uploading. */
export const photosIn = (db: Db, scope: PhotoScope, reader?: MemberKey) =>
  db
    .selectFrom("photos")
    .select(["id", "uploaderId", "width", "height"])
    .where((row) => row.and(scope))
    .where(isUnblocked(reader, "photos.uploaderId"))
    .orderBy("id")
    .execute();

/** All of a class's album photos or profile photos, in the order of uploading. */
export const photosOfClass = (db: Db, classId: string, owner: "albumId" | "profileId") =>
  db
    .selectFrom("photos")
    .selectAll()
    .where("classId", "=", classId)
    .where(owner, "is not", null)
    .orderBy("id")
    .execute();

export const insertPhoto = (db: Db, row: PhotoRow) => db.insertInto("photos").values(row).execute();

export const deletePhotoRow = (db: Db, id: string) =>
  db.deleteFrom("photos").where("id", "=", id).returning("storageKey").execute();
