import { later } from "@yearbook/common/rules/durations";
import { sql } from "kysely";
import { afterAll } from "vitest";
import { createLogger } from "../src/adapters/log";
import { isPostgres } from "../src/models/database/database";
import { openPostgres } from "../src/models/database/postgres";
import { startStandIn } from "../src/standIn/standIn";
import { startCluster } from "./cluster/tools/cluster";
import { scratchPostgres } from "./postgres";

/** Options that cannot be handed to another process. */
const ONE_PROCESS_ONLY = ["database", "clock", "newSignInCode", "log", "webRoot"];

/** A stand-in for one test file, on the database under test. Call it at the file's top level. */
export async function startWorld(options: Parameters<typeof startStandIn>[0] = {}) {
  const postgres = process.env.ON_POSTGRES ? await scratchPostgres() : undefined;
  const database = postgres && openPostgres(postgres.url, createLogger("error"));
  const all = { ...(database && { database }), ...options };
  const spread = process.env.ON_CLUSTER && !ONE_PROCESS_ONLY.some((name) => name in options);
  const standIn = await (spread ? startCluster(postgres!.url, all) : startStandIn(all));
  afterAll(async () => {
    await standIn.close();
    await postgres?.drop();
  });
  const db = standIn.services.database.read;

  return {
    ...standIn,
    db,
    /** The instant this many milliseconds from now. */
    in: (milliseconds: number) => later(standIn.now(), milliseconds),
    advance: (milliseconds: number) => standIn.setClock(later(standIn.now(), milliseconds)),
    /** Runs the jobs, then takes this person's mail out of the box. */
    async takeMail({ email }: { email: string }) {
      await standIn.runJobs();
      const theirs = standIn.mails.filter((mail) => mail.to === email && !mail.isSignIn);
      for (const mail of theirs) standIn.mails.splice(standIn.mails.indexOf(mail), 1);
      return theirs;
    },
    /** Every row of every table. */
    async dump() {
      const { rows: tables } = await (
        isPostgres(db)
          ? sql<any>`select tablename as name from pg_tables where schemaname = current_schema()`
          : sql<any>`select name from sqlite_schema where type = 'table'`
      ).execute(db);
      const dump: Record<string, any[]> = {};
      for (const { name } of tables) dump[name] = await db.selectFrom(name).selectAll().execute();
      return dump;
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
