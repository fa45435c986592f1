import type { LikeRow } from "../likes";

export interface IdeasTables {
  ideas: {
    id: string;
    classId: string;
    authorId: string | null;
    text: string;
    /** The second line; empty if there is none. */
    subline: string;
    /** `sameTextKey` of the text. */
    textKey: string;
    /** The archive entry that it was saved from. No foreign key: the idea outlives the entry. */
    mottoId: string | null;
    /** A merged idea stays unlisted, with its likes: adding it finds the kept one, and it can return. */
    mergedIntoId: string | null;
    hidden: 0 | 1;
    awaitsApproval: 0 | 1;
    shortlisted: 0 | 1;
    createdAt: string;
  };
  ideaLikes: LikeRow;
  ideaRules: { classId: string; needsApproval: 0 | 1 };
  mottoVotes: {
    /** The id of its poll. */
    id: string;
    classId: string;
    /** JSON: `{id, text, subline}` of each idea, as it read when the vote opened. */
    options: string;
    isRunOff: 0 | 1;
    /** A later vote was discarded, or the motto that came of this one was removed. */
    isPast: 0 | 1;
  };
  classMottos: {
    classId: string;
    text: string;
    subline: string;
    decidedAt: string;
  };
}
