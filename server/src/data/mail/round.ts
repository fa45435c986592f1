import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { RoundChange } from "@yearbook/common/schemas/rounds";
import type { Wordings } from "./frame";

export interface Deadline {
  deadline: string;
  timeZone: string;
}

export const spellDeadline = ({ deadline, timeZone }: Deadline) => ({
  en: formatInstant(deadline, timeZone, "en", "zoned"),
  de: formatInstant(deadline, timeZone, "de", "zoned"),
});

const SUBJECTS = {
  opened: { en: "Clothing orders are open", de: "Die Bestellung der Kleidung läuft" },
  extended: { en: "The order deadline was extended", de: "Die Bestellfrist wurde verlängert" },
  shortened: { en: "Ordering closes earlier", de: "Die Bestellung endet früher" },
  reopened: { en: "Ordering has reopened", de: "Die Bestellung ist wieder geöffnet" },
};

export function deadlineMail(
  kind: Exclude<RoundChange["kind"], "closed">,
  at: Deadline,
  roundName: string,
): Wordings {
  const named = (subject: string) => (roundName ? `${subject}: ${roundName}` : subject);
  const until = spellDeadline(at);
  return {
    en: {
      subject: named(SUBJECTS[kind].en),
      body: `You can order, change or cancel until ${until.en}.`,
    },
    de: {
      subject: named(SUBJECTS[kind].de),
      body: `Du kannst bis ${until.de} bestellen, ändern oder stornieren.`,
    },
  };
}

export const closedEarlyMail: Wordings = {
  en: {
    subject: "Ordering has closed",
    body: "Your organisers have closed ordering. Orders can no longer be changed.",
  },
  de: {
    subject: "Die Bestellung ist geschlossen",
    body: "Dein Orga-Team hat die Bestellung geschlossen. Bestellungen lassen sich nicht mehr ändern.",
  },
};

export const closedMail = (pieces: number, unanswered: number): Wordings => ({
  en: {
    subject: "Ordering has closed: the printer's list is ready",
    body: `Pieces ordered: ${pieces}\nStudents without an answer: ${unanswered}\n\nYou can now export the list for the printer.`,
  },
  de: {
    subject: "Die Bestellung ist geschlossen: Die Liste für die Druckerei ist bereit",
    body: `Bestellte Teile: ${pieces}\nPersonen ohne Antwort: ${unanswered}\n\nDu kannst die Liste für die Druckerei jetzt exportieren.`,
  },
});

export function reminderMail(at: Deadline): Wordings {
  const until = spellDeadline(at);
  return {
    en: {
      subject: "Reminder: order your class clothing",
      body: `Ordering closes on ${until.en}. Please order, or tap “I'm not ordering” so that your organisers know.`,
    },
    de: {
      subject: "Erinnerung: Bestell deine Jahrgangskleidung",
      body: `Die Bestellung endet am ${until.de}. Bitte bestell oder tippe auf „Ich bestelle nichts“, damit dein Orga-Team Bescheid weiß.`,
    },
  };
}

/** `open` is null unless ordering is open. */
export function furtherChangesMail(open: Deadline | null): Wordings {
  const until = open && spellDeadline(open);
  const en = until ? `Ordering closes on ${until.en}.` : "Ordering is closed.";
  const de = until ? `Die Bestellung endet am ${until.de}.` : "Die Bestellung ist geschlossen.";
  return {
    en: {
      subject: "Please check your clothing order",
      body: `Your organisers made further changes to the deadline or the collection. ${en}`,
    },
    de: {
      subject: "Bitte prüfe deine Bestellung",
      body: `Dein Orga-Team hat die Frist oder die Kollektion noch einmal geändert. ${de}`,
    },
  };
}
