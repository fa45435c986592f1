import type { RefusalCatalogue } from "./definition";

export const reportsRefusals = {
  about_oneself: {
    status: 409,
    en: "You cannot report or block yourself.",
    de: "Du kannst dich nicht selbst melden oder blockieren.",
  },
  too_many_reports: {
    status: 409,
    en: "{limit} of your reports are still open. You can send more once they have been dealt with.",
    de: "{limit} deiner Meldungen sind noch offen. Sobald sie bearbeitet sind, kannst du weitere senden.",
  },
  nobody_takes_report: {
    status: 409,
    en: "This is about the class's only organiser, and this server names nobody else to look at it. You can block them, or tell a teacher.",
    de: "Das betrifft die einzige Person im Orga-Team, und auf diesem Server kann sonst niemand die Meldung prüfen. Du kannst die Person blockieren oder dich an eine Lehrkraft wenden.",
  },
} satisfies RefusalCatalogue;
