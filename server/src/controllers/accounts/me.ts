import type * as api from "@yearbook/common/endpoints/accounts";
import { fullName } from "@yearbook/common/rules/names";
import type { User } from "@yearbook/common/schemas/accounts";
import { classesOf, holdClass } from "../../models/classes";
import { classIdsEverJoined, nameCorrectionsOf } from "../../models/members";
import { updateUser, userById, type UserRow } from "../../models/users";
import { memberChanged, type Context, type Controller } from "../call";
import { describeClass } from "./classes";

export async function describeUser(context: Context, user: UserRow): Promise<User> {
  const classes = await classesOf(context.db, user.id);
  const corrections = await nameCorrectionsOf(context.db, { userId: user.id });
  return {
    ...user,
    displayName: fullName(user),
    correctedNames: corrections.map(({ classId, firstName, surname }) => ({
      classId,
      name: fullName({ firstName: firstName ?? user.firstName, surname: surname ?? user.surname }),
    })),
    hasAcceptedRules: user.rulesAcceptedAt !== null,
    isOperator: context.services.settings.operatorEmails.includes(user.email),
    classes: classes.map((row) => describeClass(context, row, row.role)),
  };
}

export const getMe: Controller<typeof api.getMe> = async (call) =>
  describeUser(call, await userById(call.db, call.userId));

export const updateMe: Controller<typeof api.updateMe> = async (call) => {
  const { db, userId } = call;
  const before = await userById(db, userId);
  const user = { ...before, ...call.body };
  if (call.body.hasAcceptedRules) user.rulesAcceptedAt ??= call.now;
  const { firstName, surname, language, rulesAcceptedAt } = user;
  await updateUser(db, userId, { firstName, surname, language, rulesAcceptedAt });
  const isRenamed = firstName !== before.firstName || surname !== before.surname;
  for (const classId of isRenamed ? await classIdsEverJoined(db, userId) : []) {
    await holdClass(db, classId);
    await memberChanged(call, { classId, userId });
  }
  return describeUser(call, user);
};
