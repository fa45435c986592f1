import { randomInt } from "node:crypto";
import type { Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

/** Who may learn that a write has happened. Its writer always may, unless it is `nobody`. */
export type Audience = "class" | "organisers" | "operators" | "writer" | "nobody";

const OPERATORS = { id: "operators", classId: null, userId: null };

const setMark = prepared((db, { id, classId, userId, audience, mark }: Tables["changes"]) =>
  db
    .insertInto("changes")
    .values({ id, classId, userId, audience, mark })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ mark })),
);

/**
 * Each writer has a row of their own, so concurrent orders never wait for one another. The mark is
 * random, so the row tells neither when nor how often they wrote.
 */
export async function noteChange(
  db: Db,
  audience: Audience,
  { classId, userId }: { classId?: string; userId?: string },
): Promise<void> {
  if (audience === "nobody") return;
  const id = [audience, classId, userId].join();
  const row =
    audience === "operators" ? OPERATORS : { id, classId: classId ?? null, userId: userId ?? null };
  await setMark(db, { ...row, audience, mark: randomInt(1, 2 ** 31) });
}

interface Reader {
  userId: string;
  classId: string;
  /** The audiences that the reader belongs to, beside their class. */
  inClass: Audience;
  inService: Audience;
}

/** A number that changes with each write that the reader may learn of. */
export const marksFor = prepared((db, { userId, classId, inClass, inService }: Reader) =>
  db
    .selectFrom("changes")
    .select(({ fn }) => fn.sum<number | null>("mark").as("sum"))
    .where((row) =>
      row.or([
        row("userId", "=", userId),
        row("id", "=", inService),
        row("classId", "=", classId).and("audience", "in", ["class", inClass]),
      ]),
    ),
);

/** Changes with each write that the class's organisers may learn of. */
export const marksOfClass = (db: Db, classId: string) =>
  marksFor(db, { userId: "", classId, inClass: "organisers", inService: "nobody" });
