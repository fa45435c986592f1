import { nameKey } from "@yearbook/common/rules/backPrint/nameParts";
import { hasClosed } from "@yearbook/common/rules/clothing/deadline";
import { fullName, type PersonName } from "@yearbook/common/rules/names";
import { newId } from "../../adapters/ids";
import * as names from "../../models/clothing/backPrintNames";
import type { NameRow } from "../../models/clothing/backPrintNames";
import { keyOf, roundsOf, type RoundRow } from "../../models/clothing/rounds";
import type { Db } from "../../models/database/database";
import { eraseSentNames } from "../../models/exports/sentNames";
import { memberNamesOf, type MemberKey } from "../../models/members";
import { wholeName } from "../../views/backPrints";
import type { Context } from "../call";

type Member = PersonName & { userId: string; removed: 0 | 1 };

export const newNameRow = (round: RoundRow, { firstName, surname }: PersonName): NameRow => ({
  id: newId(),
  ...keyOf(round),
  userId: null,
  firstName,
  surname,
  spelling: null,
  verbatim: 0,
  omitted: null,
  admitted: 1,
  confirmed: 0,
  checked: 0,
  locked: 0,
});

/** In a frozen list, whoever is on it stays as they are, and nobody else gets on. */
function followed(row: NameRow, member: Member, isFrozen: boolean): NameRow {
  if (isFrozen && row.admitted && wholeName(row)) return row;
  const { userId, firstName, surname, removed } = member;
  const isRenamed = firstName !== row.firstName || surname !== row.surname;
  const admitted = isFrozen || removed ? 0 : 1;
  if (!isRenamed && admitted === row.admitted && row.userId) return row;
  // Renaming the account would otherwise undo a correction.
  const spelling = isRenamed && row.locked && !row.omitted ? wholeName(row) : row.spelling;
  const checked = isRenamed ? 0 : row.checked;
  return { ...row, userId, firstName, surname, spelling, admitted, checked };
}

const NAMELESS = { firstName: "", surname: "" };

/** Someone whom organisers added, and who has now joined, takes over that entry. */
async function takenOver(db: Db, round: RoundRow, member: Member, own: NameRow) {
  if (wholeName(own) || own.omitted || !fullName(member)) return own;
  const isTheirs = (row: NameRow) => nameKey(fullName(row)) === nameKey(fullName(member));
  const added = (await names.addedNameRows(db, round.id)).find(isTheirs);
  if (!added) return own;
  await names.deleteNameRows(db, [own]);
  return { ...added, userId: member.userId };
}

/** Brings the newest round's list up to date with a member who joined, left or was renamed. */
export async function followMember({ db, services }: Context, { classId, userId }: MemberKey) {
  const [round] = await roundsOf(db, { classId });
  // A class's founder joins before its first round.
  if (!round) return;
  const [member] = await memberNamesOf(db, classId, userId);
  const [own = newNameRow(round, NAMELESS)] = await names.ownNameRow(db, {
    ...keyOf(round),
    userId,
  });
  // Outside a class's own routes, `now` was read before the class's lock was taken.
  const isFrozen = hasClosed(round.deadline, services.clock());
  const row = followed(await takenOver(db, round, member!, own), member!, isFrozen);
  if (row !== own) await names.saveNameRows(db, [row]);
}

/**
 * Brings a round's list up to date with the whole class, as it opens or becomes the newest.
 * With `last`, the list starts as a copy of that round's.
 */
export async function followClass({ db, now }: Context, round: RoundRow, last?: RoundRow) {
  const stored = await names.nameRowsOf(db, { roundId: (last ?? round).id });
  const rows = last ? stored.map((row) => ({ ...row, id: newId(), roundId: round.id })) : stored;
  const byOwner = new Map(rows.map((row) => [row.userId, row]));
  const isFrozen = hasClosed(round.deadline, now);
  const members = (await memberNamesOf(db, round.classId)).map((member) =>
    followed(byOwner.get(member.userId) ?? newNameRow(round, NAMELESS), member, isFrozen),
  );
  const unchanged = new Set(stored);
  const all = [...members, ...rows.filter(({ userId }) => userId === null)];
  await names.saveNameRows(
    db,
    all.filter((row) => !unchanged.has(row)),
  );
}

/** The entries themselves go by cascade. */
export async function forgetName({ db }: Context, member: MemberKey): Promise<void> {
  await eraseSentNames(db, member);
}
