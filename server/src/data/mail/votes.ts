import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { DesignVote } from "@yearbook/common/schemas/designVotes";
import type { Wordings } from "./frame";

/** The body of the mail that opens a vote between options. */
export function callToVote(options: string[], closesAt: string | null, timeZone: string) {
  const list = options.map((option) => `• ${option}`).join("\n");
  const en = closesAt ? formatInstant(closesAt, timeZone, "en") : "the vote is closed";
  const de = closesAt ? formatInstant(closesAt, timeZone, "de") : "zum Ende der Abstimmung";
  return {
    en: `You have one secret vote, and can change it until ${en}.\n\n${list}`,
    de: `Du hast eine geheime Stimme und kannst sie bis ${de} ändern.\n\n${list}`,
  };
}

export function designVoteOpened(
  { title, options, closesAt }: Pick<DesignVote, "title" | "options" | "closesAt">,
  timeZone: string,
): Wordings {
  const { en, de } = callToVote(
    options.map(({ text }) => text),
    closesAt,
    timeZone,
  );
  return {
    en: { subject: `Vote: ${title}`, body: en },
    de: { subject: `Stimm ab: ${title}`, body: de },
  };
}
