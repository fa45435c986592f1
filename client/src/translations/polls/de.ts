import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  ballot: {
    turnout: "{{voterCount}} von {{memberCount}} haben abgestimmt",
    tookPart: "{{voterCount}} von {{memberCount}} haben teilgenommen",
    closes: "Endet am {{when}}",
    closed: "Beendet am {{when}}",
    openEnded: "Läuft, bis das Orga-Team sie beendet",
    secret:
      "Deine Stimme ist geheim, und du kannst sie bis dahin ändern. Vorher sieht niemand den Stand.",
    organisers: "Für das Orga-Team",
    closingTime: "Ende",
    changeTime: "Ende ändern",
    timeText: "Ohne Ende läuft die Abstimmung, bis das Orga-Team sie beendet.",
    close: "Abstimmung beenden",
    closeTitle: "Abstimmung endgültig beenden?",
    picksFirst: "Deine Auswahl wird vorher noch abgeschickt.",
    closeText:
      "{{voterCount}} von {{memberCount}} haben abgestimmt. Eine beendete Abstimmung lässt sich nicht wieder öffnen.",
  },
  status: { draft: "Entwurf", open: "Offen", voted: "Abgestimmt", closed: "Beendet" },
  list: {
    create: "Neue Umfrage",
    questions_one: "{{count}} Frage",
    questions_other: "{{count}} Fragen",
    emptyOrganiser: "Noch keine Umfragen – erstell die erste",
    emptyOrganiserText:
      "Frag „Wer wird am ehesten …?“, und aus den Antworten werden die Rankings im Jahrbuch.",
    empty: "Noch keine Umfragen",
    emptyText: "Das Orga-Team startet sie hier. Schlag im Forum eine Frage vor.",
  },
  poll: {
    intro: "Wähle zu jeder Frage eine Person. Du kannst Fragen auslassen.",
    clearPick: "Auswahl löschen: {{question}}",
    send: "{{count}} von {{total}} Antworten senden",
    withdraw: "Meine Stimmen zurückziehen",
    saved: "Deine Stimmen sind abgegeben",
    draftText: "Bis du sie startest, sieht nur das Orga-Team diese Umfrage.",
    open: "Umfrage starten",
    edit: "Umfrage bearbeiten",
    delete: "Umfrage löschen",
    deleteTitle: "Diese Umfrage löschen?",
    deleteText: "„{{title}}“ wird mit allen Stimmen und Rankings gelöscht.",
    deleted: "Umfrage gelöscht",
    closedTitle: "Die Abstimmung ist beendet",
    closedText: "Die Rankings bleiben eine Überraschung, bis das Jahrbuch erscheint.",
  },
  form: {
    questions: "Fragen",
    title: "Titel",
    question: "Frage {{number}}",
    placeholder: "Wer wird am ehesten …?",
    add: "Frage hinzufügen",
    remove: "Frage {{number}} entfernen",
    full: "Eine Umfrage hat höchstens {{limit}} Fragen.",
    frozen: "Die Abstimmung hat begonnen, deshalb bleiben die Fragen so.",
  },
  results: {
    votes_one: "{{count}} Stimme",
    votes_other: "{{count}} Stimmen",
    place_one: "Platz {{rank}}: {{label}}, {{count}} Stimme",
    place_other: "Platz {{rank}}: {{label}}, {{count}} Stimmen",
    none: "Keine Stimmen zu dieser Frage.",
  },
};
