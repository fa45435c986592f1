import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  intro: "Alles, was du auswählst, kommt in eine ZIP-Datei, mit einer Tabelle für jeden Teil.",
  choose: "Inhalte",
  all: "Alle wählen",
  none: "Alle abwählen",
  kinds: {
    profiles: "Steckbriefe",
    comments: "Kommentare",
    rankings: "Rankings",
    quotes: "Zitate",
    texts: "Texte",
    albums: "Alben",
    sponsors: "Sponsoren",
    orders: "Bestellungen",
  },
  holds: {
    profiles: "Alle abgegebenen, mit Fotos",
    comments: "Zu wessen Steckbrief und von wem",
    rankings: "Die Ergebnisse beendeter Umfragen",
    quotes: "Wer sie gesagt hat, und ihre Likes",
    texts: "Kursberichte und eigene Seiten",
    albums: "Alle Fotos in voller Größe",
    sponsors: "Mit Beträgen und Anzeigengrößen",
    orders: "Alle Dateien für die Textildruckerei",
  },
  export: "Exportieren",
  preparing: "Der Export wird vorbereitet",
  progress: "{{done}} von etwa {{total}} MB",
  brokeOff:
    "Der Download ist abgebrochen. Prüfe Verbindung und freien Speicher und versuche es noch einmal.",
  started: "Der Download läuft. Dein Browser zeigt den Fortschritt.",
};
