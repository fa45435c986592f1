import type { Lettering } from "@yearbook/common/schemas/prints";
import type { Db } from "../database/database";

export async function letteringOf(db: Db, classId: string): Promise<Lettering> {
  const row = await db
    .selectFrom("letterings")
    .selectAll()
    .where("classId", "=", classId)
    .executeTakeFirst();
  return { style: row?.style ?? "college", accent: row?.accent !== 0 };
}

export function saveLettering(db: Db, classId: string, { style, accent }: Lettering) {
  const row = { style, accent: accent ? 1 : 0 } as const;
  return db
    .insertInto("letterings")
    .values({ classId, ...row })
    .onConflict((conflict) => conflict.column("classId").doUpdateSet(row))
    .execute();
}
