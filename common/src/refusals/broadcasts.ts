import type { RefusalCatalogue } from "./definition";

export const broadcastsRefusals = {
  broadcast_limit: {
    status: 429,
    en: "A class can send {limit} broadcasts a day. Try again after midnight, in {hours} h {restMinutes} min.",
    de: "Ein Jahrgang kann {limit} Rundnachrichten am Tag senden. Versuche es nach Mitternacht wieder, in {hours} Std. {restMinutes} Min.",
  },
} satisfies RefusalCatalogue;
