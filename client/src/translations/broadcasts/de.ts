import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  write: "Rundnachricht schreiben",
  empty: {
    title: "Noch keine Rundnachrichten",
    member: "Nachrichten des Orga-Teams an den ganzen Jahrgang stehen hier und kommen per E-Mail.",
    organiser: "Erreiche den ganzen Jahrgang auf einmal, per E-Mail und Push.",
    action: "Erste Nachricht schreiben",
  },
  organisers: "Orga-Team",
  subject: "Betreff",
  body: "Nachricht",
  preview: "Vorschau",
  leftToday_one: "Dein Jahrgang kann heute noch {{count}} Rundnachricht senden.",
  leftToday_other: "Dein Jahrgang kann heute noch {{count}} Rundnachrichten senden.",
  noneLeft:
    "Dein Jahrgang hat für heute alle Rundnachrichten gesendet. Nach Mitternacht geht es wieder.",
  byMail_one: "{{count}} Person per E-Mail",
  byMail_other: "{{count}} Personen per E-Mail",
  byPush_one: "{{count}} bekommt auch eine Push-Mitteilung.",
  byPush_other: "{{count}} bekommen auch eine Push-Mitteilung.",
  send: "Jetzt senden",
  sent_one: "An {{count}} Person gesendet",
  sent_other: "An {{count}} Personen gesendet",
  waiting_one: "{{count}} E-Mail wartet noch",
  waiting_other: "{{count}} E-Mails warten noch",
  failed_one: "{{count}} E-Mail ging nicht raus",
  failed_other: "{{count}} E-Mails gingen nicht raus",
  deleteThis: "Rundnachricht löschen: {{subject}}",
  delete: {
    title: "Rundnachricht löschen?",
    message:
      "Sie verschwindet für alle aus dieser Liste. Wartende E-Mails werden gestoppt, die übrigen lassen sich nicht zurückholen.",
    action: "Rundnachricht löschen",
  },
  push: {
    title: "Keine Frist verpassen",
    text: "Bekomme eine Mitteilung, wenn die Bestellung bald endet oder das Orga-Team schreibt.",
    allow: "Einschalten",
    later: "Jetzt nicht",
    settings: "Einstellungen öffnen",
    denied: "Mitteilungen sind aus. Du bekommst weiter jede Nachricht per E-Mail.",
  },
};
