import type { PrinterDetails } from "@yearbook/common/schemas/printer";
import type { Db } from "../database/database";
import type { MemberKey } from "../members";
import type { Tables } from "../tables";

const NO_DETAILS: PrinterDetails = { contact: "", deliveryDate: null, note: "" };

export const printerDetailsOf = async (db: Db, classId: string): Promise<PrinterDetails> =>
  (await db
    .selectFrom("printerDetails")
    .select(["contact", "deliveryDate", "note"])
    .where("classId", "=", classId)
    .executeTakeFirst()) ?? NO_DETAILS;

export const savePrinterDetails = (
  db: Db,
  classId: string,
  change: Partial<Tables["printerDetails"]>,
) =>
  db
    .insertInto("printerDetails")
    .values({ classId, contactBy: null, ...NO_DETAILS, ...change })
    .onConflict((conflict) => conflict.column("classId").doUpdateSet({ classId, ...change }))
    .execute();

export const clearContactBy = (db: Db, { classId, userId }: MemberKey) =>
  db
    .updateTable("printerDetails")
    .set({ contact: "" })
    .where("classId", "=", classId)
    .where("contactBy", "=", userId)
    .returning("classId")
    .execute();
