import type { IdeaRules } from "@yearbook/common/schemas/ideas";
import type { Db } from "./database/database";

export async function ideaRulesOf(db: Db, classId: string): Promise<IdeaRules> {
  const row = await db
    .selectFrom("ideaRules")
    .select("needsApproval")
    .where("classId", "=", classId)
    .executeTakeFirst();
  return { needsApproval: row?.needsApproval === 1 };
}

export function saveIdeaRules(db: Db, classId: string, { needsApproval }: IdeaRules) {
  const row = { needsApproval: needsApproval ? 1 : 0 } as const;
  return db
    .insertInto("ideaRules")
    .values({ classId, ...row })
    .onConflict((conflict) => conflict.column("classId").doUpdateSet(row))
    .execute();
}
