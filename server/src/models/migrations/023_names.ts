import { sql } from "kysely";
import type { Db } from "../database/database";
import { addIndex, classRecordTable, maybeOwnedBy, ownedBy, required } from "./columns";

async function createNames(db: Db) {
  await classRecordTable(db, "backPrintNames")
    .addColumn("roundId", "text", ownedBy("rounds"))
    .addColumn("userId", "text", maybeOwnedBy("users"))
    .addColumn("firstName", "text", required)
    .addColumn("surname", "text", required)
    .addColumn("spelling", "text")
    .addColumn("verbatim", "integer", required)
    .addColumn("omitted", "text")
    .addColumn("admitted", "integer", required)
    .addColumn("confirmed", "integer", required)
    .addColumn("checked", "integer", required)
    .addColumn("locked", "integer", required)
    .addUniqueConstraint("backPrintNames_owner", ["roundId", "userId"])
    .execute();
  await addIndex(db, "backPrintNames", "classId");
  await addIndex(db, "backPrintNames", "userId");
}

/** A class has one round so far, so a member's entry can take their membership's id. */
async function moveChoices(db: Db) {
  const firstName = sql`coalesce(m."firstName", u."firstName")`;
  const surname = sql`coalesce(m.surname, u.surname)`;
  await sql`
    insert into "backPrintNames"
    select m.id, m."classId", m."classId", m."userId", ${firstName}, ${surname},
      case when a."backPrintChosen" = 1
        then nullif(a."backPrintName", trim(${firstName} || ' ' || ${surname})) end,
      0,
      case when a."backPrintChosen" = 1 and a."backPrintName" is null then 'declined' end,
      1 - m.removed, coalesce(a."backPrintChosen", 0), 0, 0
    from memberships m
    join users u on u.id = m."userId"
    left join "participations" a on a."roundId" = m."classId" and a."userId" = m."userId"`.execute(
    db,
  );
  for (const column of ["backPrintChosen", "backPrintName"]) {
    await db.schema.alterTable("participations").dropColumn(column).execute();
  }
}

/** Lists kept no names. They all get today's, so that the next change shows. */
async function createSentNames(db: Db) {
  await db.schema
    .createTable("sentNames")
    .addColumn("roundId", "text", ownedBy("rounds"))
    .addColumn("nameId", "text", required)
    .addColumn("name", "text")
    .addColumn("firstList", "integer", required)
    .addColumn("lastList", "integer")
    .execute();
  await addIndex(db, "sentNames", "roundId");
  await addIndex(db, "sentNames", "nameId");
  const name = sql`coalesce(spelling, trim("firstName" || ' ' || surname))`;
  await sql`
    insert into "sentNames" ("roundId", "nameId", name, "firstList")
    select "roundId", id, ${name}, 1 from "backPrintNames"
    where admitted = 1 and omitted is null and ${name} <> ''
      and "roundId" in (select "roundId" from "printerLists")`.execute(db);
}

export async function addNameLists(db: Db): Promise<void> {
  await db.schema
    .alterTable("rounds")
    .addColumn("nameStyle", "text", (column) => column.notNull().defaultTo("full"))
    .execute();
  await createNames(db);
  await moveChoices(db);
  await createSentNames(db);
}
