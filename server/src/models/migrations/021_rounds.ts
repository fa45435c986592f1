import { sql } from "kysely";
import type { Db } from "../database/database";
import { addIndex, classRecordTable, linkedTo, maybeOwnedBy, ownedBy, required } from "./columns";

// Every class gets a first round. It takes the class's id, which all of its rows hold already.

async function createRounds(db: Db) {
  await classRecordTable(db, "rounds")
    .addColumn("number", "integer", required)
    .addColumn("name", "text", required)
    .addColumn("deadline", "text")
    .addColumn("quiet", "integer", required)
    .addColumn("remindedAt", "text")
    .addColumn("listedAt", "text")
    .addColumn("note", "text", required)
    .addColumn("contact", "text", required)
    .addColumn("contactBy", "text", linkedTo("users"))
    .addColumn("deliveryDate", "text")
    .addColumn("printerNote", "text", required)
    .addUniqueConstraint("rounds_number", ["classId", "number"])
    .execute();
  await addIndex(db, "rounds", "contactBy");
  await sql`
    insert into rounds
    select c.id, c.id, 1, '', r.deadline, 0, r."remindedAt",
      (select max("createdAt") from "printerLists" l where l."classId" = c.id), '',
      coalesce(d.contact, ''), d."contactBy", d."deliveryDate", coalesce(d.note, '')
    from classes c
    left join "clothingRounds" r on r."classId" = c.id
    left join "printerDetails" d on d."classId" = c.id`.execute(db);
  await db.schema.dropTable("clothingRounds").execute();
  await db.schema.dropTable("printerDetails").execute();
}

async function addRoundIds(db: Db) {
  for (const table of ["clothingItems", "roundChanges", "downloadLinks"]) {
    // SQLite adds a foreign key only as a column that may be null.
    await db.schema
      .alterTable(table)
      .addColumn("roundId", "text", maybeOwnedBy("rounds"))
      .execute();
    await sql`update ${sql.table(table)} set "roundId" = "classId"`.execute(db);
    await addIndex(db, table, "roundId", ...(table === "clothingItems" ? ["position"] : []));
  }
}

async function moveParticipations(db: Db) {
  await db.schema
    .createTable("participations")
    .addColumn("roundId", "text", ownedBy("rounds"))
    .addColumn("userId", "text", ownedBy("users"))
    .addColumn("notOrdering", "integer", required)
    .addColumn("backPrintChosen", "integer", required)
    .addColumn("backPrintName", "text")
    .addPrimaryKeyConstraint("participations_key", ["roundId", "userId"])
    .execute();
  await addIndex(db, "participations", "userId");
  // An order takes back "I'm not ordering".
  await sql`
    insert into "participations"
    select "classId", "userId",
      case when exists (
        select 1 from orders o
        where o."userId" = a."userId" and o."classId" = a."classId" and status = 'active'
      ) then 0 else "notOrdering" end,
      "backPrintChosen", "backPrintName"
    from "clothingAnswers" a`.execute(db);
  await db.schema.dropTable("clothingAnswers").execute();
}

async function renumberLists(db: Db) {
  await db.schema.alterTable("printerLists").renameTo("listsOfClasses").execute();
  await classRecordTable(db, "printerLists")
    .addColumn("roundId", "text", ownedBy("rounds"))
    .addColumn("number", "integer", required)
    .addColumn("fingerprint", "text", required)
    .addColumn("counts", "text", required)
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("printerLists_numberInRound", ["roundId", "number"])
    .execute();
  await addIndex(db, "printerLists", "classId");
  await sql`
    insert into "printerLists"
    select id, "classId", "classId", number, fingerprint, counts, "createdAt"
    from "listsOfClasses"`.execute(db);
  await db.schema.dropTable("listsOfClasses").execute();
}

export async function addRounds(db: Db): Promise<void> {
  await createRounds(db);
  await addRoundIds(db);
  await moveParticipations(db);
  await renumberLists(db);
}
