import type * as api from "@yearbook/common/endpoints/classes";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { compareNames } from "@yearbook/common/rules/names";
import { membersOf, updateMembership, type MemberRow } from "../../models/members";
import { deleteNoticesTo } from "../../models/outbox";
import { found, memberChanged, requireOrganiser, type Controller } from "../call";
import { requireRoom } from "./invitations";

const memberIn = (members: MemberRow[], userId: string) =>
  found(members.find((member) => member.userId === userId));

export const isLastOrganiser = (members: MemberRow[], userId: string) =>
  !members.some((member) => member.role === "organiser" && member.userId !== userId);

function requireAnotherOrganiser(members: MemberRow[], userId: string): void {
  if (isLastOrganiser(members, userId)) throw new Refusal("last_organiser");
}

export const listMembers: Controller<typeof api.listMembers> = async (call) => {
  const withRemoved = call.query.include === "removed";
  if (withRemoved) requireOrganiser(call);
  const members = await membersOf(call.db, call.classId);
  return { items: members.filter((member) => withRemoved || !member.removed).sort(compareNames) };
};

export const updateMember: Controller<typeof api.updateMember> = async (call) => {
  const { db, classId, params, body } = call;
  const members = await membersOf(db, classId);
  const member = memberIn(members, params.userId);
  const { nameCorrected, ...change } = body;
  const lifted = nameCorrected === false && { firstName: null, surname: null };
  const removed = body.removed ?? member.removed;
  if (removed && body.role) throw new Refusal("unknown_member");
  if (member.hasLeft && !removed) throw new Refusal("member_has_left");
  if (member.removed && !removed) await requireRoom(db, classId);
  if (body.role === "member") requireAnotherOrganiser(members, member.userId);
  await updateMembership(db, params, { ...lifted, ...change, removed: removed ? 1 : 0 });
  await memberChanged(call, params);
  return memberIn(await membersOf(db, classId), member.userId);
};

export const removeMember: Controller<typeof api.removeMember> = async (call) => {
  const { db, classId, params, services } = call;
  const isLeaving = params.userId === call.userId;
  if (!isLeaving) requireOrganiser(call);
  const members = await membersOf(db, classId);
  const { removed } = memberIn(members, params.userId);
  requireAnotherOrganiser(members, params.userId);
  // The role goes too, so that every organiser is an active member and a restored one starts plain.
  await updateMembership(db, params, { removed: 1, hasLeft: isLeaving ? 1 : 0, role: "member" });
  if (removed) return;
  await deleteNoticesTo(db, params);
  await memberChanged(call, params);
  for (const hooks of services.hooks) await hooks.onMemberRemoved?.(call, params);
};
