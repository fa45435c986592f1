import type { Motto } from "@yearbook/common/schemas/mottos";
import { sql } from "kysely";
import { newId } from "../adapters/ids";
import { inSlices, type Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

const fromRow = (row: Tables["mottos"]): Motto => ({
  ...row,
  tags: JSON.parse(row.tags) as string[],
  trademark: row.trademark === 1,
});

const toRow = ({ id, title, description, tags, language, trademark }: Motto): Tables["mottos"] => ({
  id,
  title,
  description,
  tags: JSON.stringify(tags),
  language,
  trademark: trademark ? 1 : 0,
});

/** As stored: pass it through `withYear` before a class sees it. */
export async function mottoById(db: Db, id: string): Promise<Motto | undefined> {
  const row = await db.selectFrom("mottos").selectAll().where("id", "=", id).executeTakeFirst();
  return row && fromRow(row);
}

export const allMottos = async (db: Db): Promise<Motto[]> =>
  (await db.selectFrom("mottos").selectAll().execute()).map(fromRow);

const versionRows = prepared((db) => db.selectFrom("mottoVersion").select("id"));

export async function archiveVersion(db: Db): Promise<string> {
  const [row] = await versionRows(db, {});
  return row?.id ?? "";
}

// A counter would repeat after a backup is restored, and phones would keep the wrong archive.
const renewVersion = (db: Db) => db.updateTable("mottoVersion").set({ id: newId() }).execute();

/** Adds the mottos, replacing those whose id exists. */
export async function saveMottos(db: Db, mottos: readonly Motto[]): Promise<void> {
  if (mottos.length === 0) return;
  await inSlices(mottos.map(toRow), (rows) =>
    db
      .insertInto("mottos")
      .values(rows)
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(({ ref }) => ({
          title: ref("excluded.title"),
          description: ref("excluded.description"),
          tags: ref("excluded.tags"),
          language: ref("excluded.language"),
          trademark: ref("excluded.trademark"),
        })),
      )
      .execute(),
  );
  await renewVersion(db);
}

export async function deleteMotto(db: Db, id: string): Promise<void> {
  await db.deleteFrom("mottos").where("id", "=", id).execute();
  await renewVersion(db);
}

export async function shippedIds(db: Db): Promise<Set<string>> {
  const rows = await db.selectFrom("shippedMottos").select("id").execute();
  return new Set(rows.map(({ id }) => id));
}

export const markShipped = (db: Db, ids: readonly string[]) =>
  inSlices(ids, (slice) =>
    db
      .insertInto("shippedMottos")
      .values(slice.map((id) => ({ id })))
      .execute(),
  );

// The id, the flags and JSON's punctuation.
const BYTES_AROUND_ENTRY = 125;

/** How many entries there are, and about how many bytes they make as JSON. */
export async function archiveSize(db: Db) {
  const textBytes = sql`octet_length(title) + octet_length(description) + octet_length(tags)`;
  const { entries, bytes } = await db
    .selectFrom("mottos")
    .select(({ fn }) => [
      fn.countAll<number>().as("entries"),
      sql<number>`coalesce(sum(${textBytes}), 0)`.as("bytes"),
    ])
    .executeTakeFirstOrThrow();
  return { entries, bytes: bytes + entries * BYTES_AROUND_ENTRY };
}

/** A class holds an archive entry at most once, so rows are classes. */
export const classesPerMotto = (db: Db) =>
  db
    .selectFrom("ideas")
    .innerJoin("mottos", "mottos.id", "ideas.mottoId")
    .select(({ fn }) => ["mottos.id as mottoId", fn.countAll<number>().as("classes")])
    .groupBy("mottos.id")
    .execute();

/** The graduation year of each class that a person is in, in the order joined. */
export const classYearsOf = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom("memberships")
    .innerJoin("classes", "classes.id", "memberships.classId")
    .select(["classId", "year"])
    .where("userId", "=", userId)
    .where("removed", "=", 0)
    .orderBy("memberships.id"),
);
