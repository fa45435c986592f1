import type * as api from "@yearbook/common/endpoints/changes";
import { keyedDigest } from "../adapters/secrets";
import { marksFor } from "../models/changes";
import { userById } from "../models/users";
import { describeUser } from "./accounts/me";
import type { Controller } from "./call";

export const getChanges: Controller<typeof api.getChanges> = async (call) => {
  const { db, services, userId } = call;
  const user = await describeUser(call, await userById(db, userId));
  const own = user.classes.find(({ id }) => id === call.query.classId);
  const marks = await marksFor(db, {
    userId,
    classId: own?.id ?? "",
    inClass: own?.role === "organiser" ? "organisers" : "class",
    inService: user.isOperator ? "operators" : "nobody",
  });
  const parts: unknown[] = [user, marks];
  for (const { watch, watchClass } of services.hooks) {
    parts.push(await watch?.(call));
    if (own) parts.push(await watchClass?.({ ...call, classId: own.id, role: own.role }));
  }
  return { stamp: keyedDigest(services.secret, `changes ${JSON.stringify(parts)}`) };
};
