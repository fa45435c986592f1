import type * as api from "@yearbook/common/endpoints/media";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { HOUR, later } from "@yearbook/common/rules/durations";
import { DOCUMENT_FORMATS } from "@yearbook/common/schemas/media";
import { documentFormatOf } from "../../adapters/documents";
import { newId } from "../../adapters/ids";
import { documentById, insertDocument, unusedDocumentsOf } from "../../models/documents";
import type { Tables } from "../../models/tables";
import { setTimer, type Timer } from "../../models/timers";
import { found } from "../call";
import type { Context, Controller, MemberContext, SlowController } from "../call";
import { requireRoomToStore } from "../room";
import { eraseDocument, storeProvisionally, uploadName } from "./storage";

export const UNUSED_TIMER = "unusedDocument";

async function requireRoom(context: MemberContext, bytes?: number): Promise<void> {
  const { db, userId } = context;
  await requireRoomToStore(context, bytes);
  const limit = MEDIA_LIMITS.unusedDocumentsPerPerson;
  if ((await unusedDocumentsOf(db, userId)).length >= limit) {
    throw new Refusal("too_many_unused_documents", { limit });
  }
}

export const uploadDocument: SlowController<typeof api.uploadDocument> = async (call) => {
  const { classId, userId, file } = call;
  await requireRoom(call);
  const id = newId();
  const storageKey = `${classId}/${id}`;
  const { keep, ...facts } = await file.use(async (bytes) => ({
    format: await documentFormatOf(bytes),
    byteSize: bytes.length,
    keep: await storeProvisionally(call.services, [[storageKey, bytes]]),
  }));
  const name = uploadName(call.body.name ?? file.name, facts.format, "document");
  const document = { id, classId, uploaderId: userId, storageKey, name, ...facts };
  return call.write(async (context) => {
    await requireRoom(context, facts.byteSize);
    await insertDocument(context.db, { ...document, createdAt: context.now });
    const dueAt = later(context.now, MEDIA_LIMITS.unusedDocumentHours * HOUR);
    await setTimer(context.db, { classId, kind: UNUSED_TIMER, subjectId: id, dueAt });
    await keep(context);
    return document;
  });
};

export const rereadDocument = async ({ db }: Context, id = "") => documentById(db, id);

export const documentDownload = async ({ services }: Context, document: Tables["files"]) => ({
  fileName: document.name,
  body: await services.files.open(document.storageKey),
  size: document.byteSize,
  contentType: DOCUMENT_FORMATS[document.format],
});

export const getDocumentFile: Controller<typeof api.getDocumentFile> = async (call) => {
  const document = found(await documentById(call.db, call.params.id));
  if (!document.textId && document.uploaderId !== call.userId) throw new Refusal("not_found");
  return documentDownload(call, document);
};

export async function eraseIfUnused(context: Context, { subjectId: id }: Timer): Promise<void> {
  const document = await documentById(context.db, id);
  if (document && !document.textId) await eraseDocument(context, id);
}
