import type { Motto } from "@yearbook/common/schemas/mottos";
import { sql } from "kysely";
import { newId } from "../adapters/ids";
import { inSlices, type Db } from "./database/database";
import { prepared } from "./database/prepared";
import type { Tables } from "./tables";

const fromRow = (row: Tables["mottos"]): Motto => ({
  id: row.id,
  title: row.title,
  description: row.description,
  tags: JSON.parse(row.tags) as string[],
  keywords: JSON.parse(row.keywords) as string[],
  language: row.language,
  trademark: row.trademark === 1,
  classic: row.classic === 1,
});

const toRow = (motto: Motto, asShipped: boolean): Tables["mottos"] => ({
  ...motto,
  tags: JSON.stringify(motto.tags),
  keywords: JSON.stringify(motto.keywords),
  trademark: motto.trademark ? 1 : 0,
  classic: motto.classic ? 1 : 0,
  asShipped: asShipped ? 1 : 0,
});

/** As stored: pass it through `forClass` before a class sees it. */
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
export async function saveMottos(
  db: Db,
  mottos: readonly Motto[],
  { asShipped = false } = {},
): Promise<void> {
  if (mottos.length === 0) return;
  await inSlices(
    mottos.map((motto) => toRow(motto, asShipped)),
    (rows) =>
      db
        .insertInto("mottos")
        .values(rows)
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet(({ ref }) => ({
            title: ref("excluded.title"),
            description: ref("excluded.description"),
            tags: ref("excluded.tags"),
            keywords: ref("excluded.keywords"),
            language: ref("excluded.language"),
            trademark: ref("excluded.trademark"),
            classic: ref("excluded.classic"),
            asShipped: ref("excluded.asShipped"),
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

export const mottosAsShipped = async (db: Db): Promise<Motto[]> =>
  (await db.selectFrom("mottos").selectAll().where("asShipped", "=", 1).execute()).map(fromRow);

/** Unlike one that the operator removed, a retired motto may come back with a later release. */
export async function retireMottos(db: Db, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const table of ["mottos", "shippedMottos"] as const) {
    await inSlices(ids, (slice) => db.deleteFrom(table).where("id", "in", slice).execute());
  }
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
const BYTES_AROUND_ENTRY = 155;

/** How many entries there are, and about how many bytes they make as JSON. */
export async function archiveSize(db: Db) {
  const textBytes = sql`octet_length(title) + octet_length(description) + octet_length(tags) + octet_length(keywords)`;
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

/** The years of each class that a person is in, in the order joined. */
export const classYearsOf = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom("memberships")
    .innerJoin("classes", "classes.id", "memberships.classId")
    .select(["classId", "year", "schoolYears"])
    .where("userId", "=", userId)
    .where("removed", "=", 0)
    .orderBy("memberships.id"),
);
