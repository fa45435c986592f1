import { inOneLine } from "@yearbook/common/rules/ideas";
import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { MottoVote, Words } from "@yearbook/common/schemas/ideas";
import type { Wordings } from "./frame";

export function voteOpened(
  { options, isRunOff, closesAt }: Pick<MottoVote, "options" | "isRunOff" | "closesAt">,
  timeZone: string,
): Wordings {
  const list = options.map((option) => `• ${inOneLine(option)}`).join("\n");
  const en = closesAt ? formatInstant(closesAt, timeZone, "en") : "the vote is closed";
  const de = closesAt ? formatInstant(closesAt, timeZone, "de") : "zum Ende der Abstimmung";
  return {
    en: {
      subject: isRunOff ? "Vote in the motto run-off" : "Vote for your class's motto",
      body: `You have one secret vote, and can change it until ${en}.\n\n${list}`,
    },
    de: {
      subject: isRunOff ? "Stichwahl um euer Motto" : "Stimm über euer Motto ab",
      body: `Du hast eine geheime Stimme und kannst sie bis ${de} ändern.\n\n${list}`,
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
