import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  add: "Text hinzufügen",
  edit: "Text bearbeiten",
  empty: "Noch keine Texte – schreib den ersten",
  emptyHint: "Hier sammelt ihr Kursberichte und selbst gestaltete Seiten fürs Jahrbuch.",
  title: "Titel",
  kind: "Art",
  kinds: { courseReport: "Kursbericht", ownPage: "Eigene Seite" },
  body: "Text",
  bodyHint: "Schreib ihn hier oder wähle unten ein Dokument.",
  document: "Dokument",
  documentHint: ".docx, .pdf oder .txt, bis {{size}}",
  pickDocument: "Dokument auswählen",
  removeDocument: "Dokument entfernen",
  uploading: "Das Dokument wird hochgeladen",
  waiting: "Wartet auf eine Verbindung",
  notHandedIn: "{{name}} ist erst abgegeben, wenn du den Text speicherst.",
  finish: "Text fertigstellen",
  download: "{{name}} herunterladen",
  documentGone: "Das Dokument wurde zusammen mit dem Konto gelöscht, von dem es kam.",
  formerMember: "Ehemaliges Mitglied",
  delete: {
    title: "Diesen Text löschen?",
    message: "Er wird samt Dokument für alle gelöscht.",
    action: "Text löschen",
  },
};
