import type { PollStatus, Question } from "../schemas/polls";
import { sumOf } from "./arrays";

/** A poll is closed from its closing time on, whether or not anything has recorded that yet. */
export const statusAt = (
  { status, closesAt }: { status: PollStatus; closesAt: string | null },
  now: string,
): PollStatus => (status === "open" && closesAt !== null && closesAt <= now ? "closed" : status);

/** Most votes first. Equal counts share a rank (1, 1, 3) and stand in the order of `tieOrder`. */
export function ranked<Entry extends { count: number }>(
  entries: readonly Entry[],
  tieOrder: (a: Entry, b: Entry) => number,
): (Entry & { rank: number })[] {
  const sorted = [...entries].sort((a, b) => b.count - a.count || tieOrder(a, b));
  let rank = 0;
  return sorted.map((entry, index) => {
    if (entry.count !== sorted[index - 1]?.count) rank = index + 1;
    return { rank, ...entry };
  });
}

/** Ranks 1 to 3, which a tie makes more than three entries. */
export const topThree = <Entry extends { rank: number }>(ranking: readonly Entry[]): Entry[] =>
  ranking.filter(({ rank }) => rank <= 3);

/** One entry is a winner, several are a tie, and none means that nobody voted. */
export const leaders = <Entry extends { rank: number; count: number }>(
  ranking: readonly Entry[],
): Entry[] => ranking.filter(({ rank, count }) => rank === 1 && count > 0);

/** The top two and whatever ties with them; none where one entry has over half of the votes. */
export function runOffEntries<Entry extends { rank: number; count: number }>(
  ranking: readonly Entry[],
): Entry[] {
  const total = sumOf(ranking, ({ count }) => count);
  if (ranking.some(({ count }) => count * 2 > total)) return [];
  return ranking.filter(({ rank, count }) => rank <= 2 && count > 0);
}

/** A reworded question gets a new id, so that a ballot filled in before cannot count for it. */
export function withQuestionIds(
  texts: readonly { text: string }[],
  before: readonly Question[],
  newId: () => string,
): Question[] {
  const unused = [...before];
  return texts.map(({ text }) => {
    const index = unused.findIndex((question) => question.text === text);
    return { id: index < 0 ? newId() : unused.splice(index, 1)[0]!.id, text };
  });
}
