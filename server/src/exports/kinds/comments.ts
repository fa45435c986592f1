import { commentsWhere } from "../../models/comments";
import { membersOf, nameLookup } from "../../models/members";
import { profileCardsOf } from "../../models/profiles";
import { withOwners } from "../../views/profileOwners";
import type { Exporter } from "../exporter";

const COLUMNS = {
  en: ["Profile owner", "Author", "Comment"],
  de: ["Steckbrief von", "Geschrieben von", "Kommentar"],
};

export const exportComments: Exporter = async ({ db, classId, language }) => {
  const profiles = withOwners(await profileCardsOf(db, classId), await membersOf(db, classId));
  const nameOf = await nameLookup(db, classId);
  const pages = new Map(
    profiles.map(({ id, owner }) => [id, { owner, rows: [] as (string | null)[][] }]),
  );
  for (const { profileId, authorId, text } of await commentsWhere(db, { classId })) {
    const page = pages.get(profileId);
    page?.rows.push([page.owner.distinctName, nameOf(authorId), text]);
  }
  return { columns: COLUMNS[language], rows: [...pages.values()].flatMap(({ rows }) => rows) };
};
