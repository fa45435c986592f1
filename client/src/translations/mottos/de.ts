import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  search: "Mottos durchsuchen",
  themes: "Themen",
  language: "Sprache",
  languages: { de: "Deutsch", en: "Englisch" },
  count_one: "{{count}} Motto",
  count_other: "{{count}} Mottos",
  today: "Motto des Tages",
  surprise: "Überrasch mich",
  ideas: "Ideen",
  ourIdeas: "Unsere Ideen",
  empty: {
    title: "Das gibt es noch nicht",
    text: "Kein Motto im Archiv passt zu „{{query}}“. Klingt nach einem Original.",
    add: "Als eigene Idee hinzufügen",
    filteredTitle: "Nichts mit diesen Filtern",
    unfilter_one: "{{count}} Motto ohne Filter zeigen",
    unfilter_other: "{{count}} Mottos ohne Filter zeigen",
    archiveTitle: "Das Archiv ist leer",
    archiveText: "Eigene Ideen kann euer Jahrgang trotzdem sammeln.",
  },
  designIdea: "Gestaltungsidee",
  onHoodie: "Auf eurem Hoodie",
  adapt: "Abwandeln",
  similar: "Ähnliche Mottos",
  gone: {
    title: "Dieses Motto ist nicht mehr im Archiv",
    text: "Wenn euer Jahrgang es gespeichert hat, steht es noch bei euren Ideen.",
    action: "Im Archiv stöbern",
  },
  trademark: {
    short: "Marke",
    title: "Spielt auf eine Marke an",
    text: "Zeichnet ein eigenes Motiv, statt Logo oder Figuren zu kopieren, und fragt vor der Bestellung eure Druckerei.",
  },
};
