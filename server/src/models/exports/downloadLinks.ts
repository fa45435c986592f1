import type { ExportKind } from "@yearbook/common/schemas/exports";
import type { Db } from "../database/database";
import type { Tables } from "../tables";

/** What a ZIP holds: kinds of the export, or else only the shop's files. */
export type BundleKind = ExportKind | "printerPack";

type DownloadLink = Omit<Tables["downloadLinks"], "kinds"> & { kinds: BundleKind[] };

export const insertDownloadLink = (db: Db, link: DownloadLink) =>
  db
    .insertInto("downloadLinks")
    .values({ ...link, kinds: JSON.stringify(link.kinds) })
    .execute();

export const downloadLinkExists = async (db: Db, id: string) =>
  (await db.selectFrom("downloadLinks").select("id").where("id", "=", id).execute()).length > 0;

/** Of two requests at once, only one gets the link. */
export async function takeDownloadLink(db: Db, id: string): Promise<DownloadLink | undefined> {
  const row = await db
    .deleteFrom("downloadLinks")
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
  return row && { ...row, kinds: JSON.parse(row.kinds) as BundleKind[] };
}
