import * as api from "@yearbook/common/endpoints/quotes";
import * as quotes from "../controllers/quotes";
import { route, type Feature } from "./route";

const liking = { record: "quotes", lock: "shared" } as const;

export const quotesFeature: Feature = {
  routes: [
    route(api.listQuotes, quotes.listQuotes),
    route(api.createQuote, quotes.createQuote),
    route(api.getQuote, quotes.getQuote, { record: "quotes" }),
    route(api.deleteQuote, quotes.deleteQuote, { record: "quotes" }),
    route(api.likeQuote, quotes.setQuoteLike(true), liking),
    route(api.unlikeQuote, quotes.setQuoteLike(false), liking),
  ],
};
