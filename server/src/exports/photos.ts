import { groupBy } from "@yearbook/common/rules/arrays";
import { PHOTO_FORMATS } from "@yearbook/common/schemas/media";
import type { Db } from "../models/database/database";
import { photosOfClass, type PhotoRow } from "../models/photos";
import type { Folder } from "./folder";

/** Looks up the photos of an album or a profile, in the order of uploading. */
export async function photoLookup(db: Db, classId: string, owner: "albumId" | "profileId") {
  const groups = groupBy(await photosOfClass(db, classId, owner), (photo) => photo[owner]);
  return (id: string): PhotoRow[] => groups.get(id) ?? [];
}

/** Numbers the photo so that its folder sorts in order. Returns its path in the ZIP. */
export function addPhoto(folder: Folder, photo: PhotoRow, index: number, count: number): string {
  const number = String(index + 1).padStart(String(count).length, "0");
  return folder.addFile(`${number}.${PHOTO_FORMATS[photo.format].extension}`, {
    storageKey: photo.storageKey,
    bytes: photo.byteSize,
  });
}
