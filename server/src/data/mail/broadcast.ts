import type { Language } from "@yearbook/common/schemas/basics";

const WRITES = { en: "writes:", de: "schreibt:" };

export const byline = (senderName: string, language: Language) =>
  `${senderName} ${WRITES[language]}\n\n`;
