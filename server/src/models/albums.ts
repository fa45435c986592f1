import type { Db } from "./database/database";
import type { Tables } from "./tables";

const albumsWithCounts = (db: Db) =>
  db
    .selectFrom("albums")
    .leftJoin("photos", "photos.albumId", "albums.id")
    .selectAll("albums")
    .select(({ fn }) => [
      fn.count<number>("photos.id").as("photoCount"),
      fn.min<string | null>("photos.id").as("coverPhotoId"),
    ])
    .groupBy("albums.id");

export const albumsOf = (db: Db, classId: string) =>
  albumsWithCounts(db).where("albums.classId", "=", classId).orderBy("albums.id", "desc").execute();

export const albumById = (db: Db, id: string) =>
  albumsWithCounts(db).where("albums.id", "=", id).executeTakeFirst();

export const insertAlbum = (db: Db, row: Tables["albums"]) =>
  db.insertInto("albums").values(row).execute();

export const setAlbumName = (db: Db, id: string, name: string) =>
  db.updateTable("albums").set({ name }).where("id", "=", id).execute();

export const deleteAlbumRow = (db: Db, id: string) =>
  db.deleteFrom("albums").where("id", "=", id).execute();
