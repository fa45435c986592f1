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
    title: "Kein Motto gefunden",
    text: "Kein Motto im Archiv passt zu „{{query}}“.",
    add: "Als unsere Idee hinzufügen",
    nearThemes: "Oder stöbert in einem Thema",
    partly: "Kein Motto passt ganz zu „{{query}}“. Diese passen zu einem Teil.",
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
  classic: {
    short: "Klassiker",
    title: "Ein Klassiker",
    text: "Dieses Motto hatten schon viele Jahrgänge. Fragt nach, ob eure Schule dabei war, und macht es mit einer eigenen zweiten Zeile zu eurem.",
  },
  trademark: {
    short: "Marke",
    title: "Spielt auf eine Marke an",
    text: "Zeichnet ein eigenes Motiv, statt Logo oder Figuren zu kopieren, und fragt vor der Bestellung eure Druckerei.",
  },
};
