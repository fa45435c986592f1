export interface WorkTables {
  migrations: { name: string };
  outbox: {
    id: string;
    /** `signUp` is a code to an address that has no account. */
    kind: "signIn" | "signUp" | "mail" | "push" | "removeFile";
    userId: string | null;
    classId: string | null;
    /** The address, push token or file key. */
    target: string;
    payload: string;
    /** A newer entry for the same class, person and topic takes this one's place. */
    topic: string | null;
    broadcastId: string | null;
    attempts: number;
    /** How often the mail server refused it without saying whose fault that is. */
    refusals: number;
    dueAt: string;
    expiresAt: string;
  };
  timers: { classId: string; kind: string; subjectId: string; dueAt: string };
  /** The large deletions that are under way. */
  deletions: {
    /** Of what is being deleted. */
    id: string;
    kind: "class" | "account" | "thread" | "album" | "profile" | "poll";
    /** Null for an account. */
    classId: string | null;
    dueAt: string;
  };
  /** What the change feed is made of. A write gives its row a new mark. */
  changes: {
    id: string;
    classId: string | null;
    userId: string | null;
    audience: string;
    mark: number;
  };
  rateCounts: { id: string; count: number; resetsAt: string };
  /** The Idempotency-Keys that were used. It holds nobody's words. */
  handledRequests: {
    userId: string;
    keyHash: string;
    /** Null for a key that was withdrawn before its request arrived. */
    requestHash: string | null;
    /** JSON: the id of the reply's record, and the fields that its route keeps. */
    outcome: string | null;
    createdAt: string;
  };
}
