import { Refusal } from "../../refusals/refusal";
import type { ClothingItem } from "../../schemas/clothing";

/** An emoji is two code units of a string, but one character on a sleeve. */
export const printedLength = (text: string): number => [...text].length;

/** The text that an order of this item keeps: null for none. */
export function requirePersonalText(
  { name, personalText }: Pick<ClothingItem, "name" | "personalText">,
  text: string | null | undefined,
): string | null {
  if (!text) return null;
  if (!personalText) throw new Refusal("no_personal_text", { name });
  const { label, maxLength } = personalText;
  if (printedLength(text) > maxLength) {
    throw new Refusal("personal_text_too_long", { label, limit: maxLength });
  }
  return text;
}
