import { withNamesakeNumber } from "@yearbook/common/rules/names";
import { statusAt } from "@yearbook/common/rules/polls";
import { rankingPollsOf } from "../../models/polls";
import { rankingsOf } from "../../views/rankings";
import type { Exporter } from "../exporter";

const COLUMNS = {
  en: ["Poll", "Question", "Rank", "Surname", "First name", "Votes"],
  de: ["Umfrage", "Frage", "Platz", "Nachname", "Vorname", "Stimmen"],
};

/** Closed polls only: the counts of an open one are secret from organisers too. */
export const exportRankings: Exporter = async ({ db, classId, language, now }) => {
  const polls = await rankingPollsOf(db, classId);
  const closed = polls.filter((poll) => statusAt(poll, now) === "closed").reverse();
  const rows = (await rankingsOf(db, classId, closed)).flatMap(({ pollTitle, text, ranking }) =>
    ranking.map(({ rank, member, count }) => [
      pollTitle,
      text,
      rank,
      member.surname,
      withNamesakeNumber(member.firstName, member.namesakeNumber),
      count,
    ]),
  );
  return { columns: COLUMNS[language], rows };
};
