import { breathe } from "../../adapters/breathe";
import { commentsWhere } from "../../models/comments";
import { membersOf } from "../../models/members";
import { profileCardsOf } from "../../models/profiles";
import { withOwners } from "../../views/profileOwners";
import type { Exporter } from "../exporter";
import { authorLookup } from "../names";

const COLUMNS = {
  en: ["Profile owner", "Author", "Comment"],
  de: ["Steckbrief von", "Geschrieben von", "Kommentar"],
};

export const exportComments: Exporter = async ({ db, classId, language }) => {
  const profiles = withOwners(await profileCardsOf(db, classId), await membersOf(db, classId));
  const nameOf = await authorLookup(db, classId, language);
  const pages = new Map(
    profiles.map(({ id, owner }) => [id, { owner, rows: [] as (string | null)[][] }]),
  );
  for (const { profileId, authorId, text } of await commentsWhere(db, { classId })) {
    await breathe();
    const page = pages.get(profileId);
    page?.rows.push([nameOf(page.owner.userId), nameOf(authorId), text]);
  }
  return { columns: COLUMNS[language], rows: [...pages.values()].flatMap(({ rows }) => rows) };
};
