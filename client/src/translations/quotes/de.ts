import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  add: "Zitat hinzufügen",
  empty: {
    title: "Noch keine Zitate",
    text: "Im Unterricht fiel ein unvergesslicher Satz? Halte ihn fürs Jahrbuch fest.",
    action: "Erstes Zitat hinzufügen",
  },
  sort: { label: "Sortierung", likes: "Beliebteste", newest: "Neueste" },
  text: "Zitat",
  speaker: "Wer hat es gesagt?",
  subject: "Fach",
  like: "Gefällt mir: {{text}}",
  deleteThis: "Zitat löschen: {{text}}",
  delete: {
    title: "Zitat löschen?",
    message: "„{{text}}“ ist dann samt Likes für alle weg.",
    action: "Zitat löschen",
  },
};
