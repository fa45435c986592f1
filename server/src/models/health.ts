import type { Db } from "./database/database";

export const pingDatabase = (db: Db) =>
  db.selectFrom("migrations").select("name").limit(1).execute();
