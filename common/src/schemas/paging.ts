import { z } from "zod";
import { idSchema } from "./basics";

/** `before` is the `next` of the page that was read last. */
export const pageQuerySchema = z.object({ before: idSchema.optional() });

/** A part of a list that runs from new to old. `next` is null on its last page. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });
