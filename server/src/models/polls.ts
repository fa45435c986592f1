import type { Question } from "@yearbook/common/schemas/polls";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

export type PollRow = Tables["polls"];

export const questionsOf = (poll: PollRow) => JSON.parse(poll.questions) as Question[];

const pollRows = prepared((db, { id }: { id: string }) =>
  db.selectFrom("polls").selectAll().where("id", "=", id),
);

export const pollById = async (db: Db, id: string): Promise<PollRow | undefined> =>
  (await pollRows(db, { id }))[0];

/** Newest first. */
const rowsOfKind = prepared((db, { classId, kind }: Pick<PollRow, "classId" | "kind">) =>
  db
    .selectFrom("polls")
    .selectAll()
    .where("classId", "=", classId)
    .where("kind", "=", kind)
    .orderBy("id", "desc"),
);

export const pollsOf = (db: Db, classId: string, kind: PollRow["kind"]) =>
  rowsOfKind(db, { classId, kind });

/** Of every class, including those whose closing time has passed unrecorded. */
export const unsealedPolls = (db: Db) =>
  db.selectFrom("polls").selectAll().where("status", "=", "open").execute();

export const savePoll = (db: Db, row: PollRow) =>
  db
    .insertInto("polls")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();

export const deletePollRow = (db: Db, id: string) =>
  db.deleteFrom("polls").where("id", "=", id).execute();
