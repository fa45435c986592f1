import { parseKeywords } from "@yearbook/common/rules/mottos/keywords";
import { THEME_KEYS, parseTags, themeOf } from "@yearbook/common/rules/mottos/themes";
import { mottoFieldsSchema, type MottoFields } from "@yearbook/common/schemas/mottos";
import { z } from "zod";

/** The form shows tags as chips for the themes and a text field for the rest. */
export const mottoFormSchema = mottoFieldsSchema
  .omit({ tags: true, keywords: true })
  .extend({ themes: z.array(z.enum(THEME_KEYS)), tags: z.string(), keywords: z.string() })
  .transform(({ themes, tags, keywords, ...rest }) => ({
    ...rest,
    tags: [...themes, ...parseTags(tags)],
    keywords: parseKeywords(keywords),
  }))
  .pipe(mottoFieldsSchema);

export const mottoFormValues = ({
  title,
  description,
  language,
  trademark,
  classic,
  tags,
  keywords,
}: MottoFields) => ({
  title,
  description,
  language,
  trademark,
  classic,
  keywords: keywords.join(", "),
  themes: tags.flatMap((tag) => themeOf(tag) ?? []),
  tags: tags.filter((tag) => !themeOf(tag)).join(", "),
});
