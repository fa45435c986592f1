import type { RefusalCatalogue } from "./definition";

export const forumRefusals = {
  thread_has_replies: {
    status: 409,
    en: "Others have replied, so only an organiser can delete this thread.",
    de: "Andere haben schon geantwortet. Dieses Thema kann nur noch das Orga-Team löschen.",
  },
} satisfies RefusalCatalogue;
