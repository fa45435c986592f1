import { THEME_KEYS, parseTags, themeOf } from "@yearbook/common/rules/mottos/themes";
import { mottoFieldsSchema, type MottoFields } from "@yearbook/common/schemas/mottos";
import { z } from "zod";

/** The form shows tags as chips for the themes and a text field for the rest. */
export const mottoFormSchema = mottoFieldsSchema
  .omit({ tags: true })
  .extend({ themes: z.array(z.enum(THEME_KEYS)), tags: z.string() })
  .transform(({ themes, tags, ...rest }) => ({ ...rest, tags: [...themes, ...parseTags(tags)] }))
  .pipe(mottoFieldsSchema);

export const mottoFormValues = ({
  title,
  description,
  language,
  trademark,
  tags,
}: MottoFields) => ({
  title,
  description,
  language,
  trademark,
  themes: tags.flatMap((tag) => themeOf(tag) ?? []),
  tags: tags.filter((tag) => !themeOf(tag)).join(", "),
});
