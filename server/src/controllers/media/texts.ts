import type * as api from "@yearbook/common/endpoints/media";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { newId } from "../../adapters/ids";
import { countRecords } from "../../models/classes";
import { documentById } from "../../models/documents";
import { nameLookup, shownName } from "../../models/members";
import {
  changeText,
  deleteTextRow,
  insertText,
  textById,
  textSummariesOf,
  type TextRow,
} from "../../models/texts";
import { found, requireAuthor, requireAuthorOrOrganiser } from "../call";
import type { Controller, MemberContext } from "../call";
import { eraseDocument } from "./storage";

async function shownText({ db, classId }: MemberContext, id: string) {
  const text = found(await textById(db, id));
  return { ...text, authorName: await shownName(db, classId, text.authorId) };
}

async function requireContent(
  { db, classId, userId }: MemberContext,
  { id, body, fileId }: Pick<TextRow, "id" | "body" | "fileId">,
): Promise<void> {
  if (!body && !fileId) throw new Refusal("text_is_empty");
  if (!fileId) return;
  const document = await documentById(db, fileId);
  const isOwn = document?.classId === classId && document.uploaderId === userId;
  if (!isOwn || (document.textId ?? id) !== id) throw new Refusal("unknown_document");
}

export const listTexts: Controller<typeof api.listTexts> = async (call) => {
  const nameOf = await nameLookup(call.db, call.classId);
  const texts = await textSummariesOf(call.db, call);
  return { items: texts.map((text) => ({ ...text, authorName: nameOf(text.authorId) })) };
};

export const getText: Controller<typeof api.getText> = (call) => shownText(call, call.params.id);

export const createText: Controller<typeof api.createText> = async (call) => {
  const { db, classId, userId, now } = call;
  const { title, kind, body, fileId = null } = call.body;
  const limit = MEDIA_LIMITS.textsPerClass;
  if ((await countRecords(db, "texts", classId)) >= limit)
    throw new Refusal("too_many_texts", { limit });
  const text = { id: newId(), title, kind, body: body || null, fileId };
  await requireContent(call, text);
  await insertText(db, { ...text, classId, authorId: userId, updatedAt: now });
  return shownText(call, text.id);
};

export const updateText: Controller<typeof api.updateText> = async (call) => {
  const before = found(await textById(call.db, call.params.id));
  requireAuthor(call, before.authorId);
  const { id, title, kind, body, fileId } = { ...before, ...call.body };
  await requireContent(call, { id, body, fileId });
  await changeText(call.db, id, { title, kind, body: body || null, fileId, updatedAt: call.now });
  if (before.fileId && before.fileId !== fileId) await eraseDocument(call, before.fileId);
  return shownText(call, id);
};

export const deleteText: Controller<typeof api.deleteText> = async (call) => {
  const { id, authorId, fileId } = found(await textById(call.db, call.params.id));
  requireAuthorOrOrganiser(call, authorId);
  await deleteTextRow(call.db, id);
  if (fileId) await eraseDocument(call, fileId);
};
