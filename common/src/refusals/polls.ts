import type { RefusalCatalogue } from "./definition";

export const pollsRefusals = {
  poll_not_open: {
    status: 409,
    en: "This poll has not been opened yet.",
    de: "Diese Umfrage ist noch nicht geöffnet.",
  },
  poll_closed: { status: 409, en: "Voting has closed.", de: "Die Abstimmung ist beendet." },
  poll_not_closed: {
    status: 409,
    en: "The counts stay secret until voting has closed.",
    de: "Die Stimmen bleiben geheim, bis die Abstimmung beendet ist.",
  },
  poll_has_votes: {
    status: 409,
    en: "Someone has voted already, so the questions have to stay as they are.",
    de: "Es hat schon jemand abgestimmt, deshalb müssen die Fragen so bleiben.",
  },
  closing_time_passed: {
    status: 400,
    en: "The closing time must lie in the future.",
    de: "Das Ende der Abstimmung muss in der Zukunft liegen.",
  },
  unknown_question: {
    status: 400,
    en: "One of these questions is not in this poll, or has been changed. Please check your picks.",
    de: "Eine dieser Fragen gehört nicht zur Umfrage oder wurde geändert. Bitte prüfe deine Auswahl.",
  },
  self_nomination: {
    status: 409,
    en: "You cannot vote for yourself.",
    de: "Du kannst nicht für dich selbst stimmen.",
  },
  too_many_polls: {
    status: 409,
    en: "A class can have up to {limit} polls. Delete one first.",
    de: "Ein Jahrgang kann bis zu {limit} Umfragen haben. Lösche zuerst eine.",
  },
  secret_mismatch: {
    status: 503,
    en: "This vote was opened with another server secret, so your vote was not saved. Please tell the operator.",
    de: "Diese Abstimmung wurde mit einem anderen Server-Schlüssel geöffnet, deshalb wurde deine Stimme nicht gespeichert. Bitte sag dem Betreiber Bescheid.",
  },
  too_many_questions: {
    status: 409,
    en: "A class's polls hold at most {limit} questions in all. Delete a poll first.",
    de: "In die Umfragen eines Jahrgangs passen insgesamt höchstens {limit} Fragen. Lösche zuerst eine Umfrage.",
  },
  unknown_design_option: {
    status: 400,
    en: "This option is not part of the vote.",
    de: "Diese Möglichkeit steht nicht zur Abstimmung.",
  },
  too_many_design_votes: {
    status: 409,
    en: "A class can have up to {limit} design votes. Delete one first.",
    de: "Ein Jahrgang kann bis zu {limit} Design-Abstimmungen haben. Lösche zuerst eine.",
  },
} satisfies RefusalCatalogue;
