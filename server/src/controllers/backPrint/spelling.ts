import { Refusal } from "@yearbook/common/refusals/refusal";
import { splitName } from "@yearbook/common/rules/backPrint/nameParts";
import * as names from "../../models/clothing/backPrintNames";
import type { NameRow } from "../../models/clothing/backPrintNames";
import type { RoundRow } from "../../models/clothing/rounds";
import type { Db } from "../../models/database/database";
import { printedAmong } from "../../views/backPrints";
import { found } from "../call";

/**
 * The row that prints as `name`. Saving the name that would be printed anyway keeps no spelling, so
 * the entry still follows its account and the style.
 */
export async function respelled(db: Db, round: RoundRow, row: NameRow, name: string) {
  const isShort = round.nameStyle !== "full";
  const others = isShort ? await names.nameRowsOf(db, { roundId: round.id }) : [];
  const printsAsTyped = (each: NameRow) =>
    printedAmong(
      [{ ...each, admitted: 1, omitted: null }, ...others.filter(({ id }) => id !== row.id)],
      round.nameStyle,
    ).some((printed) => printed.id === row.id && printed.name === name);
  const plain: NameRow = { ...row, spelling: null, verbatim: 0, checked: 0 };
  const kept = [row, plain].find(printsAsTyped);
  if (kept) return kept;
  // An added name has no account, so correcting it in full also decides where it is filed.
  if (row.userId === null && !isShort) return { ...plain, ...splitName(name) };
  return { ...plain, spelling: name, verbatim: isShort ? 1 : 0 } satisfies NameRow;
}

/** A member confirms their name (undefined), declines (null) or spells it. */
export async function chooseOwnName(
  db: Db,
  round: RoundRow,
  userId: string,
  name: string | null | undefined,
): Promise<void> {
  const own = found((await names.ownNameRow(db, { roundId: round.id, userId }))[0]);
  const row: NameRow = name ? { ...(await respelled(db, round, own, name)), omitted: null } : own;
  const declined = name === null && ({ omitted: "declined", spelling: null } as const);
  const chosen = { ...row, ...declined };
  const isKept = chosen.omitted === own.omitted && chosen.spelling === own.spelling;
  if (own.locked && !isKept) throw new Refusal("name_locked");
  await names.saveNameRows(db, [{ ...chosen, confirmed: 1 }]);
}
