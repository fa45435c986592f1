import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  whoRuns:
    "Yearbook Planner ist freie Software, die alle betreiben dürfen. Für das Angebot ist verantwortlich, wer diesen Server betreibt.",
  licences:
    "Yearbook Planner ist Open Source unter der MIT-Lizenz. Die App ist mit diesen Bibliotheken gebaut.",
  terms: "Bedingungen des Betreibers",
  missing: {
    terms: "Der Betreiber dieses Servers hat keine Bedingungen außer den Hausregeln.",
    imprint:
      "Der Betreiber dieses Servers hat kein Impressum hinterlegt. Frag die Person, die dich eingeladen hat, wer ihn betreibt.",
    privacy:
      "Der Betreiber dieses Servers hat keine Datenschutz\u00aderklärung hinterlegt. Die Übersicht oben beschreibt die App und ersetzt sie nicht.",
    support:
      "Der Betreiber dieses Servers hat keine Adresse für Hilfe angegeben. Frag dein Orga-Team.",
  },
  privacy: {
    stored: "Was die App speichert",
    notice: "Erklärung des Betreibers",
    account: {
      title: "Dein Konto",
      text: "Deine E-Mail-Adresse, Name und Sprache, deine Jahrgänge und die Geräte, auf denen du angemeldet bist. Dein Jahrgang sieht deinen Namen, nie deine Adresse.",
    },
    content: {
      title: "Was du beiträgst",
      text: "Dein Jahrgang sieht deinen abgegebenen Steckbrief und deine Kommentare, Zitate, Texte, Fotos, Ideen und Beiträge. Entwürfe bleiben privat. Deine Bestellungen seht nur du und das Orga-Team. Die Druckerei bekommt die Mengen, die eigenen Texte und die Namensliste für den Rücken.",
    },
    votes: {
      title: "Deine Stimmen",
      text: "Stimmen werden ohne deinen Namen gespeichert; die App merkt sich nur, dass du teilgenommen hast. Wer den Server kontrolliert, könnte deine Wahl herausfinden, solange die Abstimmung läuft. Mit ihrem Ende wird diese Verbindung gelöscht.",
    },
    photos: {
      title: "Fotos",
      text: "Der Standort und andere versteckte Angaben werden beim Hochladen entfernt. Nur dein Jahrgang kann deine Fotos öffnen, und der Betreiber, wenn ihm eines gemeldet wird.",
    },
    reports: {
      title: "Melden und Blockieren",
      text: "Das Orga-Team sieht das Gemeldete und die Begründung, aber nie, wer gemeldet hat. Geht es um jemanden aus dem Orga-Team, sieht stattdessen der Betreiber genau diesen Inhalt. Der Server speichert eine Meldung, bis sie bearbeitet ist. Niemand erfährt, wen du blockiert hast.",
    },
    device: {
      title: "Auf diesem Gerät",
      text: "Deine Anmeldung, die Seiten, die du angesehen hast, und Änderungen, die noch gesendet werden. Beim Abmelden wird all das entfernt.",
    },
    others: {
      title: "Andere Dienste",
      text: "E-Mails laufen über den Mailserver des Betreibers, Mitteilungen über Apple oder Google, wenn du sie erlaubst. Der Betreiber sieht die Lieferadresse eines Musterpakets. Es gibt keine Werbung und kein Tracking.",
    },
    crashes: {
      title: "Absturzberichte",
      text: "Wenn der Betreiber sie eingeschaltet hat, meldet die Handy-App Abstürze an Bugsnag: den Fehler, das Handymodell, die Kennung deines Jahrgangs und deine Rolle. Nie deinen Namen, deine Adresse oder deine Stimmen.",
    },
    deleting: {
      title: "Konto löschen",
      text: "Unter Mehr in den Einstellungen. Dein Steckbrief, deine Fotos, Kommentare und Bestellungen werden gelöscht, von allem anderen verschwindet dein Name. Abgegebene Stimmen bleiben.",
    },
  },
  support: {
    questions: "Häufige Fragen",
    contact: "Kontakt",
    write: "An den Support schreiben",
    noMailApp: "Auf diesem Gerät ist keine Mail-App eingerichtet.",
    code: {
      title: "Mein Code kommt nicht an",
      text: "Prüf die Adresse und deinen Spam-Ordner. Ein Code gilt zehn Minuten, danach schickst du dir einfach einen neuen.",
    },
    joining: {
      title: "Wie komme ich in meinen Jahrgang?",
      text: "Öffne den Einladungslink deines Jahrgangs oder scanne den QR-Code. Geht der Link nicht mehr, frag jemanden aus dem Jahrgang nach dem aktuellen.",
    },
    order: {
      title: "Kann ich meine Bestellung ändern?",
      text: "Ja, bis zum Bestellschluss im Tab Kleidung. Danach nur, wenn dein Orga-Team die Bestellung wieder öffnet.",
    },
    offline: {
      title: "Was geht offline?",
      text: "Du kannst alles lesen, was du schon einmal geöffnet hast. Steckbrief-Entwürfe, Forumsbeiträge, Fotos und Dokumente werden gesendet, sobald du wieder online bist. Abstimmen, Bestellen und Exportieren brauchen eine Verbindung.",
    },
  },
};
