import type { SampleRequest } from "@yearbook/common/schemas/samples";
import type { Wordings } from "./frame";

const LINES = {
  budget: { en: "budget", de: "Budget" },
  standard: { en: "standard", de: "Standard" },
  eco: { en: "eco and fair-trade", de: "Bio & Fairtrade" },
};

const OUTCOMES = {
  requested: { en: "is being looked at again", de: "wird noch einmal geprüft" },
  shipped: { en: "is on its way", de: "ist unterwegs" },
  rejected: { en: "cannot be sent", de: "kann leider nicht verschickt werden" },
};

export function sampleResponseMail({ line, status, note }: SampleRequest): Wordings {
  const postscript = note && `\n\n${note}`;
  return {
    en: {
      subject: `Your sample package ${OUTCOMES[status].en}`,
      body: `The ${LINES[line].en} sample package for your class ${OUTCOMES[status].en}.${postscript}`,
    },
    de: {
      subject: `Euer Musterpaket ${OUTCOMES[status].de}`,
      body: `Das Musterpaket „${LINES[line].de}“ für euren Jahrgang ${OUTCOMES[status].de}.${postscript}`,
    },
  };
}

/** An operator need not have signed in yet, so their language is not known. */
export const sampleRequested = ({ school, line }: SampleRequest, link: string) => ({
  subject: "New sample request / Neue Musteranfrage",
  text: `${school} asks for the ${LINES[line].en} package.
${school} fragt das Paket „${LINES[line].de}“ an.

${link}
`,
});
