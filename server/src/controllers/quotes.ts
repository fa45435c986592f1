import type * as api from "@yearbook/common/endpoints/quotes";
import { QUOTE_LIMITS } from "@yearbook/common/limits/quotes";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sortLiked } from "@yearbook/common/rules/likes";
import { newId } from "../adapters/ids";
import { countRecords } from "../models/classes";
import { deleteQuoteRow, insertQuote, quoteById, quoteLikes, quotesOf } from "../models/quotes";
import { found, requireAuthorOrOrganiser, type Controller } from "./call";

const NO_LIKES = { likeCount: 0, liked: false };

export const listQuotes: Controller<typeof api.listQuotes> = async (call) => ({
  items: sortLiked(await quotesOf(call.db, call.classId, call), call.query.sort),
});

export const getQuote: Controller<typeof api.getQuote> = async ({ db, params, userId }) => ({
  ...found(await quoteById(db, params.id)),
  ...(await quoteLikes.of(db, { subjectId: params.id, userId })),
});

export const createQuote: Controller<typeof api.createQuote> = async (call) => {
  const { db, classId, userId: authorId, now: createdAt, body } = call;
  const limit = QUOTE_LIMITS.perClass;
  if ((await countRecords(db, "quotes", classId)) >= limit) {
    throw new Refusal("too_many_quotes", { limit });
  }
  const quote = {
    id: newId(),
    classId,
    authorId,
    createdAt,
    ...body,
    subject: body.subject || null,
  };
  await insertQuote(db, quote);
  return { ...quote, ...NO_LIKES };
};

export const deleteQuote: Controller<typeof api.deleteQuote> = async (call) => {
  const quote = found(await quoteById(call.db, call.params.id));
  requireAuthorOrOrganiser(call, quote.authorId);
  await deleteQuoteRow(call.db, quote.id);
};

export const setQuoteLike =
  (liked: boolean): Controller<typeof api.likeQuote | typeof api.unlikeQuote> =>
  async ({ db, params, userId }) => {
    const { id: subjectId } = found(await quoteById(db, params.id));
    return quoteLikes.set(db, { subjectId, userId }, liked);
  };
