import type * as api from "@yearbook/common/endpoints/accounts";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { defaultHeir } from "@yearbook/common/rules/members";
import { classById, lockClass, saveClass } from "../../models/classes";
import { lock } from "../../models/database/database";
import { deleteCodes } from "../../models/mailedCodes";
import { activeMembersOf, classIdsEverJoined, updateMembership } from "../../models/members";
import { deleteEntriesFor } from "../../models/outbox";
import { deleteSessionsOf } from "../../models/sessions";
import { updateUser, userById } from "../../models/users";
import { memberChanged, type Call, type Controller } from "../call";
import { deleteInSteps } from "../deletions/inSteps";
import { newInviteCode } from "./classes";

async function leaveForGood(call: Call<typeof api.deleteMe>, classId: string) {
  const { db, userId, body } = call;
  await lockClass(db, classId);
  await updateMembership(db, { classId, userId }, { removed: 1, hasLeft: 1, role: "member" });
  const others = await activeMembersOf(db, classId);
  if (others.length === 0) {
    // Nobody may join a class that is half gone.
    await saveClass(db, { ...(await classById(db, classId)), inviteCode: newInviteCode() });
    await deleteInSteps(call, "class", classId);
  } else if (!others.some((other) => other.role === "organiser")) {
    const successorId = body?.successors?.find((choice) => choice.classId === classId)?.userId;
    const heir = successorId
      ? others.find((other) => other.userId === successorId)
      : defaultHeir(others);
    if (!heir) throw new Refusal("unknown_member");
    await updateMembership(db, heir, { role: "organiser" });
    await memberChanged(call, heir);
  }
}

export const deleteMe: Controller<typeof api.deleteMe> = async (call) => {
  const { db, userId } = call;
  const { email } = await userById(db, userId);
  // A sign-in at this moment could otherwise join a class that the loop below does not see.
  await lock(db, `address ${email}`);
  for (const classId of await classIdsEverJoined(db, userId)) await leaveForGood(call, classId);

  await deleteCodes(db, email);
  await deleteEntriesFor(db, email);
  await deleteSessionsOf(db, userId);
  // A large account outlasts this transaction, and a new sign-in must not find it.
  await updateUser(db, userId, { email: userId });
  await deleteInSteps(call, "account", userId);
};
