import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  classOf: "Jahrgang {{year}}",
  members_one: "{{count}} Mitglied",
  members_other: "{{count}} Mitglieder",
  firstSteps: {
    title: "Erste Schritte",
    hide: "Ausblenden",
    invite: { label: "Jahrgang einladen", detail: "Teile den Link in eurem Chat" },
    clothing: { label: "Bestellung einrichten", detail: "Kleidung, Preise und Frist" },
    profiles: { label: "Steckbrief-Fragen festlegen", detail: "Was alle beantworten" },
  },
  rankings: {
    title: "Rankings",
    none: "Noch keine Umfragen",
    first: "Erste Umfrage anlegen",
    voted_one: "{{voted}}/{{count}} Umfrage beantwortet",
    voted_other: "{{voted}}/{{count}} Umfragen beantwortet",
    closed_one: "{{count}} Umfrage beendet",
    closed_other: "{{count}} Umfragen beendet",
    results_one: "{{count}} Ergebnis ist da",
    results_other: "{{count}} Ergebnisse sind da",
    toDo: "Stimm ab",
  },
  profiles: {
    title: "Steckbriefe",
    none: "Noch keine Fragen",
    first: "Vorlage anlegen",
    done_one: "{{submitted}}/{{count}} fertig",
    done_other: "{{submitted}}/{{count}} fertig",
    toDo: "Du bist dran",
  },
  quotes: {
    title: "Zitate",
    first: "Erstes Zitat hinzufügen",
    count_one: "{{count}} Zitat",
    count_other: "{{count}} Zitate",
  },
  texts: {
    title: "Texte",
    first: "Ersten Text schreiben",
    count_one: "{{count}} Text",
    count_other: "{{count}} Texte",
  },
  albums: {
    title: "Alben",
    first: "Erstes Album anlegen",
    count_one: "{{count}} Album",
    count_other: "{{count}} Alben",
    photos_one: "{{count}} Foto",
    photos_other: "{{count}} Fotos",
  },
  sponsors: {
    title: "Sponsoren",
    first: "Ersten Sponsor eintragen",
    count_one: "{{count}} Sponsor\n{{amount}}",
    count_other: "{{count}} Sponsoren\n{{amount}}",
  },
};
