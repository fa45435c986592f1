import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openSqlite } from "../database/sqlite";
import { liveCodes } from "../mailedCodes";
import { createAccounts } from "./001_accounts";
import { allowSeveralCodes } from "./019_signIn";

test("a code that was on its way keeps its invitation and its wrong tries", async () => {
  const database = openSqlite();
  onTestFinished(() => database.close());
  await database.write(async (db) => {
    await createAccounts(db);
    await sql`insert into "signInCodes" values ('a@example.org', 'hash', 'invite', 2, '2027-02')`.execute(
      db,
    );
    await allowSeveralCodes(db);
  });
  expect(await liveCodes(database.read, "a@example.org", "2027-01")).toMatchObject([
    { codeHash: "hash", inviteCode: "invite", wrongTries: 2, userId: null },
  ]);
});
