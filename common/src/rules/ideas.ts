import type { MottoState, Words } from "../schemas/ideas";

/** Equal for texts that differ only in case or spacing. Going through upper case equates ß and ss. */
export const wordsKey = (text: string): string =>
  text.normalize("NFKC").toLowerCase().toUpperCase().replace(/\s/g, "");

export const sameWords = (a: Words, b: Words): boolean =>
  wordsKey(a.text) === wordsKey(b.text) && wordsKey(a.subline) === wordsKey(b.subline);

/**
 * The listed idea that these words repeat. One pun with two second lines is two ideas, but the pun
 * alone adds nothing to a list that has it already.
 */
export const repeatedIdea = <Idea extends Words>(ideas: readonly Idea[], words: Words) =>
  ideas.find((idea) => sameWords(idea, words)) ??
  ideas.find((idea) => sameWords({ ...idea, subline: "" }, words));

export const inOneLine = ({ text, subline }: Words): string =>
  subline ? `${text} – ${subline}` : text;

/** The vote that still concerns the class: open, or closed with no motto decided since. */
export const pendingVote = ({ motto, vote }: MottoState) =>
  vote && (vote.status === "open" || !motto || motto.decidedAt < vote.createdAt) ? vote : null;
