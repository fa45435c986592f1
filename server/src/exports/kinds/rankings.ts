import { withNamesakeNumber } from "@yearbook/common/rules/names";
import { statusAt } from "@yearbook/common/rules/polls";
import { breathe } from "../../adapters/breathe";
import { pollsOf } from "../../models/polls";
import { rankingsOf } from "../../views/rankings";
import type { Exporter } from "../exporter";

const COLUMNS = {
  en: ["Poll", "Question", "Rank", "Surname", "First name", "Votes"],
  de: ["Umfrage", "Frage", "Platz", "Nachname", "Vorname", "Stimmen"],
};

/** Closed polls only: the counts of an open one are secret from organisers too. */
export const exportRankings: Exporter = async ({ db, classId, language, now }) => {
  const polls = await pollsOf(db, classId, "ranking");
  const closed = polls.filter((poll) => statusAt(poll, now) === "closed").reverse();
  const rows = [];
  for (const poll of closed) {
    for (const { text, ranking } of await rankingsOf(db, classId, poll)) {
      await breathe();
      if (ranking.length === 0) rows.push([poll.title, text, null, null, null, 0]);
      for (const { rank, member, count } of ranking) {
        const firstName = withNamesakeNumber(member.firstName, member.namesakeNumber);
        rows.push([poll.title, text, rank, member.surname, firstName, count]);
      }
    }
  }
  return { columns: COLUMNS[language], rows };
};
