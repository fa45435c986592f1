import type { ClassMotto } from "@yearbook/common/schemas/ideas";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";

const mottoRow = prepared((db, { classId }: { classId: string }) =>
  db
    .selectFrom("classMottos")
    .select(["text", "subline", "decidedAt"])
    .where("classId", "=", classId),
);

/** The motto that the class decided on, if it has. `subline` is its second line, or empty. */
export const classMotto = async (db: Db, classId: string): Promise<ClassMotto | undefined> =>
  (await mottoRow(db, { classId }))[0];

export const saveClassMotto = (db: Db, classId: string, motto: ClassMotto) =>
  db
    .insertInto("classMottos")
    .values({ classId, ...motto })
    .onConflict((conflict) => conflict.column("classId").doUpdateSet(motto))
    .execute();

export const deleteClassMotto = (db: Db, classId: string) =>
  db.deleteFrom("classMottos").where("classId", "=", classId).execute();
