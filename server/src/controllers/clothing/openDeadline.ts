import { roundState } from "@yearbook/common/rules/clothing/deadline";
import type { Deadline } from "../../data/mail/round";
import { classById } from "../../models/classes";
import { roundOf } from "../../models/clothing/rounds";
import type { Context } from "../call";

/** The deadline for a mail to name, or null unless ordering is open. */
export async function openDeadline(
  { db, now }: Context,
  classId: string,
): Promise<Deadline | null> {
  const { deadline } = await roundOf(db, classId);
  if (deadline === null || roundState(deadline, now) === "closed") return null;
  return { deadline, timeZone: (await classById(db, classId)).timeZone };
}
