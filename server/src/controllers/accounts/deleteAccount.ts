import type * as api from "@yearbook/common/endpoints/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { defaultHeir } from "@yearbook/common/rules/members";
import { deleteClass, lockClass } from "../../models/classes";
import { eraseTraces, lock } from "../../models/database/database";
import {
  activeMembersOf,
  classIdsEverJoined,
  updateMembership,
  type MemberKey,
} from "../../models/members";
import { deleteEntriesFor } from "../../models/outbox";
import { deleteCodes } from "../../models/mailedCodes";
import { deleteUser, userById } from "../../models/users";
import { memberChanged, type Call, type Context, type Controller } from "../call";

async function leaveForGood(context: Context, member: MemberKey, successorId?: string) {
  const { db, services } = context;
  const { classId, userId } = member;
  await lockClass(db, classId);
  for (const hooks of services.hooks) await hooks.onAccountDeleted?.(context, member);

  const others = (await activeMembersOf(db, classId)).filter((other) => other.userId !== userId);
  if (others.length === 0) {
    for (const hooks of services.hooks) await hooks.onClassDeleted?.(context, classId);
    await deleteClass(db, classId);
  } else if (!others.some((other) => other.role === "organiser")) {
    const heir = successorId
      ? others.find((other) => other.userId === successorId)
      : defaultHeir(others);
    if (!heir) throw new Refusal("unknown_member");
    await updateMembership(db, heir, { role: "organiser" });
    await memberChanged(context, heir);
  }
}

export const chosenHeirId = ({ body }: Call<typeof api.deleteMe>, classId: string) =>
  body?.successors?.find((choice) => choice.classId === classId)?.userId;

export const deleteMe: Controller<typeof api.deleteMe> = async (call) => {
  const { db, userId } = call;
  const { email } = await userById(db, userId);
  // A sign-in at this moment could otherwise join a class that the loop below does not see.
  await lock(db, `address ${email}`);
  for (const classId of await classIdsEverJoined(db, userId)) {
    await leaveForGood(call, { classId, userId }, chosenHeirId(call, classId));
  }

  await deleteCodes(db, email);
  await deleteEntriesFor(db, email);
  await deleteUser(db, userId);
  eraseTraces(db);
};
