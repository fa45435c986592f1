import { compareNames } from "@yearbook/common/rules/names";
import { ranked } from "@yearbook/common/rules/polls";
import type { Question } from "@yearbook/common/schemas/polls";
import { breathe } from "../adapters/breathe";
import type { Db } from "../models/database/database";
import { activeMembersOf } from "../models/members";
import { questionsOf, type PollRow } from "../models/polls";
import { rowsPerStep } from "../models/steps";
import { voteCounts } from "../models/votes";

/** Each question of a closed poll with its ranking. A nominee who has left, or has no name, drops out. */
export async function rankingsOf(db: Db, classId: string, poll: PollRow) {
  const members = (await activeMembersOf(db, classId))
    .filter(({ displayName }) => displayName)
    .sort(compareNames);
  const nominees = new Map(members.map((member, order) => [member.userId, { member, order }]));
  const perQuery = Math.ceil(rowsPerStep("votes") / (members.length || 1));

  async function rank(questions: Question[]) {
    type Tally = { member: (typeof members)[number]; order: number; count: number };
    const tallies = new Map(questions.map(({ id }) => [id, [] as Tally[]]));
    for (const { questionId, choiceId, count } of await voteCounts(db, poll.id, [
      ...tallies.keys(),
    ])) {
      const nominee = nominees.get(choiceId);
      if (nominee)
        tallies.get(questionId)?.push({ member: nominee.member, order: nominee.order, count });
    }
    return questions.map((question) => ({
      ...question,
      ranking: ranked(tallies.get(question.id) ?? [], (a, b) => a.order - b.order),
    }));
  }

  const rankings = [];
  for (const left = questionsOf(poll); left.length > 0;) {
    await breathe();
    rankings.push(...(await rank(left.splice(0, perQuery))));
  }
  return rankings;
}
