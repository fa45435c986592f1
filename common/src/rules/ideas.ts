import { IDEA_LIMITS } from "../limits/ideas";
import type { MottoState, Words } from "../schemas/ideas";
import { splitDescription } from "./mottos/description";
import { sameTextKey } from "./mottos/fold";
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
export const pendingVote = ({ motto, vote }: MottoState) =>
  vote && (vote.status === "open" || !motto || motto.decidedAt < vote.createdAt) ? vote : null;
