import type { Likes } from "@yearbook/common/schemas/likes";
import type { Quote } from "@yearbook/common/schemas/quotes";
import type { LikeRow } from "../likes";

export interface QuotesTables {
  quotes: Omit<Quote, keyof Likes>;
  quoteLikes: LikeRow;
}
