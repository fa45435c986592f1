import { IDEA_LIMITS } from "../limits/ideas";
import type { MottoState, Words } from "../schemas/ideas";
import { splitDescription } from "./mottos/description";
import { foldText, sameTextKey } from "./mottos/fold";
import { LOOK_ALIKE, likeness } from "./mottos/likeness";
import { cleanLine } from "./text";

export const sameWords = (a: Words, b: Words): boolean =>
  sameTextKey(a.text) === sameTextKey(b.text) && sameTextKey(a.subline) === sameTextKey(b.subline);

/**
 * The listed idea that these words repeat. One pun with two second lines is two ideas, but the pun
 * alone adds nothing to a list that has it already.
 */
export const repeatedIdea = <Idea extends Words>(ideas: readonly Idea[], words: Words) =>
  ideas.find((idea) => sameWords(idea, words)) ??
  ideas.find((idea) => sameWords({ ...idea, subline: "" }, words));

/** Whether the words are this idea, which has no second line, with one. */
export const addsSecondLine = (words: Words, idea: Words): boolean =>
  words.subline !== "" && sameWords({ ...words, subline: "" }, idea);

/** Capitals carry a pun, so the same words can still be spelt differently. */
export const sameSpelling = (a: Words, b: Words): boolean =>
  a.text === b.text && a.subline === b.subline;

const gist = (text: string) => foldText(text) || sameTextKey(text);

/**
 * Whether these words would bring a hidden idea back, if only with other punctuation or accents, or
 * split elsewhere. A motto that was hidden with a second line may return with a different one.
 */
export function bringsBack(hidden: Words, words: Words): boolean {
  if (gist(hidden.text + hidden.subline) === gist(words.text + words.subline)) return true;
  const lacksSecondLine = !foldText(hidden.subline) || !foldText(words.subline);
  return lacksSecondLine && gist(hidden.text) === gist(words.text);
}

/** The pairs that are worded so much alike that they would split the vote. */
export const nearEqualPairs = <Idea extends Words>(ideas: readonly Idea[]): [Idea, Idea][] =>
  ideas.flatMap((one, at) =>
    ideas
      .slice(at + 1)
      .filter((other) => likeness(one.text, other.text) >= LOOK_ALIKE)
      .map((other): [Idea, Idea] => [one, other]),
  );

/** What saving keeps of an archive entry. Its second line is cut to what the form would accept. */
export const mottoWords = (motto: { title: string; description: string }): Words => ({
  text: motto.title,
  subline: cleanLine(
    splitDescription(motto.description).tagline.slice(0, IDEA_LIMITS.sublineLength),
  ),
});

export const inOneLine = ({ text, subline }: Words): string =>
  subline ? `${text} – ${subline}` : text;

/** The vote that still concerns the class: open, or closed with no motto decided since. */
export const pendingVote = ({ motto, vote }: Pick<MottoState, "motto" | "vote">) =>
  vote && (vote.status === "open" || !motto || motto.decidedAt < vote.createdAt) ? vote : null;
