import type { Wordings } from "./frame";

// Neither says what or who was reported, since a locked phone shows a push to anyone.

export const reportsArrived: Wordings = {
  en: {
    subject: "Something was reported",
    body: "There are new reports in your class. Please look at them soon.",
  },
  de: {
    subject: "Es wurde etwas gemeldet",
    body: "In eurem Jahrgang gibt es neue Meldungen. Bitte schaut sie euch bald an.",
  },
};

/** An operator need not have signed in yet, so their language is not known. */
export const reportsForOperator = (link: string) => ({
  subject: "New report / Neue Meldung",
  text: `There is a new report about a class's organiser.
Es gibt eine neue Meldung über jemanden aus einem Orga-Team.

${link}
`,
});
