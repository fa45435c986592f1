import type * as api from "@yearbook/common/endpoints/mottos";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { filterHits } from "@yearbook/common/rules/mottos/filter";
import {
  comingGraduationYear,
  forClass,
  type ClassYears,
} from "@yearbook/common/rules/mottos/year";
import { archiveVersion, classYearsOf, mottoById } from "../../models/mottos";
import { found, type Controller, type UserContext } from "../call";
import { currentArchive } from "./currentArchive";

async function readersYears(
  { db, userId, now }: UserContext,
  classId?: string,
): Promise<ClassYears> {
  const classes = await classYearsOf(db, { userId });
  if (!classId) return classes[0] ?? { year: comingGraduationYear(now) };
  const named = classes.find((each) => each.classId === classId);
  if (!named) throw new Refusal("not_a_member");
  return named;
}

export const searchMottos: Controller<typeof api.searchMottos> = async (call) => {
  const { q = "", classId, offset = 0, limit = Infinity } = call.query;
  const search = (await currentArchive(call)).searchFor(await readersYears(call, classId));
  const { hits } = filterHits(search(q), call.query);
  return {
    items: hits.slice(offset, offset + limit).map(({ motto }) => motto),
    total: hits.length,
  };
};

export const getArchive: Controller<typeof api.getArchive> = async (call) => {
  const { version, mottos } = await currentArchive(call);
  return version === call.query.known ? { version } : { version, items: mottos };
};

export const getMotto: Controller<typeof api.getMotto> = async (call) => {
  const motto = found(await mottoById(call.db, call.params.id));
  return forClass(motto, await readersYears(call, call.query.classId));
};

export const watchArchive = ({ db }: UserContext) => archiveVersion(db);
