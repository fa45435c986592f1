import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

const albumsWithCounts = (db: Db, reader?: MemberKey) =>
  db
    .selectFrom("albums")
    .leftJoin("photos", (join) =>
      join.onRef("photos.albumId", "=", "albums.id").on(isUnblocked(reader, "photos.uploaderId")),
    )
    .selectAll("albums")
    .select(({ fn }) => [
      fn.count<number>("photos.id").as("photoCount"),
      fn.min<string | null>("photos.id").as("coverPhotoId"),
    ])
    .groupBy("albums.id");

export const albumsOf = (db: Db, classId: string, reader?: MemberKey) =>
  albumsWithCounts(db, reader)
    .where("albums.classId", "=", classId)
    .where(isUnblocked(reader, "albums.createdBy"))
    .orderBy("albums.id", "desc")
    .execute();

export const albumById = (db: Db, id: string, reader?: MemberKey) =>
  albumsWithCounts(db, reader).where("albums.id", "=", id).executeTakeFirst();

export const insertAlbum = (db: Db, row: Tables["albums"]) =>
  db.insertInto("albums").values(row).execute();

export const setAlbumName = (db: Db, id: string, name: string) =>
  db.updateTable("albums").set({ name }).where("id", "=", id).execute();

export const deleteAlbumRow = (db: Db, id: string) =>
  db.deleteFrom("albums").where("id", "=", id).execute();
