import { sortLiked } from "@yearbook/common/rules/likes";
import { quotesOf } from "../../models/quotes";
import type { Exporter } from "../exporter";
import { authorLookup } from "../names";

const COLUMNS = {
  en: ["Quote", "Speaker", "Subject", "Likes", "Added by"],
  de: ["Zitat", "Gesagt von", "Fach", "Likes", "Eingereicht von"],
};

export const exportQuotes: Exporter = async ({ db, classId, language }) => {
  const quotes = sortLiked(await quotesOf(db, classId), "likes");
  const nameOf = await authorLookup(db, classId, language);
  return {
    columns: COLUMNS[language],
    rows: quotes.map(({ text, speaker, subject, likeCount, authorId }) => [
      text,
      speaker,
      subject,
      likeCount,
      nameOf(authorId),
    ]),
  };
};
