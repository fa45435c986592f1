import type * as api from "@yearbook/common/endpoints/rounds";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { classPagePath } from "@yearbook/common/rules/links";
import { writeDeadlineCalendar } from "../../exports/deadlineCalendar";
import { classById } from "../../models/classes";
import { countRoundChanges } from "../../models/clothing/rounds";
import type { Controller } from "../call";
import { roundMeant } from "./roundMeant";

export const getDeadlineCalendar: Controller<typeof api.getDeadlineCalendar> = async (call) => {
  const { db, classId, language, now, services } = call;
  const { id, name, deadline } = await roundMeant(call);
  if (deadline === null) throw new Refusal("ordering_not_open");
  return writeDeadlineCalendar({
    round: { id, name, deadline, revision: await countRoundChanges(db, id) },
    schoolClass: await classById(db, classId),
    url: services.settings.publicUrl + classPagePath("clothing", classId),
    language,
    now,
  });
};
