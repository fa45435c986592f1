import { isUnblocked } from "./blocks";
import { inSlices, type Db } from "./database/database";
import { prepared } from "./database/prepared";
import { likesOn } from "./likes";
import type { MemberKey } from "./members";
import type { Tables } from "./tables";

export type IdeaRow = Tables["ideas"];

export const ideaLikes = likesOn("ideaLikes", "ideas");

const ideaRows = prepared((db, { id }: { id: string }) =>
  db.selectFrom("ideas").selectAll().where("id", "=", id),
);

export const ideaById = async (db: Db, id: string): Promise<IdeaRow | undefined> =>
  (await ideaRows(db, { id }))[0];

const inClass = (db: Db, classId: string) =>
  db.selectFrom("ideas").selectAll().where("classId", "=", classId);

/** Hidden and merged ones included, here and below. The shortlist is the class's, so no block thins it. */
export const ideasOf = prepared((db, { classId, userId }: MemberKey) =>
  inClass(db, classId).where((idea) =>
    idea("shortlisted", "=", 1).or(isUnblocked({ classId, userId }, "ideas.authorId")),
  ),
);

export const ideasWithIds = (db: Db, classId: string, ids: readonly string[]) =>
  inClass(db, classId).where("id", "in", ids).execute();

export const ideasWithTextKey = (db: Db, classId: string, textKey: string) =>
  inClass(db, classId).where("textKey", "=", textKey).orderBy("id").execute();

export const ideaSavedFrom = (db: Db, classId: string, mottoId: string) =>
  inClass(db, classId).where("mottoId", "=", mottoId).executeTakeFirst();

export const ideasMergedInto = (db: Db, id: string) =>
  db.selectFrom("ideas").selectAll().where("mergedIntoId", "=", id).execute();

const hiddenIds = (db: Db, classId: string) =>
  db.selectFrom("ideas").select("id").where("classId", "=", classId).where("hidden", "=", 1);

/** With those that were merged into one. */
export const hiddenIdeasOf = (db: Db, classId: string) =>
  inClass(db, classId)
    .where((idea) => idea("hidden", "=", 1).or("mergedIntoId", "in", hiddenIds(db, classId)))
    .execute();

/** Those of the ideas that still exist and are not hidden, nor merged into one that is. */
export const unhiddenIdeas = (db: Db, classId: string, ids: readonly string[]) =>
  inClass(db, classId)
    .where("id", "in", ids)
    .where("hidden", "=", 0)
    .where((idea) =>
      idea("mergedIntoId", "is", null).or("mergedIntoId", "not in", hiddenIds(db, classId)),
    )
    .execute();

export const ideaCounts = (db: Db, { classId, userId }: MemberKey) =>
  db
    .selectFrom("ideas")
    .select(({ fn }) => [
      fn.countAll<number>().as("all"),
      fn.countAll<number>().filterWhere("authorId", "=", userId).as("own"),
      fn.countAll<number>().filterWhere("shortlisted", "=", 1).as("shortlisted"),
      fn
        .countAll<number>()
        .filterWhere((idea) => idea.and({ awaitsApproval: 1, hidden: 0, mergedIntoId: null }))
        .as("awaiting"),
    ])
    .where("classId", "=", classId)
    .executeTakeFirstOrThrow();

export const insertIdea = (db: Db, row: IdeaRow) => db.insertInto("ideas").values(row).execute();

export const saveIdea = (db: Db, row: IdeaRow) =>
  db.updateTable("ideas").set(row).where("id", "=", row.id).execute();

export const deleteIdeaRow = (db: Db, id: string) =>
  db.deleteFrom("ideas").where("id", "=", id).execute();

/** Makes them ideas of their own again, and no more visible than the one that stood for them. */
export const unmergeIdeas = (db: Db, ids: readonly string[], kept: IdeaRow) =>
  inSlices(ids, (slice) =>
    db
      .updateTable("ideas")
      .set({ mergedIntoId: null, ...(kept.hidden === 1 && { hidden: 1 }) })
      .where("id", "in", slice)
      .execute(),
  );

/** Takes along what was merged into it before, so that no chain forms. */
export const markMerged = (db: Db, id: string, mergedIntoId: string) =>
  db
    .updateTable("ideas")
    .set({ mergedIntoId, shortlisted: 0 })
    .where((row) => row.or({ id, mergedIntoId: id }))
    .execute();
