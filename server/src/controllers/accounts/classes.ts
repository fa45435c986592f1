import type * as api from "@yearbook/common/endpoints/classes";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { invitationPath } from "@yearbook/common/rules/links";
import type { Role, SchoolClass } from "@yearbook/common/schemas/accounts";
import { newId } from "../../adapters/ids";
import { randomToken } from "../../adapters/secrets";
import { classById, classesOf, insertClass, saveClass, type ClassRow } from "../../models/classes";
import { saveMembership, type MemberKey } from "../../models/members";
import { memberChanged, type Context, type Controller, type MemberContext } from "../call";

const DEFAULTS = { timeZone: "Europe/Berlin", currency: "EUR", schoolYears: null } as const;

export const newInviteCode = () => randomToken(15);

export const describeClass = ({ services }: Context, row: ClassRow, role: Role): SchoolClass => ({
  ...row,
  role,
  inviteUrl: services.settings.publicUrl + invitationPath(row.inviteCode),
});

export async function addMember(context: Context, member: MemberKey, role: Role) {
  const { db, now } = context;
  const limit = ACCOUNT_LIMITS.classesPerPerson;
  if ((await classesOf(db, member.userId)).length >= limit) {
    throw new Refusal("too_many_classes", { limit });
  }
  await saveMembership(db, { id: newId(), ...member, role, joinedAt: now });
  await memberChanged(context, member);
}

export const createClass: Controller<typeof api.createClass> = async (call) => {
  const row = {
    id: newId(),
    ...DEFAULTS,
    ...call.body,
    inviteCode: newInviteCode(),
    createdAt: call.now,
  };
  await insertClass(call.db, row);
  await addMember(call, { classId: row.id, userId: call.userId }, "organiser");
  for (const hooks of call.services.hooks) await hooks.onClassCreated?.(call, row.id);
  return describeClass(call, row, "organiser");
};

export const getClass: Controller<typeof api.getClass> = async (call) =>
  describeClass(call, await classById(call.db, call.classId), call.role);

async function changeClass(context: MemberContext, change: Partial<ClassRow>) {
  const row = { ...(await classById(context.db, context.classId)), ...change };
  await saveClass(context.db, row);
  return describeClass(context, row, context.role);
}

export const updateClass: Controller<typeof api.updateClass> = (call) =>
  changeClass(call, call.body);

export const renewInvitation: Controller<typeof api.renewInvitation> = (call) =>
  changeClass(call, { inviteCode: newInviteCode() });
