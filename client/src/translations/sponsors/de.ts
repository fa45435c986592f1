import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  add: "Sponsor hinzufügen",
  empty: {
    title: "Noch keine Sponsoren",
    text: "Behalte im Blick, wer in eurem Jahrbuch wirbt und wer schon bezahlt hat.",
    action: "Ersten Sponsor hinzufügen",
  },
  raised: "Insgesamt zugesagt",
  paidPart: "{{amount}} bezahlt",
  count_one: "{{count}} Sponsor",
  count_other: "{{count}} Sponsoren",
  copies_one: "{{count}} Exemplar gewünscht",
  copies_other: "{{count}} Exemplare gewünscht",
  name: "Name",
  contact: "Ansprechperson",
  amount: "Betrag",
  paid: "Bezahlt",
  unpaid: "Noch offen",
  adSize: "Anzeigengröße",
  adSizes: { quarter: "Viertelseite", half: "Halbe Seite", full: "Ganze Seite" },
  wantsCopy: "Möchte ein Exemplar",
  note: "Notiz",
  gone: "Dieser Sponsor wurde gelöscht",
  delete: {
    title: "Sponsor löschen?",
    message: "{{name}} verschwindet dann samt Kontakt und Notiz aus der Liste und den Summen.",
    action: "Sponsor löschen",
  },
};
