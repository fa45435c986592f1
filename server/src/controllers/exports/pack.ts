import type * as api from "@yearbook/common/endpoints/prints";
import { downloadName } from "../../exports/downloadName";
import { WORDS } from "../../exports/printer/words";
import { classById } from "../../models/classes";
import type { SlowCall, SlowController } from "../call";
import { roundIdIn } from "../clothing/roundMeant";
import { requirePrintable } from "../prints/check";
import { exportBundle } from "./bundle";
import { offerLink } from "./links";
import { closedRound, stillAllowed } from "./lists";

async function readyRound(
  call: SlowCall<typeof api.createPrinterPack | typeof api.createPrinterPackLink>,
) {
  const round = await closedRound({ ...call, roundId: roundIdIn(call) });
  await requirePrintable(call.db, round);
  return round.id;
}

export const createPrinterPack: SlowController<typeof api.createPrinterPack> = async (call) => {
  const roundId = await readyRound(call);
  return exportBundle(call.classId, ["printerPack"], () => stillAllowed(call, roundId));
};

export const createPrinterPackLink: SlowController<typeof api.createPrinterPackLink> = async (
  call,
) => ({
  path: await offerLink(call, await readyRound(call), ["printerPack"]),
  fileName: downloadName(
    WORDS[call.language].printOrder,
    await classById(call.db, call.classId),
    ".zip",
  ),
  approximateBytes: 0,
});
