import { isUnblocked } from "./blocks";
import type { Db } from "./database/database";
import { inPages } from "./database/paging";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type CommentRow = Tables["comments"];

/** Oldest first. */
export const commentsWhere = (db: Db, scope: Partial<CommentRow>, reader?: MemberKey) =>
  inPages(
    2000,
    "id",
    db
      .selectFrom("comments")
      .selectAll()
      .where((comment) => comment.and(scope))
      .where(isUnblocked(reader, "comments.authorId")),
  );

export const insertComment = (db: Db, row: CommentRow) =>
  db.insertInto("comments").values(row).execute();

export const changeComment = (db: Db, id: string, change: Partial<CommentRow>) =>
  db.updateTable("comments").set(change).where("id", "=", id).execute();

export const deleteCommentRow = (db: Db, id: string) =>
  db.deleteFrom("comments").where("id", "=", id).execute();
