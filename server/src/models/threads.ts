import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import { asPage } from "./database/paging";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type ThreadRow = Tables["threads"];

const countedThreads = (db: Db, reader?: MemberKey) =>
  db
    .selectFrom("threads")
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom("posts")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .whereRef("threadId", "=", "threads.id")
        .where("deleted", "=", 0)
        .where(isUnblocked(reader, "posts.authorId"))
        .as("postCount"),
    )
    .$narrowType<{ postCount: number }>();

export const threadById = (db: Db, id: string, reader?: MemberKey) =>
  countedThreads(db, reader).where("id", "=", id).executeTakeFirst();

export const threadAuthor = (db: Db, id: string) =>
  db.selectFrom("threads").select(["id", "authorId"]).where("id", "=", id).executeTakeFirst();

export async function threadPage(db: Db, reader: MemberKey, before?: string) {
  const { threadsPerPage } = FORUM_LIMITS;
  const rows = await countedThreads(db, reader)
    .where("classId", "=", reader.classId)
    .where(isUnblocked(reader, "threads.authorId"))
    .$if(before !== undefined, (query) => query.where("activityId", "<", before ?? ""))
    .orderBy("activityId", "desc")
    .limit(threadsPerPage + 1)
    .execute();
  return asPage(rows, threadsPerPage, (row) => row.activityId);
}

export const insertThread = (db: Db, row: ThreadRow) =>
  db.insertInto("threads").values(row).execute();

export const markThreadActive = (db: Db, post: Tables["posts"]) =>
  db
    .updateTable("threads")
    .set({ activeAt: post.createdAt, activityId: post.id })
    .where("id", "=", post.threadId)
    .execute();

export const deleteThreadRow = (db: Db, id: string) =>
  db.deleteFrom("threads").where("id", "=", id).execute();
