import type * as api from "@yearbook/common/endpoints/printer";
import { hasClosed, roundState } from "@yearbook/common/rules/clothing/deadline";
import { nextStepOf } from "@yearbook/common/rules/clothing/progress";
import { takeSnapshot, takeSums } from "../../exports/printer/snapshot";
import { countHandedOut, headcountsOf } from "../../models/clothing/counts";
import { keyOf, printerDetailsOf, type RoundRow } from "../../models/clothing/rounds";
import type { Db } from "../../models/database/database";
import type { Controller } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { changesSince, describeLists, recentLists } from "./lists";

/** Only this reads the orders one by one, and only once there is a list to compare them with. */
async function listsOf(db: Db, round: RoundRow) {
  const stored = round.listedAt === null ? [] : await recentLists(db, round.id);
  const [last] = stored;
  const changesSinceLastList = last ? changesSince(last, await takeSnapshot(db, round)) : null;
  const lists = describeLists(stored).map((list, index) => ({
    ...list,
    outdated: index > 0 || changesSinceLastList !== null,
  }));
  return { lists, changesSinceLastList };
}

export const getOverview: Controller<typeof api.getOverview> = async (call) => {
  const { db, now } = call;
  const round = await roundMeant(call);
  const { deadline, listedAt } = round;
  const { grids, pieces, valueCents } = await takeSums(db, round.id);
  const [headcounts] = await headcountsOf(db, keyOf(round));
  const { lists, changesSinceLastList } = await listsOf(db, round);
  const isUnderWay = listedAt !== null || hasClosed(deadline, now);
  const piecesHandedOut = isUnderWay ? await countHandedOut(db, round.id) : 0;
  return {
    roundId: round.id,
    nextStep: nextStepOf({
      deadline,
      listedAt,
      state: roundState(deadline, now),
      grids,
      changesSinceLastList,
      piecesToHandOut: pieces - piecesHandedOut,
    }),
    grids,
    pieces,
    valueCents,
    piecesHandedOut,
    ...headcounts!,
    details: printerDetailsOf(round),
    lists,
    changesSinceLastList,
  };
};
