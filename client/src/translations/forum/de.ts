import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  ask: "Im Forum nachfragen",
  newThread: "Neues Thema",
  empty: {
    title: "Noch keine Themen",
    text: "Stell deinem Jahrgang eine Frage oder teile eine Idee.",
    action: "Erstes Thema starten",
  },
  posts_one: "{{count}} Beitrag",
  posts_other: "{{count}} Beiträge",
  formerMember: "Ehemaliges Mitglied",
  title: "Titel",
  firstPost: "Dein Beitrag",
  start: "Thema starten",
  startedBy: "Gestartet von {{name}}",
  earlier: "Ältere Beiträge zeigen",
  noPosts: { title: "Noch keine Beiträge", text: "Schreib unten den ersten." },
  reply: "Deine Antwort",
  replyHint: "Antwort schreiben",
  send: "Senden",
  edited: "{{time}} · bearbeitet",
  deleted: "Dieser Beitrag wurde gelöscht.",
  editPost: "Beitrag bearbeiten",
  editThis: "Beitrag bearbeiten: {{text}}",
  deleteThis: "Beitrag löschen: {{text}}",
  deletePost: {
    title: "Beitrag löschen?",
    message: "Sein Text ist dann für alle weg.",
    action: "Beitrag löschen",
  },
  deleteThread: {
    title: "Thema löschen?",
    message: "„{{title}}“ ist dann mit allen Beiträgen für alle weg.",
    action: "Thema löschen",
  },
  unsent: {
    sent: "Gesendet",
    waiting: "Wartet auf Verbindung",
    refused: "Nicht gesendet",
    threadGone: "Das Thema wurde gelöscht.",
  },
};
