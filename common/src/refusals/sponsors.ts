import type { RefusalCatalogue } from "./definition";

export const sponsorsRefusals = {
  too_many_sponsors: {
    status: 409,
    en: "A class can list {limit} sponsors. Delete one to add another.",
    de: "Ein Jahrgang kann {limit} Sponsoren führen. Lösche einen, um Platz zu schaffen.",
  },
} satisfies RefusalCatalogue;
