import type { DocumentFormat, PhotoFormat, TextKind } from "@yearbook/common/schemas/media";

/** What a row knows of its file in the store. */
export interface StoredFile {
  storageKey: string;
  byteSize: number;
}

export interface MediaTables {
  albums: { id: string; classId: string; name: string; createdBy: string | null };
  /** A row exists only once its photo is stored whole. It is in an album or on a profile. */
  photos: StoredFile & {
    id: string;
    classId: string;
    albumId: string | null;
    profileId: string | null;
    uploaderId: string;
    format: PhotoFormat;
    width: number;
    height: number;
  };
  files: StoredFile & {
    id: string;
    classId: string;
    uploaderId: string;
    name: string;
    format: DocumentFormat;
    createdAt: string;
  };
  texts: {
    id: string;
    classId: string;
    authorId: string | null;
    title: string;
    kind: TextKind;
    body: string | null;
    fileId: string | null;
    updatedAt: string;
  };
}
