import type { RefusalCatalogue } from "./definition";

export const ideasRefusals = {
  idea_hidden: {
    status: 409,
    en: "The organisers have taken this idea off the list.",
    de: "Das Orga-Team hat diese Idee von der Liste genommen.",
  },
  idea_exists: {
    status: 409,
    en: "Your class has this idea already: {text}",
    de: "Diese Idee hat dein Jahrgang schon: {text}",
  },
  idea_in_vote: {
    status: 409,
    en: "The class is voting on this idea, so it has to stay as it is until the vote is over.",
    de: "Über diese Idee wird gerade abgestimmt. Bis zum Ende muss sie so bleiben.",
  },
  idea_is_motto: {
    status: 409,
    en: "This idea is your class's motto, so only an organiser can delete it.",
    de: "Diese Idee ist euer Motto, deshalb kann nur das Orga-Team sie löschen.",
  },
  idea_awaits_approval: {
    status: 409,
    en: "Approve this idea first.",
    de: "Gib diese Idee zuerst frei.",
  },
  unknown_idea: {
    status: 400,
    en: "One of these ideas is not on this class's list, or not any more.",
    de: "Eine dieser Ideen steht nicht oder nicht mehr auf eurer Liste.",
  },
  merge_with_itself: {
    status: 400,
    en: "Choose two different ideas to merge.",
    de: "Wähle zum Zusammenführen zwei verschiedene Ideen.",
  },
  too_many_ideas: {
    status: 409,
    en: "A class can collect up to {limit} ideas. Delete one first.",
    de: "Ein Jahrgang kann bis zu {limit} Ideen sammeln. Lösche zuerst eine.",
  },
  too_many_own_ideas: {
    status: 409,
    en: "You can add up to {limit} ideas. Delete one of yours first.",
    de: "Du kannst bis zu {limit} Ideen beitragen. Lösche zuerst eine von deinen.",
  },
  shortlist_full: {
    status: 409,
    en: "The shortlist holds up to {limit} ideas. Take one off first.",
    de: "In die engere Wahl passen bis zu {limit} Ideen. Nimm zuerst eine heraus.",
  },
  motto_vote_open: {
    status: 409,
    en: "A motto vote is still open. Close or cancel it first.",
    de: "Es läuft noch eine Motto-Abstimmung. Beende sie zuerst oder brich sie ab.",
  },
  unknown_motto_option: {
    status: 400,
    en: "This idea is not part of the vote.",
    de: "Diese Idee steht nicht zur Abstimmung.",
  },
  no_tie: {
    status: 409,
    en: "A run-off needs two ideas with votes, and none with a majority.",
    de: "Für eine Stichwahl braucht es zwei Ideen mit Stimmen, und keine darf die Mehrheit haben.",
  },
  motto_vote_past: {
    status: 409,
    en: "This is no longer the class's current vote.",
    de: "Das ist nicht mehr eure aktuelle Abstimmung.",
  },
} satisfies RefusalCatalogue;
