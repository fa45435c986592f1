import type { DesignOption } from "@yearbook/common/schemas/designVotes";
import type { PollStatus } from "@yearbook/common/schemas/polls";

export interface PollsTables {
  polls: {
    id: string;
    classId: string;
    kind: "ranking" | "motto" | "design";
    title: string;
    /** JSON: `{id, text}` for each question of a ranking. */
    questions: string;
    /** Still "open" between the closing time and its timer: read it through `statusAt`. */
    status: PollStatus;
    closesAt: string | null;
    /** Of the secret that the voter hashes are made with. Set while the poll is open. */
    secretFingerprint: string | null;
    createdAt: string;
  };
  designOptions: DesignOption & { classId: string; pollId: string; place: number };
  votes: {
    pollId: string;
    voterHash: string;
    questionId: string;
    /** The nominee's user id, or the id of an option of a motto or design vote. */
    choiceId: string;
    /** 1 while the poll is open. Closing merges equal votes into one row. */
    count: number;
  };
  voterReceipts: {
    pollId: string;
    userId: string;
  };
}
