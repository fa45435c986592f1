import { wholeTextsOf } from "../../models/texts";
import type { Exporter } from "../exporter";
import { authorLookup } from "../names";
import { splitExtension } from "../fileNames";

const WORDS = {
  en: {
    columns: ["Title", "Type", "Author", "Text", "Document"],
    courseReport: "Course report",
    ownPage: "Own page",
  },
  de: {
    columns: ["Titel", "Art", "Geschrieben von", "Text", "Dokument"],
    courseReport: "Kursbericht",
    ownPage: "Eigene Seite",
  },
};

export const exportTexts: Exporter = async ({ db, classId, language, folder }) => {
  const words = WORDS[language];
  const nameOf = await authorLookup(db, classId, language);
  const rows = (await wholeTextsOf(db, classId)).map((text) => {
    const { title, storageKey, fileName, byteSize } = text;
    const [, extension] = splitExtension(fileName ?? "");
    const path =
      storageKey && folder.addFile(title + extension, { storageKey, bytes: byteSize ?? 0 });
    return [title, words[text.kind], nameOf(text.authorId), text.body, path];
  });
  return { columns: words.columns, rows };
};
