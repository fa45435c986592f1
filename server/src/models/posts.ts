import { FORUM_LIMITS } from "@yearbook/common/limits/forum";
import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import { asPage } from "./database/paging";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type PostRow = Tables["posts"];

export const postById = (db: Db, id: string) =>
  db.selectFrom("posts").selectAll().where("id", "=", id).executeTakeFirst();

export async function postPage(db: Db, reader: MemberKey, threadId: string, before?: string) {
  const { postsPerPage } = FORUM_LIMITS;
  const rows = await db
    .selectFrom("posts")
    .selectAll()
    .where("threadId", "=", threadId)
    .where(isUnblocked(reader, "posts.authorId"))
    .$if(before !== undefined, (query) => query.where("id", "<", before ?? ""))
    .orderBy("id", "desc")
    .limit(postsPerPage + 1)
    .execute();
  return asPage(rows, postsPerPage, (row) => row.id);
}

/** Posts that were deleted do not count; those of deleted accounts do. */
export async function hasPostsOfOthers(db: Db, threadId: string, userId: string) {
  const post = await db
    .selectFrom("posts")
    .select("id")
    .where("threadId", "=", threadId)
    .where("deleted", "=", 0)
    .where("authorId", "is distinct from", userId)
    .limit(1)
    .executeTakeFirst();
  return post !== undefined;
}

export const insertPost = (db: Db, row: PostRow) => db.insertInto("posts").values(row).execute();

export const savePost = (db: Db, { id, authorId, body, editedAt, deleted }: PostRow) =>
  db.updateTable("posts").set({ authorId, body, editedAt, deleted }).where("id", "=", id).execute();
