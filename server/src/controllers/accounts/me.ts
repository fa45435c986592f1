import type * as api from "@yearbook/common/endpoints/accounts";
import { fullName } from "@yearbook/common/rules/names";
import type { User } from "@yearbook/common/schemas/accounts";
import { classesOf } from "../../models/classes";
import { nameCorrectionsOf } from "../../models/members";
import { updateUser, userById, type UserRow } from "../../models/users";
import type { Context, Controller } from "../call";
import { describeClass } from "./classes";

export async function describeUser(context: Context, user: UserRow): Promise<User> {
  const classes = await classesOf(context.db, user.id);
  const corrections = await nameCorrectionsOf(context.db, user.id);
  return {
    ...user,
    displayName: fullName(user),
    correctedNames: corrections.map(({ classId, firstName, surname }) => ({
      classId,
      name: fullName({ firstName: firstName ?? user.firstName, surname: surname ?? user.surname }),
    })),
    isOperator: context.services.settings.operatorEmails.includes(user.email),
    classes: classes.map((row) => describeClass(context, row, row.role)),
  };
}

export const getMe: Controller<typeof api.getMe> = async (call) =>
  describeUser(call, await userById(call.db, call.userId));

export const updateMe: Controller<typeof api.updateMe> = async (call) => {
  const user = { ...(await userById(call.db, call.userId)), ...call.body };
  const { firstName, surname, language } = user;
  await updateUser(call.db, user.id, { firstName, surname, language });
  return describeUser(call, user);
};
