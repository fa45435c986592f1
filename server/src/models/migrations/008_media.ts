import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, maybeOwnedBy, ownedBy, required } from "./columns";

const uploadTable = (db: Db, name: string) =>
  classRecordTable(db, name)
    .addColumn("uploaderId", "text", ownedBy("users"))
    .addColumn("storageKey", "text", required)
    .addColumn("byteSize", "integer", required)
    .addColumn("format", "text", required);

export async function createMedia(db: Db): Promise<void> {
  await classRecordTable(db, "albums")
    .addColumn("name", "text", required)
    .addColumn("createdBy", "text", linkedTo("users"))
    .execute();
  await addIndex(db, "albums", "classId");
  await addIndex(db, "albums", "createdBy");

  await uploadTable(db, "photos")
    .addColumn("albumId", "text", maybeOwnedBy("albums"))
    .addColumn("uploadKey", "text")
    .addColumn("width", "integer", required)
    .addColumn("height", "integer", required)
    .addUniqueConstraint("photos_once", ["uploaderId", "uploadKey"])
    .execute();
  await addIndex(db, "photos", "classId");
  await addIndex(db, "photos", "albumId", "id");

  await uploadTable(db, "files")
    .addColumn("name", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await addIndex(db, "files", "classId");
  await addIndex(db, "files", "uploaderId");

  await classRecordTable(db, "texts")
    .addColumn("authorId", "text", linkedTo("users"))
    .addColumn("title", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("body", "text")
    .addColumn("fileId", "text", linkedTo("files"))
    .addColumn("updatedAt", "text", required)
    .execute();
  await addIndex(db, "texts", "classId");
  await addIndex(db, "texts", "authorId");
  await addIndex(db, "texts", "fileId");
}
