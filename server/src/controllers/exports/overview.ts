import type * as api from "@yearbook/common/endpoints/printer";
import { hasClosed, roundState } from "@yearbook/common/rules/clothing/deadline";
import { nextStepOf } from "@yearbook/common/rules/clothing/progress";
import type { ListChanges } from "@yearbook/common/schemas/printer";
import { LRUCache } from "lru-cache";
import { takeSnapshot, takeSums } from "../../exports/printer/snapshot";
import { marksOfClass } from "../../models/changes";
import { countHandedOut, headcountsOf } from "../../models/clothing/counts";
import { keyOf, printerDetailsOf, type RoundRow } from "../../models/clothing/rounds";
import type { Db } from "../../models/database/database";
import type { StoredList } from "../../models/exports/printerLists";
import { roundOf } from "../../views/rounds";
import type { Controller } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { changesSince, describeLists, recentLists } from "./lists";

const ROUNDS_KEPT = 500;
const compared = new LRUCache<string, { state: string; changes: ListChanges | null }>({
  max: ROUNDS_KEPT,
});

/** Only this reads the orders one by one, so its answer is kept until the class is next written to. */
async function changesSinceList(db: Db, { id, classId }: RoundRow, list: StoredList) {
  // The marks are read first: an answer newer than they is only made again, never kept too long.
  const state = JSON.stringify([list.id, await marksOfClass(db, classId)]);
  const kept = compared.get(id);
  if (kept?.state === state) return kept.changes;
  const changes = changesSince(list, await takeSnapshot(db, await roundOf(db, classId, id)));
  compared.set(id, { state, changes });
  return changes;
}

async function listsOf(db: Db, round: RoundRow) {
  const stored = round.listedAt === null ? [] : await recentLists(db, round.id);
  const [last] = stored;
  const changesSinceLastList = last ? await changesSinceList(db, round, last) : null;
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
