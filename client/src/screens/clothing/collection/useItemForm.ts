import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { garmentSchema, newItemSchema, optionDraftSchema } from "@yearbook/common/schemas/clothing";
import { z } from "zod";
import { useForm } from "../../../hooks/forms/useForm";
import { useClothingText } from "../../../translations/clothing";

const draftsSchema = z.array(optionDraftSchema).min(1).max(CLOTHING_LIMITS.optionsPerItem);

const itemFormSchema = newItemSchema.extend({
  garment: garmentSchema,
  sizes: draftsSchema,
  colours: draftsSchema,
});
export type ItemValues = z.input<typeof itemFormSchema>;

export function useItemForm(start: Partial<ItemValues>) {
  const t = useClothingText();
  const form = useForm(itemFormSchema, start, {
    explain({ code, path: [field] }) {
      if (code !== "too_small") return undefined;
      if (field === "sizes") return t("item.needsOne.size");
      return field === "colours" ? t("item.needsOne.colour") : undefined;
    },
  });
  // Unlike a text box, these two are not scrolled to, so the button repeats their errors.
  const { colours, sizes } = form.formState.errors;
  return { ...form, errorText: form.errorText ?? colours?.message ?? sizes?.message };
}

export type ItemForm = ReturnType<typeof useItemForm>;
