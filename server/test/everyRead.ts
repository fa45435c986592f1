import { fillPath } from "@yearbook/common/endpoints/endpoint";
import type { Db } from "../src/models/database/database";
import { ROUTES } from "../src/routes";

/** Every JSON page that a class's organiser can ask for, once for each record that it may name. */
export async function everyRead(db: Db, classId: string) {
  const reads: { route: string; path: string }[] = [];
  const members = db.selectFrom("memberships").select("userId").where("classId", "=", classId);
  for (const { endpoint, record } of ROUTES) {
    const { method, access, download, path } = endpoint;
    if (method !== "GET" || download || access === "operator" || access === "public") continue;
    const named = record
      ? await db.selectFrom(record).select("id").where("classId", "=", classId).execute()
      : path.includes(":userId")
        ? await members.execute()
        : [{}];
    for (const params of named)
      reads.push({ route: path, path: fillPath(path, { classId, ...params }) });
  }
  return reads;
}
