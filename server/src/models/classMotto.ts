import type { ClassMotto } from "@yearbook/common/schemas/ideas";
import type { Db } from "./database/database";

/** The motto that the class decided on, if it has. `subline` is its second line, or empty. */
export const classMotto = (db: Db, classId: string): Promise<ClassMotto | undefined> =>
  db
    .selectFrom("classMottos")
    .select(["text", "subline", "decidedAt"])
    .where("classId", "=", classId)
    .executeTakeFirst();

export const saveClassMotto = (db: Db, classId: string, motto: ClassMotto) =>
  db
    .insertInto("classMottos")
    .values({ classId, ...motto })
    .onConflict((conflict) => conflict.column("classId").doUpdateSet(motto))
    .execute();

export const deleteClassMotto = (db: Db, classId: string) =>
  db.deleteFrom("classMottos").where("classId", "=", classId).execute();
