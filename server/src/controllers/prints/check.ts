import type * as api from "@yearbook/common/endpoints/prints";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { doubtsAbout } from "@yearbook/common/rules/prints/doubts";
import { findingText, isProblem } from "@yearbook/common/rules/prints/findings";
import type { Position } from "@yearbook/common/rules/prints/positions";
import type { Grid } from "@yearbook/common/schemas/printer";
import type { Checked, Drawing, Finding } from "@yearbook/common/schemas/prints";
import { orderedGrids } from "../../exports/printer/job";
import { takeSums } from "../../exports/printer/snapshot";
import { giveWay, type Db } from "../../models/database/database";
import { listedNamesOf } from "../../views/backPrints";
import { printsOfItems } from "../../views/printMaterial";
import { positionsOn } from "../../views/prints";
import type { PlacedRound } from "../../views/rounds";
import { drawFor } from "../../workers/drawings";
import type { SlowController } from "../call";
import { roundMeant } from "../clothing/roundMeant";

/** The items that the shop is to make, and their prints as drawn. */
async function drawnOrder(db: Db, round: PlacedRound) {
  const grids = orderedGrids(await takeSums(db, round.id));
  await giveWay(db);
  const prints = [];
  for (const print of await printsOfItems(
    db,
    round,
    grids.map(({ itemId }) => ({ id: itemId })),
  )) {
    prints.push({ ...print, ...(await drawFor(round.classId, print)) });
  }
  return { grids, prints };
}

export function requireDrawn(drawings: Iterable<Drawing>): void {
  for (const { problem } of drawings) {
    if (problem && isProblem(problem.code)) throw new Refusal(problem.code, problem.details);
  }
}

/** Comes before the shop's ZIP takes a list's number, so that a refused one takes none. */
export const requirePrintable = async (db: Db, round: PlacedRound) =>
  requireDrawn((await drawnOrder(db, round)).prints);

export const checkPrinterPack: SlowController<typeof api.checkPrinterPack> = async (call) => {
  const round = await roundMeant(call);
  const { grids, prints } = await drawnOrder(call.db, round);
  const items: Checked[] = [];
  function note(
    { code, details = {} }: Partial<Finding> & Pick<Finding, "code">,
    grid?: Grid,
    position?: Position,
  ) {
    const message = findingText({ code, details }, call.language);
    const subject = {
      itemId: grid?.itemId ?? null,
      itemName: grid?.name ?? null,
      position: position ?? null,
    };
    items.push({ code, details, message, blocks: isProblem(code), ...subject });
  }

  if (grids.length === 0) note({ code: "nothing_ordered" });
  for (const grid of grids) {
    const { itemId, garment, rows, shortfall, unavailablePieces } = grid;
    const item = {
      garment,
      colours: rows.map(({ colour }) => colour),
      positions: positionsOn(itemId, prints),
    };
    if (item.positions.length === 0) note({ code: "item_unprinted" }, grid);
    for (const print of prints.filter((each) => each.itemId === itemId)) {
      if (print.problem) note(print.problem, grid, print.position);
      for (const doubt of doubtsAbout(print, item, print.artwork))
        note(doubt, grid, print.position);
    }
    if (shortfall > 0) note({ code: "below_minimum", details: { count: shortfall } }, grid);
    if (unavailablePieces > 0)
      note({ code: "pieces_unavailable", details: { count: unavailablePieces } }, grid);
  }
  if (prints.some(({ source }) => source === "names")) {
    const names = await listedNamesOf(call.db, round);
    const doubtful = names.filter(({ doubts }) => doubts.length > 0).length;
    const late = names.filter(({ omitted }) => omitted === "late").length;
    if (doubtful > 0) note({ code: "names_doubtful", details: { count: doubtful } });
    if (late > 0) note({ code: "names_missing", details: { count: late } });
  }
  if (!round.contact) note({ code: "contact_missing" });
  if (!round.deliveryDate) note({ code: "delivery_missing" });
  return { items: items.sort((a, b) => Number(b.blocks) - Number(a.blocks)) };
};
