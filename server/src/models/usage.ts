import type { Db } from "./database/database";
import { prepared } from "./database/prepared";

type Uploader = { classId: string } | { uploaderId: string };

/** The bytes of a class's or a person's photos, documents and files for prints. */
export async function uploadedBytes(db: Db, scope: Uploader): Promise<number> {
  let total = 0;
  for (const table of ["photos", "files", "printFiles"] as const) {
    const { bytes } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.sum<number | null>("byteSize").as("bytes"))
      .where((row) => row.and(scope))
      .executeTakeFirstOrThrow();
    total += bytes ?? 0;
  }
  return total;
}

const ordersCounter = (owner: "userId" | "guestId" | "classId") =>
  prepared((db, { classId, ownerId }: { classId: string; ownerId: string }) =>
    db
      .selectFrom("orders")
      .select(({ fn }) => fn.countAll<number>().as("count"))
      .where(owner, "=", ownerId)
      .$if(owner === "userId", (query) => query.where("classId", "=", classId)),
  );

export const countOrdersOf = {
  member: ordersCounter("userId"),
  guest: ordersCounter("guestId"),
  class: ordersCounter("classId"),
};

export async function countWritten(
  db: Db,
  table: "threads" | "posts" | "comments",
  scope: { classId: string; authorId: string },
): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where((row) => row.and(scope))
    .executeTakeFirstOrThrow();
  return count;
}
