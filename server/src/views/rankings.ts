import { compareNames } from "@yearbook/common/rules/names";
import { ranked } from "@yearbook/common/rules/polls";
import type { Db } from "../models/database/database";
import { activeMembersOf } from "../models/members";
import { questionsOf, type PollRow } from "../models/polls";
import { voteCounts } from "../models/votes";

/** Each question of these closed polls with its ranking. A nominee who has left drops out. */
export async function rankingsOf(db: Db, classId: string, polls: readonly PollRow[]) {
  const members = (await activeMembersOf(db, classId)).sort(compareNames);
  const nominees = new Map(members.map((member, order) => [member.userId, { member, order }]));
  const questions = polls.flatMap((poll) =>
    questionsOf(poll).map((question) => ({ ...question, pollTitle: poll.title })),
  );
  type Tally = { member: (typeof members)[number]; order: number; count: number };
  const tallies = new Map(questions.map(({ id }) => [id, [] as Tally[]]));
  const pollIds = polls.map(({ id }) => id);
  for (const { questionId, choiceId, count } of await voteCounts(db, pollIds)) {
    const nominee = nominees.get(choiceId);
    if (nominee)
      tallies.get(questionId)?.push({ member: nominee.member, order: nominee.order, count });
  }
  return questions.map((question) => ({
    ...question,
    ranking: ranked(tallies.get(question.id) ?? [], (a, b) => a.order - b.order),
  }));
}
