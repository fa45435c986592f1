import type { RefusalCatalogue } from "./definition";

export const exportsRefusals = {
  export_before_deadline: {
    status: 409,
    en: "Orders can only be exported after the deadline, once ordering has closed.",
    de: "Bestellungen lassen sich erst nach der Frist exportieren, wenn die Bestellung geschlossen ist.",
  },
  files_busy: {
    status: 429,
    en: "Many files are being made right now. Please try again in a moment.",
    de: "Gerade werden viele Dateien erstellt. Bitte versuch es gleich noch einmal.",
  },
  file_too_demanding: {
    status: 413,
    en: "This file needs more memory or time than the server allows for one.",
    de: "Diese Datei braucht mehr Speicher oder Zeit, als der Server dafür erlaubt.",
  },
  download_link_spent: {
    status: 404,
    en: "This download link was already used or has expired. Please start the export again.",
    de: "Dieser Download-Link wurde schon benutzt oder ist abgelaufen. Bitte starte den Export neu.",
  },
  tick_changed: {
    status: 409,
    en: "Someone else has ticked this in the meantime, so the tick stays.",
    de: "Jemand anderes hat das inzwischen abgehakt, deshalb bleibt der Haken.",
  },
} satisfies RefusalCatalogue;
