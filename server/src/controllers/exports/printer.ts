import type * as api from "@yearbook/common/endpoints/printer";
import { changesBetween, listCountsOf } from "@yearbook/common/rules/printer/lists";
import { downloadName } from "../../exports/downloadName";
import { fingerprintOf, takeSnapshot } from "../../exports/printer/snapshot";
import { WORDS } from "../../exports/printer/words";
import * as details from "../../models/exports/printerDetails";
import type { MemberKey } from "../../models/members";
import { withWorker } from "../../workers/pool";
import type { Context, Controller, SlowController } from "../call";
import { describeLists, issueList, recentLists } from "./lists";

export const getOverview: Controller<typeof api.getOverview> = async ({ db, classId }) => {
  const snapshot = await takeSnapshot(db, classId);
  const stored = await recentLists(db, classId);
  const [newest] = stored;
  const changesSinceLastList =
    newest && newest.fingerprint !== fingerprintOf(snapshot)
      ? changesBetween(newest.counts, listCountsOf(snapshot.grids))
      : null;
  return {
    ...snapshot,
    people: snapshot.parcels.length,
    backPrintNames: snapshot.backPrints.length,
    lists: describeLists(stored).map((list, index) => ({
      ...list,
      outdated: index > 0 || changesSinceLastList !== null,
    })),
    changesSinceLastList,
  };
};

export const updatePrinterDetails: Controller<typeof api.updatePrinterDetails> = async (call) => {
  const { db, classId, userId, body } = call;
  const before = await details.printerDetailsOf(db, classId);
  const after = { ...before, ...body };
  const author = after.contact === before.contact ? {} : { contactBy: userId };
  await details.savePrinterDetails(db, classId, { ...after, ...author });
  return after;
};

export async function forgetContact({ db }: Context, member: MemberKey): Promise<void> {
  await details.clearContactBy(db, member);
}

export const createPrinterSheet: SlowController<typeof api.createPrinterSheet> = (call) =>
  withWorker(call.classId, async (run) => {
    const job = await call.write(issueList);
    const words = WORDS[job.language];
    const subject = `${words.printOrder} ${words.list(job.list.number)}`;
    return {
      fileName: downloadName(subject, job.schoolClass, ".pdf"),
      body: await run("printerSheet", job),
    };
  });
