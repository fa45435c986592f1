import type * as api from "@yearbook/common/endpoints/backPrint";
import { BACK_PRINT_LIMITS } from "@yearbook/common/limits/backPrint";
import { hasClosed } from "@yearbook/common/rules/clothing/deadline";
import { HOUR } from "@yearbook/common/rules/durations";
import type { ListedName, NameList } from "@yearbook/common/schemas/backPrint";
import { nameChangedMail } from "../../data/mail/backPrint";
import * as names from "../../models/clothing/backPrintNames";
import type { NameRow } from "../../models/clothing/backPrintNames";
import { changeRound, type RoundRow } from "../../models/clothing/rounds";
import { shownName } from "../../models/members";
import { isPrinted, listedNamesOf, ownNamesOf } from "../../views/backPrints";
import { roundOf } from "../../views/rounds";
import { found, type Controller, type MemberContext } from "../call";
import { roundMeant } from "../clothing/roundMeant";
import { notify } from "../notify";
import { spentUntil } from "../rates";
import { respelled } from "./spelling";

export const PUT_BACK = { omitted: null, admitted: 1, locked: 0 } as const;

const isClassmates = ({ userId }: NameRow, call: MemberContext) =>
  userId !== null && userId !== call.userId;

export async function nameListOf(call: MemberContext, round: RoundRow): Promise<NameList> {
  const all = await listedNamesOf(call.db, round);
  const knowsOf = ({ userId }: ListedName) => call.role === "organiser" || userId === call.userId;
  // People confirm their name after ordering, so that would tell classmates who has ordered.
  const shown = (listed: ListedName) =>
    knowsOf(listed) ? listed : { ...listed, confirmed: false, locked: false };
  return {
    roundId: round.id,
    style: round.nameStyle,
    frozen: hasClosed(round.deadline, call.now),
    items: all.filter(({ omitted }) => !omitted).map(shown),
    omitted: all.filter((listed) => listed.omitted && knowsOf(listed)),
  };
}

export const listNames: Controller<typeof api.listNames> = async (call) =>
  nameListOf(call, await roundMeant(call));

export const setNameStyle: Controller<typeof api.setNameStyle> = async (call) => {
  const round = await roundMeant(call);
  const nameStyle = call.body.style;
  await changeRound(call.db, round.id, { nameStyle });
  return nameListOf(call, { ...round, nameStyle });
};

async function rowWithRound({ db, classId }: MemberContext, id = "") {
  const row = found(await names.nameRowById(db, id));
  return { row, round: await roundOf(db, classId, row.roundId) };
}

export async function listedNameById(call: MemberContext, id?: string) {
  const { round } = await rowWithRound(call, id);
  return found((await listedNamesOf(call.db, round)).find((listed) => listed.id === id));
}

/** Saves an organiser's change, and tells the name's owner if it is printed differently now. */
async function saveAndTell(call: MemberContext, round: RoundRow, row: NameRow) {
  const { db, classId, now } = call;
  const { userId } = row;
  if (userId === null || userId === call.userId) return names.saveNameRows(db, [row]);
  const printed = async () => (await ownNamesOf(db, round, userId))(userId).backPrintName;
  const before = await printed();
  await names.saveNameRows(db, [row]);
  const name = await printed();
  if (name === before) return;
  const limit = BACK_PRINT_LIMITS.noticesPerHour;
  if (await spentUntil(call, { key: `name news ${classId} ${userId}`, limit, windowMs: HOUR }))
    return;
  const byName = (await shownName(db, classId, call.userId)) ?? "";
  const isFinal = row.locked === 1 || hasClosed(round.deadline, now);
  const wordings = nameChangedMail({ name, byName, isFinal });
  await notify(call, { classId, to: [userId], page: "backPrint", topic: "name", wordings });
}

export const correctName: Controller<typeof api.correctName> = async (call) => {
  const { row, round } = await rowWithRound(call, call.params.id);
  const { name, omitted, checked, locked } = call.body;
  const spelled = name ? await respelled(call.db, round, row, name) : row;
  await saveAndTell(call, round, {
    ...spelled,
    ...(omitted === null && !isPrinted(row) && PUT_BACK),
    ...((name || checked) && { checked: 1 }),
    ...(spelled !== row && isClassmates(row, call) && { locked: 1 }),
    ...(locked === false && { locked: 0 }),
  });
  return listedNameById(call, row.id);
};

export const strikeName: Controller<typeof api.strikeName> = async (call) => {
  const { row, round } = await rowWithRound(call, call.params.id);
  const locked = isClassmates(row, call) ? 1 : 0;
  if (row.userId === null) await names.deleteNameRows(call.db, [row]);
  else await saveAndTell(call, round, { ...row, omitted: row.omitted ?? "struck", locked });
};
