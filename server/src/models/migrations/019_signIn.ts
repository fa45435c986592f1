import { sql } from "kysely";
import type { Db } from "../database/database";
import { addIndex, maybeOwnedBy, recordTable, required } from "./columns";

/** An address could have only one code. Those that are on their way stay valid. */
export async function allowSeveralCodes(db: Db): Promise<void> {
  await recordTable(db, "mailedCodes")
    .addColumn("email", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("linkHash", "text")
    .addColumn("network", "text", required)
    .addColumn("inviteCode", "text")
    .addColumn("userId", "text", maybeOwnedBy("users"))
    .addColumn("wrongTries", "integer", required)
    .addColumn("wrongTriesElsewhere", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await addIndex(db, "mailedCodes", "email");
  await addIndex(db, "mailedCodes", "userId");
  await sql`
    insert into "mailedCodes"
      (id, email, "codeHash", network, "inviteCode", "wrongTries", "wrongTriesElsewhere", "expiresAt")
    select "codeHash", email, "codeHash", '', "inviteCode", "wrongTries", 0, "expiresAt"
    from "signInCodes"`.execute(db);
  await db.schema.dropTable("signInCodes").execute();
}
