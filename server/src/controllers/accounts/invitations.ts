import type * as api from "@yearbook/common/endpoints/classes";
import { ACCOUNT_LIMITS } from "@yearbook/common/limits/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { classByInviteCode, countRecords, lockClass } from "../../models/classes";
import type { Db } from "../../models/database/database";
import { countMembers, membershipOf } from "../../models/members";
import type { Context, Controller } from "../call";
import { addMember, describeClass } from "./classes";

/** Takes whatever an address holds. PostgreSQL would refuse to compare some of that. */
export const findInvitedClass = async (db: Db, inviteCode: string) =>
  /^[\w-]+$/.test(inviteCode) ? classByInviteCode(db, inviteCode) : undefined;

export async function invitedClass(db: Db, inviteCode: string) {
  const row = await findInvitedClass(db, inviteCode);
  if (!row) throw new Refusal("unknown_invitation");
  return row;
}

export async function requireRoom(db: Db, classId: string): Promise<void> {
  const limit = ACCOUNT_LIMITS.membersPerClass;
  if ((await countMembers(db, classId)) >= limit) throw new Refusal("class_full", { limit });
}

/** Joining twice changes nothing. A refusal comes before any write. */
export async function join(context: Context, userId: string, inviteCode: string) {
  const { db } = context;
  await lockClass(db, (await invitedClass(db, inviteCode)).id);
  // Read again: the invitation may have been renewed while this waited for the lock.
  const row = await invitedClass(db, inviteCode);
  const member = { classId: row.id, userId };
  const [membership] = await membershipOf(db, member);
  if (membership?.removed && !membership.hasLeft) throw new Refusal("removed_from_class");
  if (!membership || membership.hasLeft) {
    await requireRoom(db, row.id);
    const limit = ACCOUNT_LIMITS.everJoinedPerClass;
    if (!membership && (await countRecords(db, "memberships", row.id)) >= limit) {
      throw new Refusal("too_many_ever_joined", { limit });
    }
    await addMember(context, member, "member");
  }
  return describeClass(context, row, membership?.role ?? "member");
}

export const getInvitation: Controller<typeof api.getInvitation> = ({ db, params }) =>
  invitedClass(db, params.code);

export const acceptInvitation: Controller<typeof api.acceptInvitation> = (call) =>
  join(call, call.userId, call.params.code);
