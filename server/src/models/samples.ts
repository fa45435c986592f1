import { fullName } from "@yearbook/common/rules/names";
import type { Db } from "./database/database";
import type { Tables } from "./tables";

type SampleRow = Tables["sampleRequests"];

/** Newest first. With no filter, those of every class. */
export async function sampleRequests(db: Db, { id, classId }: Partial<SampleRow> = {}) {
  let query = db
    .selectFrom("sampleRequests as request")
    .innerJoin("classes", "classes.id", "request.classId")
    .innerJoin("users", "users.id", "request.requesterId")
    .innerJoin("memberships", (join) =>
      join
        .onRef("memberships.userId", "=", "request.requesterId")
        .onRef("memberships.classId", "=", "request.classId"),
    )
    .selectAll("request")
    .select(({ fn }) => [
      "school",
      "memberships.removed as requesterRemoved",
      fn.coalesce("memberships.firstName", "users.firstName").as("firstName"),
      fn.coalesce("memberships.surname", "users.surname").as("surname"),
    ])
    .orderBy("request.id", "desc");
  if (id) query = query.where("request.id", "=", id);
  if (classId) query = query.where("request.classId", "=", classId);
  return (await query.execute()).map((row) => ({ ...row, requesterName: fullName(row) }));
}

export const insertSample = (db: Db, row: SampleRow) =>
  db.insertInto("sampleRequests").values(row).execute();

export const updateSample = (db: Db, id: string, change: Pick<SampleRow, "status" | "note">) =>
  db.updateTable("sampleRequests").set(change).where("id", "=", id).execute();

export const deleteSample = (db: Db, id: string) =>
  db.deleteFrom("sampleRequests").where("id", "=", id).execute();
