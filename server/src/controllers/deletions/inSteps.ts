import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE, later } from "@yearbook/common/rules/durations";
import { PAUSE_BETWEEN_STEPS_MS } from "../../adapters/breathe";
import { lockClass } from "../../models/classes";
import {
  dueDeletion,
  endDeletion,
  postponeDeletion,
  saveDeletion,
  type Deletion,
} from "../../models/deletions";
import { classIdsEverJoined } from "../../models/members";
import { rowsPerStep } from "../../models/steps";
import type { Context, Services } from "../call";
import { KINDS } from "./kinds";

/** A deletion that has taken no step for this long has lost its request. */
const ABANDONED_AFTER = 10_000;

/** The parts share one step, or many small ones would add up. Says whether more is left. */
async function takeStep(context: Context, { kind, id }: Deletion): Promise<boolean> {
  let share = 1;
  for (const { rows, take } of KINDS[kind].parts(id)) {
    const limit = Math.ceil(share * rowsPerStep(rows.table));
    const taken = await take(context, limit);
    if (taken >= limit) return true;
    share -= taken / rowsPerStep(rows.table);
  }
  await KINDS[kind].finish(context, id);
  return false;
}

/**
 * Call it holding the classes concerned and after every check, since it cannot be refused later.
 * An ordinary deletion ends within this transaction. A large one is recorded here, and goes on
 * before the reply or after a restart.
 */
export async function deleteInSteps(
  call: Context & { classId?: string; unfinished: Deletion[] },
  kind: Deletion["kind"],
  id: string,
): Promise<void> {
  const deletion = { kind, id, classId: kind === "class" ? id : (call.classId ?? null) };
  // Once one has used up this transaction's step, the others wait for theirs.
  if (call.unfinished.length === 0 && !(await takeStep(call, deletion))) return;
  await saveDeletion(call.db, deletion, later(call.now, ABANDONED_AFTER));
  call.unfinished.push(deletion);
}

const nextStep = (services: Services, deletion: Deletion, dueInMs: number) =>
  services.database.write(async (db) => {
    const { id, classId } = deletion;
    const classIds = classId ? [classId] : await classIdsEverJoined(db, id);
    for (const each of classIds) await lockClass(db, each);
    const now = services.clock();
    const isMoreLeft = await takeStep({ services, db, now }, deletion);
    await (isMoreLeft ? postponeDeletion(db, id, later(now, dueInMs)) : endDeletion(db, id));
    return isMoreLeft;
  });

export async function finishDeletion(services: Services, deletion: Deletion): Promise<void> {
  do await sleep(PAUSE_BETWEEN_STEPS_MS);
  while (await nextStep(services, deletion, ABANDONED_AFTER));
}

/** Takes one step of a deletion that its request left unfinished. Says whether there was one. */
export async function resumeDeletion(services: Services): Promise<boolean> {
  const { database, clock, log } = services;
  const deletion = await dueDeletion(database.read, clock());
  if (!deletion) return false;
  await nextStep(services, deletion, 0).catch(async (err: unknown) => {
    log.error({ err, kind: deletion.kind }, "a deletion failed and will go on later");
    await database.write((db) => postponeDeletion(db, deletion.id, later(clock(), MINUTE)));
  });
  return true;
}
