import type { RefusalCatalogue } from "./definition";

export const backPrintRefusals = {
  no_names_found: {
    status: 400,
    en: "No name was found in this text. Paste one name a line, or the columns of a spreadsheet.",
    de: "In diesem Text steht kein Name. Füge einen Namen pro Zeile oder die Spalten einer Tabelle ein.",
  },
  name_order_unclear: {
    status: 400,
    en: "It is ambiguous whether the surname or the first name comes first in “{example}”. Choose the order, or put a header such as “Surname, First name” on top.",
    de: "Bei „{example}“ ist nicht eindeutig, ob der Nachname oder der Vorname vorn steht. Wähle die Reihenfolge oder setze eine Kopfzeile wie „Nachname, Vorname“ darüber.",
  },
  name_locked: {
    status: 409,
    en: "An organiser has corrected or struck your name on the back print, so only organisers can change it. Tell one of them what you want.",
    de: "Das Orga-Team hat deinen Namen für den Rückendruck korrigiert oder gestrichen und kann ihn nur selbst ändern. Sag dort Bescheid, was du möchtest.",
  },
  too_many_pasted_rows: {
    status: 413,
    en: "A pasted list can have at most {limit} rows.",
    de: "Eine eingefügte Liste darf höchstens {limit} Zeilen haben.",
  },
  too_many_added_names: {
    status: 409,
    en: "At most {limit} names can be added to the list.",
    de: "Es lassen sich höchstens {limit} Namen zur Liste hinzufügen.",
  },
} satisfies RefusalCatalogue;
