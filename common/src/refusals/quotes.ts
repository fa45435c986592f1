import type { RefusalCatalogue } from "./definition";

export const quotesRefusals = {
  too_many_quotes: {
    status: 409,
    en: "A class can collect {limit} quotes. Delete one to add another.",
    de: "Ein Jahrgang kann {limit} Zitate sammeln. Lösche eins, um Platz zu schaffen.",
  },
} satisfies RefusalCatalogue;
