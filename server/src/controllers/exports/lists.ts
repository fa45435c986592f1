import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { roundState } from "@yearbook/common/rules/clothing/deadline";
import { sumOf } from "@yearbook/common/rules/printer/grids";
import { changesBetween, listCountsOf } from "@yearbook/common/rules/printer/lists";
import type { Language } from "@yearbook/common/schemas/basics";
import type { PrinterList } from "@yearbook/common/schemas/printer";
import { newId } from "../../adapters/ids";
import type { PrintJob } from "../../exports/printer/job";
import { fingerprintOf, takeSnapshot } from "../../exports/printer/snapshot";
import { roundOf } from "../../models/clothing/rounds";
import type { Db } from "../../models/database/database";
import { insertList, newestLists, type StoredList } from "../../models/exports/printerLists";
import type { Context } from "../call";

export type ExportCall = Context & { classId: string; language: Language };

/** One more than is shown, since a list's changes are against the one before it. */
export const recentLists = (db: Db, classId: string) =>
  newestLists(db, classId, EXPORT_LIMITS.listsShown + 1);

export const describeLists = (stored: readonly StoredList[]): PrinterList[] =>
  stored.slice(0, EXPORT_LIMITS.listsShown).map(({ number, createdAt, counts }, index) => {
    const before = stored[index + 1];
    return {
      number,
      createdAt,
      pieces: sumOf(counts, ({ quantity }) => quantity),
      changes: before ? changesBetween(before.counts, counts) : null,
    };
  });

export async function requireClosed({ db, classId, now }: ExportCall): Promise<void> {
  const { deadline } = await roundOf(db, classId);
  if (deadline === null || roundState(deadline, now) === "open") {
    throw new Refusal("export_before_deadline");
  }
}

/** Takes the snapshot and gives it a number: a new one only if it differs. Needs the class's lock. */
export async function issueList(call: ExportCall): Promise<PrintJob> {
  const { db, classId, now, language } = call;
  await requireClosed(call);
  const snapshot = await takeSnapshot(db, classId);
  const fingerprint = fingerprintOf(snapshot);
  const stored = await recentLists(db, classId);
  if (stored[0]?.fingerprint !== fingerprint) {
    const number = (stored[0]?.number ?? 0) + 1;
    const counts = listCountsOf(snapshot.grids);
    const next = { id: newId(), classId, number, fingerprint, counts, createdAt: now };
    await insertList(db, next);
    stored.unshift(next);
  }
  const [list, ...earlierLists] = describeLists(stored);
  return { ...snapshot, list: list!, earlierLists, language };
}
