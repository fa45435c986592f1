export interface WorkTables {
  migrations: { name: string };
  outbox: {
    id: string;
    kind: "signIn" | "mail" | "push" | "removeFile";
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
  rateCounts: { id: string; count: number; resetsAt: string };
  /** The first reply to each Idempotency-Key. */
  answers: {
    userId: string;
    key: string;
    classId: string;
    requestHash: string;
    /** Null once what it told of was deleted. */
    reply: string | null;
    createdAt: string;
  };
}
