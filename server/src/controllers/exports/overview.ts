import type * as api from "@yearbook/common/endpoints/printer";
import { hasClosed, roundState } from "@yearbook/common/rules/clothing/deadline";
import { nextStepOf } from "@yearbook/common/rules/clothing/progress";
import { sumOf } from "@yearbook/common/rules/arrays";
import type { ListChanges } from "@yearbook/common/schemas/printer";
import { LRUCache } from "lru-cache";
import { takeSums } from "../../exports/printer/snapshot";
import { marksOfClass } from "../../models/changes";
import { countHandedOut, headcountsOf } from "../../models/clothing/counts";
import { keyOf, printerDetailsOf, type RoundRow } from "../../models/clothing/rounds";
import type { Db } from "../../models/database/database";
import { roundOf } from "../../views/rounds";
import type { Controller } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { asLongRead } from "../longReads";
import { compareWithLastList, describeLists } from "./lists";

async function compareLists(db: Db, { id, classId }: RoundRow) {
  const { changes } = await compareWithLastList(db, await roundOf(db, classId, id));
  const lists = (await describeLists(db, id)).map((list, index) => ({
    ...list,
    outdated: index > 0 || changes !== null,
  }));
  return { lists, changesSinceLastList: changes };
}

type Comparison = Awaited<ReturnType<typeof compareLists>>;

const linesOf = (changes: ListChanges | null) => Object.values(changes ?? {}).flat().length;
const LINES_KEPT = 50_000;

/** By round, with the class's marks at the time. */
const compared = new LRUCache<string, { marks: string; comparison: Comparison }>({
  max: 500,
  maxSize: LINES_KEPT,
  sizeCalculation: ({ comparison: { lists, changesSinceLastList } }) =>
    1 + linesOf(changesSinceLastList) + sumOf(lists, ({ changes }) => linesOf(changes)),
});

/** Only this reads the orders one by one, so its result is kept until the class is next written to. */
async function listsOf(db: Db, round: RoundRow): Promise<Comparison> {
  if (round.listedAt === null) return { lists: [], changesSinceLastList: null };
  return asLongRead(round.classId, async () => {
    // The marks are read first: a result newer than they is only made again, never kept too long.
    const marks = JSON.stringify(await marksOfClass(db, round.classId));
    const kept = compared.get(round.id);
    if (kept?.marks === marks) return kept.comparison;
    const comparison = await compareLists(db, round);
    compared.set(round.id, { marks, comparison });
    return comparison;
  });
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
