import type { FieldHistory } from "@yearbook/common/rules/profileTemplate";
import type { Db } from "./database/database";

export type StoredTemplate = FieldHistory & { photoSlots: number };

export async function templateOf(db: Db, classId: string): Promise<StoredTemplate> {
  const row = await db
    .selectFrom("profileTemplates")
    .selectAll()
    .where("classId", "=", classId)
    .executeTakeFirst();
  if (!row) return { fields: [], retiredFields: [], photoSlots: 1 };
  const { fields, retiredFields, photoSlots } = row;
  return { fields: JSON.parse(fields), retiredFields: JSON.parse(retiredFields), photoSlots };
}

export function saveTemplate(db: Db, classId: string, template: StoredTemplate) {
  const columns = {
    fields: JSON.stringify(template.fields),
    retiredFields: JSON.stringify(template.retiredFields),
    photoSlots: template.photoSlots,
  };
  return db
    .insertInto("profileTemplates")
    .values({ classId, ...columns })
    .onConflict((conflict) => conflict.column("classId").doUpdateSet(columns))
    .execute();
}
