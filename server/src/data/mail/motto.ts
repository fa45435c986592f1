import { inOneLine } from "@yearbook/common/rules/ideas";
import type { MottoVote, Words } from "@yearbook/common/schemas/ideas";
import type { Wordings } from "./frame";
import { callToVote } from "./votes";

export function voteOpened(
  { options, isRunOff, closesAt }: Pick<MottoVote, "options" | "isRunOff" | "closesAt">,
  timeZone: string,
): Wordings {
  const { en, de } = callToVote(options.map(inOneLine), closesAt, timeZone);
  return {
    en: {
      subject: isRunOff ? "Vote in the motto run-off" : "Vote for your class's motto",
      body: en,
    },
    de: {
      subject: isRunOff ? "Stichwahl um euer Motto" : "Stimm über euer Motto ab",
      body: de,
    },
  };
}

export const mottoDecided = (motto: Words): Wordings => ({
  en: {
    subject: `Your motto: ${motto.text}`,
    body: `It's decided. Your class's motto is:\n\n${inOneLine(motto)}`,
  },
  de: {
    subject: `Euer Motto: ${motto.text}`,
    body: `Es ist entschieden. Euer Motto lautet:\n\n${inOneLine(motto)}`,
  },
});
