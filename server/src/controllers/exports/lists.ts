import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { hasClosed } from "@yearbook/common/rules/clothing/deadline";
import { sumOf } from "@yearbook/common/rules/printer/grids";
import { changesBetween, hasChanges } from "@yearbook/common/rules/printer/lists";
import type { Language } from "@yearbook/common/schemas/basics";
import type { ListChanges, PrinterList } from "@yearbook/common/schemas/printer";
import { newId } from "../../adapters/ids";
import type { PrintJob } from "../../exports/printer/job";
import { fingerprintOf, listContentOf } from "../../exports/printer/listContent";
import { takeSnapshot, type Snapshot } from "../../exports/printer/snapshot";
import { changeRound, keyOf } from "../../models/clothing/rounds";
import type { Db } from "../../models/database/database";
import { insertList, newestLists, type StoredList } from "../../models/exports/printerLists";
import { roundOf } from "../../views/rounds";
import type { Context } from "../call";

/** Without a round, it is about the newest. */
export type ExportCall = Context & { classId: string; roundId?: string; language: Language };

/** One more than is shown, since a list's changes are against the one before it. */
export const recentLists = (db: Db, roundId: string) =>
  newestLists(db, roundId, EXPORT_LIMITS.listsShown + 1);

export const describeLists = (stored: readonly StoredList[]): PrinterList[] =>
  stored.slice(0, EXPORT_LIMITS.listsShown).map((list, index) => {
    const before = stored[index + 1];
    return {
      number: list.number,
      createdAt: list.createdAt,
      pieces: sumOf(list.counts, ({ quantity }) => quantity),
      changes: before ? changesBetween(before, list) : null,
    };
  });

/** Null while the list is current. One can be outdated by what no printer acts on, such as a price. */
export function changesSince(list: StoredList, snapshot: Snapshot): ListChanges | null {
  const changes = changesBetween(list, listContentOf(snapshot));
  return hasChanges(changes) || list.fingerprint !== fingerprintOf(snapshot) ? changes : null;
}

export async function closedRound({ db, classId, roundId, now }: ExportCall) {
  const round = await roundOf(db, classId, roundId);
  if (!hasClosed(round.deadline, now)) throw new Refusal("export_before_deadline");
  return round;
}

/** Takes the snapshot and gives it a number: a new one only if it differs. Needs the class's lock. */
export async function issueList(call: ExportCall): Promise<PrintJob> {
  const { db, now, language } = call;
  const round = await closedRound(call);
  const snapshot = await takeSnapshot(db, round);
  const stored = await recentLists(db, round.id);
  const [last] = stored;
  if (!last || changesSince(last, snapshot)) {
    const next = {
      id: newId(),
      ...keyOf(round),
      number: (last?.number ?? 0) + 1,
      fingerprint: fingerprintOf(snapshot),
      ...listContentOf(snapshot),
      createdAt: now,
    };
    await insertList(db, next);
    stored.unshift(next);
  }
  await changeRound(db, round.id, { listedAt: now });
  const [list, ...earlierLists] = describeLists(stored);
  return { ...snapshot, list: list!, earlierLists, language };
}
