import { z } from "zod";
import { languageSchema } from "./basics";

export const mottoSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  tags: z.array(z.string()),
  language: languageSchema,
  /** It plays on a protected name or logo. */
  trademark: z.boolean(),
});
export type Motto = z.infer<typeof mottoSchema>;
