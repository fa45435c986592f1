import { withNamesakeNumber } from "@yearbook/common/rules/names";
import { statusAt } from "@yearbook/common/rules/polls";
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
  async function* byQuestion() {
    for (const poll of closed) {
      for (const { text, ranking } of await rankingsOf(db, classId, poll)) {
        if (ranking.length === 0) yield [[poll.title, text, null, null, null, 0]];
        yield ranking.map(({ rank, member, count }) => {
          const firstName = withNamesakeNumber(member.firstName, member.namesakeNumber);
          return [poll.title, text, rank, member.surname, firstName, count];
        });
      }
    }
  }
  return { columns: COLUMNS[language], rows: [], parts: byQuestion() };
};
