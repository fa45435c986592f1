import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { cleanLine } from "@yearbook/common/rules/text";
import { HOUR, later } from "@yearbook/common/rules/durations";
import { photoSizeSchema, type PhotoSize } from "@yearbook/common/schemas/media";
import { deleteDocumentRow } from "../../models/documents";
import { enqueue, withdrawEntries } from "../../models/outbox";
import { deletePhotoRow } from "../../models/photos";
import { deleteSomeUploads, type Rows } from "../../models/steps";
import { newId } from "../../adapters/ids";
import type { Context, Services } from "../call";

export const keyOfSize = (storageKey: string, size: PhotoSize) =>
  size === "full" ? storageKey : `${storageKey}.${size}`;

/** The name as it was sent, ending in the extension of what the file really is. */
export function uploadName(sent: string, format: string, otherwise: string): string {
  const stem = cleanLine(sent).replace(/\.(docx|pdf|txt|png|jpe?g|svg|eps|ai)$/i, "");
  const short = [...stem].slice(0, MEDIA_LIMITS.documentNameLength).join("");
  return `${short || otherwise}.${format}`;
}

export const removeFiles = ({ db, now }: Context, files: readonly { storageKey: string }[]) =>
  enqueue(
    db,
    now,
    files.map(({ storageKey }) => ({ kind: "removeFile", target: storageKey })),
  );

const inAllSizes = (photos: readonly { storageKey: string }[]) =>
  photos.flatMap(({ storageKey }) =>
    photoSizeSchema.options.map((size) => ({ storageKey: keyOfSize(storageKey, size) })),
  );

export const erasePhoto = async (context: Context, id: string) =>
  removeFiles(context, inAllSizes(await deletePhotoRow(context.db, id)));

export const eraseDocument = async (context: Context, id: string) =>
  removeFiles(context, await deleteDocumentRow(context.db, id));

/** For one step of a deletion. Says how many photos or documents it erased. */
export async function eraseSomeUploads(context: Context, rows: Rows, limit: number) {
  const uploads = await deleteSomeUploads(context.db, rows, limit);
  await removeFiles(context, rows.table === "photos" ? inAllSizes(uploads) : uploads);
  return uploads.length;
}

/**
 * Stores files that delete themselves in an hour, so that a refusal or a crash leaves none behind.
 * The function returned keeps them: call it in the transaction that saves their row.
 */
export async function storeProvisionally(
  { database, files, clock }: Services,
  contents: readonly (readonly [key: string, bytes: Buffer])[],
) {
  const now = clock();
  const dueAt = later(now, HOUR);
  const removals = contents.map(
    ([target]) => ({ id: newId(), kind: "removeFile", target, dueAt }) as const,
  );
  await database.write((db) => enqueue(db, now, removals));
  for (const [key, bytes] of contents) await files.put(key, bytes);

  return async function keep({ db }: Context): Promise<void> {
    const ids = removals.map(({ id }) => id);
    const withdrawn = await withdrawEntries(db, ids);
    if (withdrawn.length < ids.length) throw new Error("An upload expired before it was saved");
  };
}
