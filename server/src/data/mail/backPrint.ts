import type { Wordings } from "./frame";

interface NameChange {
  /** Null where it was struck. */
  name: string | null;
  byName: string;
  /** Its owner cannot change it. */
  isFinal: boolean;
}

export function nameChangedMail({ name, byName, isFinal }: NameChange): Wordings {
  const en = isFinal
    ? "If that is wrong, tell an organiser soon."
    : "If that is wrong, you can change it until ordering closes.";
  const de = isFinal
    ? "Wenn das nicht stimmt, sag bald dem Orga-Team Bescheid."
    : "Wenn das nicht stimmt, kannst du es bis zum Bestellschluss ändern.";
  if (name === null) {
    return {
      en: {
        subject: "Your name was taken off the back print",
        body: `${byName} took your name off the list for the back print.\n\n${en}`,
      },
      de: {
        subject: "Dein Name wurde vom Rückendruck genommen",
        body: `${byName} hat deinen Namen von der Liste für den Rückendruck gestrichen.\n\n${de}`,
      },
    };
  }
  return {
    en: {
      subject: "Your name on the back print was changed",
      body: `${byName} changed the list for the back print. Your name is now printed as:\n\n${name}\n\n${en}`,
    },
    de: {
      subject: "Dein Name auf dem Rückendruck wurde geändert",
      body: `${byName} hat die Liste für den Rückendruck geändert. Dein Name wird jetzt so gedruckt:\n\n${name}\n\n${de}`,
    },
  };
}
