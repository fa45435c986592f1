import { compareText } from "@yearbook/common/rules/names";
import type { Sponsor } from "@yearbook/common/schemas/sponsors";
import type { Db } from "./database/database";
import type { Tables } from "./tables";

type SponsorRow = Tables["sponsors"];

const fromRow = (row: SponsorRow): Sponsor => ({
  ...row,
  paid: row.paid === 1,
  wantsCopy: row.wantsCopy === 1,
});

const toRow = (sponsor: Sponsor): SponsorRow => ({
  ...sponsor,
  paid: sponsor.paid ? 1 : 0,
  wantsCopy: sponsor.wantsCopy ? 1 : 0,
});

/** By name. */
export async function sponsorsOf(db: Db, classId: string): Promise<Sponsor[]> {
  const rows = await db
    .selectFrom("sponsors")
    .selectAll()
    .where("classId", "=", classId)
    .orderBy("id")
    .execute();
  return rows.map(fromRow).sort((a, b) => compareText(a.name, b.name));
}

export async function sponsorById(db: Db, id: string) {
  const row = await db.selectFrom("sponsors").selectAll().where("id", "=", id).executeTakeFirst();
  return row && fromRow(row);
}

export const insertSponsor = (db: Db, sponsor: Sponsor) =>
  db.insertInto("sponsors").values(toRow(sponsor)).execute();

export const saveSponsor = (db: Db, sponsor: Sponsor) =>
  db.updateTable("sponsors").set(toRow(sponsor)).where("id", "=", sponsor.id).execute();

export const deleteSponsorRow = (db: Db, id: string) =>
  db.deleteFrom("sponsors").where("id", "=", id).execute();
