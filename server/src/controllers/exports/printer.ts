import type * as api from "@yearbook/common/endpoints/printer";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { DAY } from "@yearbook/common/rules/durations";
import { asUtc, wallClockAt } from "@yearbook/common/rules/wallClock";
import { downloadName } from "../../exports/downloadName";
import { listTitle } from "../../exports/printer/job";
import { WORDS } from "../../exports/printer/words";
import { classById } from "../../models/classes";
import { changeRound, clearContactBy, printerDetailsOf } from "../../models/clothing/rounds";
import type { MemberKey } from "../../models/members";
import { withWorker } from "../../workers/pool";
import type { Context, Controller, SlowController } from "../call";
import { roundIdIn, roundMeant, type RoundCall } from "../clothing/roundMeant";
import { drawJob } from "./drawnJob";
import { issueList, stillAllowed } from "./lists";

export const updatePrinterDetails: Controller<typeof api.updatePrinterDetails> = async (call) => {
  const { db, classId, userId, body, now } = call;
  const round = await roundMeant(call);
  const after = { ...printerDetailsOf(round), ...body };
  const { contact, deliveryDate, note: printerNote } = after;
  if (deliveryDate && deliveryDate !== round.deliveryDate) {
    const today = wallClockAt(now, (await classById(db, classId)).timeZone);
    if (Date.parse(deliveryDate) + DAY <= asUtc(today)) throw new Refusal("delivery_in_past");
  }
  const contactBy = contact === round.contact ? round.contactBy : userId;
  await changeRound(db, round.id, { contact, contactBy, deliveryDate, printerNote });
  return after;
};

/** Without the rest of the overview, which takes too long for a transaction. */
export const printerDetails = async (call: RoundCall) => printerDetailsOf(await roundMeant(call));

export async function forgetContact({ db }: Context, member: MemberKey): Promise<void> {
  await clearContactBy(db, member);
}

export const createPrinterSheet: SlowController<typeof api.createPrinterSheet> = (call) =>
  withWorker(call.classId, async (run) => {
    const job = await issueList(await stillAllowed(call, roundIdIn(call)));
    const words = WORDS[job.language];
    const subject = `${words.printOrder} ${listTitle(job)}`;
    return {
      fileName: downloadName(subject, job.schoolClass, ".pdf"),
      body: await run("printerSheet", await drawJob(run, job)),
    };
  });
