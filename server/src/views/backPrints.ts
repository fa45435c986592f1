import { doubtsAboutNames } from "@yearbook/common/rules/backPrint/doubts";
import { styledNames } from "@yearbook/common/rules/backPrint/styles";
import { compareNames, fullName } from "@yearbook/common/rules/names";
import type { ListedName, NameStyle } from "@yearbook/common/schemas/backPrint";
import { nameRowsOf, ownNameRow, type NameRow } from "../models/clothing/backPrintNames";
import type { RoundRow } from "../models/clothing/rounds";
import type { Db } from "../models/database/database";
import { activeMembersOf } from "../models/members";

export const wholeName = (row: NameRow): string => row.spelling ?? fullName(row);

export const isPrinted = (row: NameRow): boolean =>
  row.admitted === 1 && row.omitted === null && wholeName(row) !== "";

/** The printed ones among a round's rows, each with its `name`. */
export function printedAmong(rows: readonly NameRow[], style: NameStyle) {
  const printed = rows.filter(isPrinted);
  const names = styledNames(printed, style);
  return printed.map((row, at) => ({ ...row, name: names[at]! }));
}

/** Exactly what is printed, by surname. The sheet, the text file and all artwork read only this. */
export const backPrintsOf = async (db: Db, round: RoundRow) =>
  printedAmong(await nameRowsOf(db, { roundId: round.id }), round.nameStyle).sort(compareNames);

/** Looks up a member's printed name, and whether they confirmed it. `onlyId` is the only one asked for. */
export async function ownNamesOf(db: Db, { id: roundId, nameStyle }: RoundRow, onlyId?: string) {
  // A short name depends on its namesakes.
  const rows = await (onlyId && nameStyle === "full"
    ? ownNameRow(db, { roundId, userId: onlyId })
    : nameRowsOf(db, { roundId }));
  const printed = new Map(printedAmong(rows, nameStyle).map(({ userId, name }) => [userId, name]));
  const byOwner = new Map(rows.map((row) => [row.userId, row]));
  return (userId: string) => ({
    backPrintName: printed.get(userId) ?? null,
    backPrintChosen: byOwner.get(userId)?.confirmed === 1,
    backPrintLocked: byOwner.get(userId)?.locked === 1,
  });
}

/** Every printed name, and every member's that is not, by surname. */
export async function listedNamesOf(db: Db, round: RoundRow): Promise<ListedName[]> {
  const rows = await nameRowsOf(db, { roundId: round.id });
  const members = new Map((await activeMembersOf(db, round.classId)).map((m) => [m.userId, m]));
  const memberOf = ({ userId }: NameRow) => members.get(userId ?? "");
  const printed = printedAmong(rows, round.nameStyle);
  const doubts = doubtsAboutNames(
    printed.map((row) => ({
      name: row.name,
      whole: wholeName(row),
      accountName: memberOf(row)?.displayName ?? null,
    })),
  );
  const listed = (row: NameRow, rest: Pick<ListedName, "name" | "omitted" | "doubts">) => ({
    id: row.id,
    firstName: row.firstName,
    surname: row.surname,
    userId: row.userId,
    accountName: memberOf(row)?.distinctName ?? null,
    confirmed: row.confirmed === 1,
    locked: row.locked === 1,
    ...rest,
  });
  return [
    ...printed.map((row, at) =>
      listed(row, { name: row.name, omitted: null, doubts: row.checked ? [] : doubts[at]! }),
    ),
    ...rows
      .filter((row) => !isPrinted(row) && memberOf(row) && wholeName(row))
      .map((row) =>
        listed(row, { name: wholeName(row), omitted: row.omitted ?? "late", doubts: [] }),
      ),
  ].sort(compareNames);
}
