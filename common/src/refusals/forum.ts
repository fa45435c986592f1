import type { RefusalCatalogue } from "./definition";

export const forumRefusals = {
  thread_has_replies: {
    status: 409,
    en: "Others have replied, so only an organiser can delete this thread.",
    de: "Andere haben schon geantwortet. Dieses Thema kann nur noch das Orga-Team löschen.",
  },
  too_many_own_threads: {
    status: 409,
    en: "You can start at most {limit} threads. Delete one of yours first.",
    de: "Du kannst höchstens {limit} Themen eröffnen. Lösche zuerst eins von deinen.",
  },
  too_many_threads: {
    status: 409,
    en: "A forum holds at most {limit} threads. An organiser can delete old ones.",
    de: "In ein Forum passen höchstens {limit} Themen. Das Orga-Team kann alte löschen.",
  },
  too_many_own_posts: {
    status: 409,
    en: "You can write at most {limit} posts. Delete some of yours first.",
    de: "Du kannst höchstens {limit} Beiträge schreiben. Lösche zuerst einige von deinen.",
  },
  too_many_posts: {
    status: 409,
    en: "A forum holds at most {limit} posts. An organiser can delete old threads.",
    de: "In ein Forum passen höchstens {limit} Beiträge. Das Orga-Team kann alte Themen löschen.",
  },
} satisfies RefusalCatalogue;
