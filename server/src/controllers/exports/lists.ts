import { setTimeout as sleep } from "node:timers/promises";
import { EXPORT_LIMITS } from "@yearbook/common/limits/exports";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sumOf } from "@yearbook/common/rules/arrays";
import { hasClosed } from "@yearbook/common/rules/clothing/deadline";
import { changesBetween, hasChanges } from "@yearbook/common/rules/printer/lists";
import type { Language } from "@yearbook/common/schemas/basics";
import type { PrinterList } from "@yearbook/common/schemas/printer";
import { PAUSE_BETWEEN_STEPS_MS } from "../../adapters/breathe";
import { newId } from "../../adapters/ids";
import type { PrintJob } from "../../exports/printer/job";
import { fingerprintOf, listContentOf } from "../../exports/printer/listContent";
import { takeSnapshot } from "../../exports/printer/snapshot";
import { noteChange } from "../../models/changes";
import { classKey } from "../../models/classes";
import { changeRound, keyOf } from "../../models/clothing/rounds";
import { giveWay, type Db, type Held } from "../../models/database/database";
import {
  insertList,
  newestList,
  storedLists,
  type StoredList,
} from "../../models/exports/printerLists";
import { roundOf, type PlacedRound } from "../../views/rounds";
import type { Context } from "../call";

/** Without a round, it is about the newest. */
export type ExportCall = Context & { classId: string; roundId?: string; language: Language };

/** Newest first, each with its changes against the one before it. */
export async function describeLists(db: Db, roundId: string): Promise<PrinterList[]> {
  const described: PrinterList[] = [];
  let next: StoredList | undefined;
  for await (const list of storedLists(db, roundId)) {
    await giveWay(db);
    if (next) described.at(-1)!.changes = changesBetween(list, next);
    const pieces = sumOf(list.counts, ({ quantity }) => quantity);
    described.push({ number: list.number, createdAt: list.createdAt, pieces, changes: null });
    next = list;
  }
  return described.slice(0, EXPORT_LIMITS.listsShown);
}

/** The round as it is now, beside its last list. `changes` is null if that is current, or missing. */
export async function compareWithLastList(db: Db, round: PlacedRound) {
  const snapshot = await takeSnapshot(db, round);
  await giveWay(db);
  const fingerprint = fingerprintOf(snapshot);
  await giveWay(db);
  const content = { ...listContentOf(snapshot), fingerprint };
  const last = await newestList(db, round.id);
  await giveWay(db);
  const changes = last && changesBetween(last, content);
  // A list can be outdated by what no printer acts on, such as a price.
  const isOutdated = changes && (hasChanges(changes) || last.fingerprint !== fingerprint);
  return { snapshot, content, lastNumber: last?.number ?? 0, changes: isOutdated ? changes : null };
}

interface WaitingCall {
  write<Result>(work: (call: ExportCall) => Promise<Result>): Promise<Result>;
}

/** Checks access again, as an export may have waited long for its turn. */
export const stillAllowed = (call: WaitingCall, roundId?: string): Promise<ExportCall> =>
  call.write(async (admitted) => ({ ...admitted, db: admitted.services.database.read, roundId }));

export async function closedRound({ db, classId, roundId, now }: ExportCall) {
  const round = await roundOf(db, classId, roundId);
  if (!hasClosed(round.deadline, now)) throw new Refusal("export_before_deadline");
  return round;
}

/** Takes the snapshot and gives it a number: a new one only if it differs. Not in a transaction. */
export const issueList = ({ services, classId, roundId, language }: ExportCall) =>
  services.database.hold(classKey(classId), async ({ read: db, write }): Promise<PrintJob> => {
    const now = services.clock();
    const round = await closedRound({ services, db, now, classId, roundId, language });
    const { snapshot, content, lastNumber, changes } = await compareWithLastList(db, round);
    const step: Held["write"] = (work) => sleep(PAUSE_BETWEEN_STEPS_MS).then(() => write(work));
    async function markListed(writer: Db) {
      const printedWith = JSON.stringify(snapshot.printedWith);
      await changeRound(writer, round.id, { listedAt: now, printedWith });
      await noteChange(writer, "class", { classId });
    }
    if (lastNumber === 0 || changes) {
      const next = { id: newId(), ...keyOf(round), number: lastNumber + 1, createdAt: now };
      await insertList(step, { ...next, ...content }, markListed);
    } else {
      await step(markListed);
    }
    const [list, ...earlierLists] = await describeLists(db, round.id);
    return { ...snapshot, list: list!, earlierLists, language };
  });
