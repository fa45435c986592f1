import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  reportThis: "Melden: {{about}}",
  kinds: {
    thread: "Thema",
    post: "Beitrag",
    comment: "Kommentar",
    quote: "Zitat",
    text: "Text",
    photo: "Foto",
    profile: "Steckbrief",
    idea: "Idee",
    person: "Person",
  },
  form: {
    who: "Dein Orga-Team sieht es sich an. Eine Meldung über jemanden aus dem Orga-Team geht an den Betreiber dieses Servers oder, wenn es keinen gibt, an den Rest des Teams. Niemand erfährt, dass sie von dir kommt.",
    note: "Was stimmt nicht?",
    send: "Meldung senden",
    sent: "Gemeldet. Danke.",
  },
  block: {
    action: "{{name}} blockieren",
    effect:
      "Du siehst Themen, Beiträge, Kommentare, Zitate, Texte, Alben, Fotos, Ideen und den Steckbrief dieser Person nicht mehr. Sie erfährt es nicht.",
    done: "{{name}} ist blockiert.",
    lift: "Aufheben",
    liftFor: "Aufheben: {{name}}",
    empty: "Du hast niemanden blockiert",
    emptyText: "Zum Blockieren tippst du auf die Flagge neben einem Namen oder Beitrag.",
  },
  list: {
    empty: "Keine offenen Meldungen",
    emptyText: "Du bekommst eine E-Mail, wenn etwas gemeldet wird.",
    formerMember: "Ehemaliges Mitglied",
    noNote: "Ohne Begründung gemeldet",
    photo: "Gemeldetes Foto {{number}}",
    showAll: "Alles zeigen",
    lastOrganiser:
      "Das ist die einzige Person im Orga-Team. Sie lässt sich erst entfernen, wenn es eine zweite gibt. Ihre Beiträge kannst du entfernen, wenn sie gemeldet werden.",
    dismiss: "Verwerfen",
    remove: "Entfernen",
    actionFor: "{{action}}: {{about}}",
  },
  remove: {
    title: "Entfernen?",
    message: "Es wird für alle gelöscht. Das lässt sich nicht rückgängig machen.",
    action: "Für alle entfernen",
  },
  removePerson: {
    title: "{{name}} aus dem Jahrgang entfernen?",
    message:
      "Die Person verliert den Zugang, offene Bestellungen werden storniert. Das Orga-Team kann sie zurückholen.",
    action: "Aus dem Jahrgang entfernen",
  },
};
