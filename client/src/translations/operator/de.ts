import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  add: "Neues Motto",
  transfer: "Import und Export",
  savedBy_one: "Von {{count}} Jahrgang gespeichert",
  savedBy_other: "Von {{count}} Jahrgängen gespeichert",
  mostSaved: "Beliebteste zuerst",
  noMatch: "Kein Motto passt",
  fields: {
    title: "Titel",
    description: "Beschreibung",
    tags: "Themen",
    keywords: "Suchbegriffe",
    language: "Sprache",
    classic: "Ein Klassiker, den viele Jahrgänge hatten",
    trademark: "Spielt auf eine Marke an",
  },
  form: {
    titleHint:
      "{year} und {yy} werden zum Abschlussjahr des Jahrgangs, {years} zur Zahl seiner Schuljahre.",
    descriptionHint: "Die erste Zeile steht unter dem Titel. Beschreibe darunter ein Motiv.",
    themesHint: "Das zuerst gewählte Thema gibt dem Motto seine Farbe.",
    otherTags: "Weitere Themen",
    otherTagsHint: "Durch Kommas getrennt.",
    tooManyTags: "Nimm insgesamt höchstens {{count}} Themen mit bis zu {{length}} Zeichen.",
    keywordsHint:
      "Unsichtbar, aber durchsucht: Thema, Vorbild und Stimmung, das Wichtigste zuerst. Mit Kommas getrennt.",
    tooManyKeywords: "Höchstens {{count}} Suchbegriffe mit bis zu {{length}} Zeichen.",
    lookAlikes: "So etwas steht schon im Archiv",
    remove: "Aus dem Archiv entfernen",
    removeTitle: "„{{title}}“ entfernen?",
    removeMessage:
      "Es verschwindet endgültig aus dem Archiv. Jahrgänge, die es gespeichert haben, behalten ihre Idee.",
    removed: "Motto entfernt",
  },
  export: { title: "Export", xlsx: "Excel-Mappe (XLSX)", csv: "CSV-Datei" },
  import: {
    title: "Import",
    text: "Nimm eine CSV- oder XLSX-Datei mit den Spalten Titel, Beschreibung und Themen oder bearbeite einen Export. Du siehst vorher, was sich ändern würde. Ein Import entfernt nichts.",
    choose: "Datei wählen",
    chooseAgain: "Andere Datei wählen",
    recheck: "Datei noch einmal prüfen",
    added: "Neu",
    changed: "Geändert",
    unchanged: "Unverändert",
    wrong: "Fehlerhaft",
    row: "Zeile {{row}}",
    looksLike: "Zeile {{row}} · ähnelt „{{title}}“",
    before: "Vorher: {{text}}",
    after: "Nachher: {{text}}",
    more: "… und {{count}} weitere",
    ignored: "Diese Spalten werden nicht importiert: {{columns}}",
    people:
      "Das sieht nach einer Personenliste aus, nicht nach Mottos. Alle Jahrgänge würden diese Namen im Archiv sehen.",
    fixFirst:
      "Korrigiere die fehlerhaften Zeilen und wähle die Datei noch einmal. Bis dahin wird nichts importiert.",
    nothing: "Diese Datei ändert nichts am Archiv.",
    apply_one: "{{count}} Motto importieren",
    apply_other: "{{count}} Mottos importieren",
    done_one: "{{count}} Motto importiert",
    done_other: "{{count}} Mottos importiert",
  },
};
