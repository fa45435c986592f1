import type { LikeOrder } from "@yearbook/common/rules/likes";
import type { StackScreens } from "../stackScreen";

export type QuotesParams = { Quotes: { sort?: LikeOrder } | undefined; NewQuote: undefined };

export const quotesScreens: StackScreens<QuotesParams> = {
  Quotes: {
    path: "/app/quotes",
    title: { en: "Quotes", de: "Zitate" },
    access: "member",
    load: () => import("../../screens/quotes/QuotesScreen"),
  },
  NewQuote: {
    path: "/app/quotes/new",
    title: { en: "New quote", de: "Neues Zitat" },
    access: "member",
    load: () => import("../../screens/quotes/NewQuoteScreen"),
  },
};
