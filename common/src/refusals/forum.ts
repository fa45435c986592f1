import type { RefusalCatalogue } from "./definition";

export const forumRefusals = {
  thread_has_replies: {
    status: 409,
    en: "Others have replied, so only an organiser can delete this thread.",
    de: "Andere haben schon geantwortet. Dieses Thema kann nur noch das Orga-Team löschen.",
  },
  too_many_posts: {
    status: 429,
    en: "You can write up to {limit} posts an hour. You can go on in {minutes} min.",
    de: "Du kannst bis zu {limit} Beiträge pro Stunde schreiben. In {minutes} Min. geht es weiter.",
  },
} satisfies RefusalCatalogue;
