import type * as api from "@yearbook/common/endpoints/prints";
import { PRINT_LIMITS } from "@yearbook/common/limits/prints";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { HOUR, later } from "@yearbook/common/rules/durations";
import type { PrintFile } from "@yearbook/common/schemas/prints";
import { newId } from "../../adapters/ids";
import { prepareImage } from "../../adapters/images/prepare";
import { originalFormatOf } from "../../adapters/originals";
import { countRecords } from "../../models/classes";
import type { MemberKey } from "../../models/members";
import * as files from "../../models/prints/printFiles";
import { setTimer } from "../../models/timers";
import {
  found,
  type Context,
  type MemberContext,
  type SlowCall,
  type SlowController,
} from "../call";
import { keyOfSize, removeFiles, storeProvisionally, uploadName } from "../media/storage";
import { requireRoomToStore } from "../room";

export const UNUSED_TIMER = "unusedPrintFile";

type Prepared = Pick<PrintFile, "kind" | "format" | "width" | "height"> & {
  full: Buffer;
  preview?: Buffer;
};

async function requireRoom(context: MemberContext, bytes?: number): Promise<void> {
  await requireRoomToStore(context, bytes);
  const limit = PRINT_LIMITS.picturesAndOriginalsPerClass;
  if ((await countRecords(context.db, "printFiles", context.classId)) >= limit) {
    throw new Refusal("too_many_print_files", { limit });
  }
}

async function receive(
  call: SlowCall<typeof api.uploadPrintPicture | typeof api.uploadPrintOriginal>,
  prepare: (bytes: Buffer, name: string) => Prepared | Promise<Prepared>,
): Promise<PrintFile> {
  const { classId, userId: uploaderId, file, body } = call;
  await requireRoom(call);
  const id = newId();
  const storageKey = `${classId}/${id}`;
  const sentName = body.name ?? file.name;
  const { keep, ...facts } = await file.use(async (bytes) => {
    const { full, preview, ...facts } = await prepare(bytes, sentName);
    const contents: [string, Buffer][] = [[storageKey, full]];
    if (preview) contents.push([keyOfSize(storageKey, "preview"), preview]);
    return {
      ...facts,
      byteSize: full.length,
      keep: await storeProvisionally(call.services, contents),
    };
  });
  const name = uploadName(sentName, facts.format, facts.kind);
  return call.write(async (context) => {
    await requireRoom(context, facts.byteSize);
    const waitsUntil = later(context.now, PRINT_LIMITS.unusedFileHours * HOUR);
    const row = { id, classId, uploaderId, name, storageKey, waitsUntil, ...facts };
    await files.insertPrintFile(context.db, row);
    await setTimer(context.db, { classId, kind: UNUSED_TIMER, subjectId: id, dueAt: waitsUntil });
    await keep(context);
    return row;
  });
}

export const uploadPrintPicture: SlowController<typeof api.uploadPrintPicture> = (call) =>
  receive(call, async (bytes) => {
    const { sizes, ...picture } = await prepareImage(bytes, "printPicture");
    return { kind: "picture", ...picture, ...sizes };
  });

export const uploadPrintOriginal: SlowController<typeof api.uploadPrintOriginal> = (call) =>
  receive(call, (full, name) => ({
    kind: "original",
    format: originalFormatOf(full, name),
    width: 0,
    height: 0,
    full,
  }));

export const rereadPrintFile = async ({ db }: Context, id = "") => files.printFileById(db, id);

export const getPrintPreviewPicture: SlowController<typeof api.getPrintPreviewPicture> = async (
  call,
) => {
  const { kind, name, format, storageKey } = found(
    await files.printFileById(call.db, call.params.id),
  );
  if (kind !== "picture") throw new Refusal("not_found");
  const body = await call.services.files.open(keyOfSize(storageKey, "preview"));
  return { fileName: name, body, contentType: `image/${format}`, inline: true };
};

export const getPrintFile: SlowController<typeof api.getPrintFile> = async (call) => {
  const { name, byteSize, storageKey } = found(await files.printFileById(call.db, call.params.id));
  return { fileName: name, body: await call.services.files.open(storageKey), size: byteSize };
};

/** Checks a file that a print is about to get. From then on it lasts as long as some print has it. */
export async function takeUpFile(
  { db, classId }: MemberContext,
  kind: PrintFile["kind"],
  id?: string | null,
) {
  if (!id) return null;
  const file = await files.printFileById(db, id);
  if (file?.classId !== classId || file.kind !== kind) throw new Refusal("unknown_print_file");
  await files.endWaiting(db, { id });
  return id;
}

const removeStored = (context: Context, rows: readonly files.PrintFileRow[]) =>
  removeFiles(
    context,
    rows.flatMap(({ kind, storageKey }) => [
      { storageKey },
      ...(kind === "picture" ? [{ storageKey: keyOfSize(storageKey, "preview") }] : []),
    ]),
  );

/** For after whatever deletes prints. */
export const eraseSpareFiles = async (context: Context, classId: string) =>
  removeStored(context, await files.deleteSpareFiles(context.db, classId, context.now));

/** What is on a print stays, since the class has ordered it. */
export async function eraseUnusedFilesOf(
  context: Context,
  { classId, userId }: MemberKey,
): Promise<void> {
  await files.endWaiting(context.db, { classId, uploaderId: userId });
  await eraseSpareFiles(context, classId);
}

export const eraseFilesOfClass = async (context: Context, classId: string) =>
  removeStored(context, await files.printFilesOf(context.db, classId));
