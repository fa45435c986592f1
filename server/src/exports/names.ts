import type { Language } from "@yearbook/common/schemas/basics";
import type { Db } from "../models/database/database";
import { nameLookup } from "../models/members";

/** Stands for a member who has not given a name, so that their row is not taken for an empty one. */
export const NO_NAME = { en: "(no name)", de: "(ohne Namen)" };

/** Looks up an author for a cell; null for one whose account is gone. */
export async function authorLookup(db: Db, classId: string, language: Language) {
  const nameOf = await nameLookup(db, classId);
  return (userId: string | null) => {
    const name = nameOf(userId);
    return name === "" ? NO_NAME[language] : name;
  };
}

/** For the first of the two columns that hold a name. */
export const surnameCell = (name: { firstName: string; surname: string }, language: Language) =>
  name.firstName ? name.surname : name.surname || NO_NAME[language];
