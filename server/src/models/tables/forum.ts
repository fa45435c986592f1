export interface ForumTables {
  threads: {
    id: string;
    classId: string;
    authorId: string | null;
    title: string;
    createdAt: string;
    activeAt: string;
    /** The id of the latest post, or the thread's own. Unlike `activeAt` it never ties. */
    activityId: string;
  };
  posts: {
    id: string;
    classId: string;
    threadId: string;
    authorId: string | null;
    body: string;
    createdAt: string;
    editedAt: string | null;
    deleted: 0 | 1;
  };
}
