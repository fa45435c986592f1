import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  intro:
    "Fühlt den Stoff und probiert die Größen, bevor ihr wählt. Ein Paket ist kostenlos und unverbindlich.",
  request: "Paket anfragen",
  send: "Anfrage senden",
  sent: "Anfrage gesendet",
  line: "Paket",
  lines: { budget: "Budget", standard: "Standard", eco: "Bio & Fairtrade" },
  lineDetails: {
    budget: "Leichte Stoffe zum kleinsten Preis",
    standard: "Hoodie und Shirt, ganz klassisch",
    eco: "Bio-Baumwolle aus fairer Herstellung",
  },
  waiting: "Schon angefragt",
  address: "Lieferadresse",
  addressExample: "Name\nStraße und Hausnummer\nPostleitzahl und Ort",
  addressHint: "Nur euer Orga-Team und der Betreiber dieses Dienstes sehen sie.",
  statuses: { requested: "Angefragt", shipped: "Verschickt", rejected: "Abgelehnt" },
  byline: "{{name}}, {{date}}",
  emptyTitle: "Noch keine Muster – frag das erste an",
  withdraw: "Anfrage zurückziehen",
  withdrawTitle: "Anfrage zurückziehen?",
  withdrawMessage: "Das Paket wird nicht verschickt, und die Adresse wird gelöscht.",
  deleteTitle: "Anfrage löschen?",
  deleteMessage: "Adresse und Hinweis werden gelöscht, auch beim Betreiber.",
  delete: "Anfrage löschen",
  notHandledTitle: "Hier gibt es keine Muster",
  notHandled:
    "Auf diesem Server kümmert sich niemand darum. Fragt eure Druckerei: Die meisten verschicken Muster.",
  operator: {
    show: "Anfragen zeigen",
    empty: "Hier gibt es keine Anfragen",
    emptyText: "Du bekommst eine E-Mail, wenn ein Jahrgang ein Paket anfragt.",
    answer: "Status setzen",
    answerFor: "Status für {{school}} setzen",
    status: "Status",
    note: "Hinweis",
    noteHint: "Für die anfragende Person, etwa eine Sendungsnummer oder ein Grund.",
    tell: "Speichern und Bescheid geben",
  },
};
