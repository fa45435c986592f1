import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { garmentSchema, newItemSchema, optionDraftSchema } from "@yearbook/common/schemas/clothing";
import { z } from "zod";
import { useMoney } from "../../../hooks/account/useMoney";
import { useEditForm } from "../../../hooks/forms/useEditForm";
import { useClothingText } from "../../../translations/clothing";

const draftsSchema = z.array(optionDraftSchema).min(1).max(CLOTHING_LIMITS.optionsPerItem);

const itemFormSchema = newItemSchema.extend({
  garment: garmentSchema,
  sizes: draftsSchema,
  colours: draftsSchema,
});
export type ItemValues = z.input<typeof itemFormSchema>;

export function useItemForm<Saved extends object>(
  item: Saved,
  valuesOf: (item: Saved) => Partial<ItemValues>,
) {
  const t = useClothingText();
  const money = useMoney();
  const form = useEditForm(itemFormSchema, item, {
    valuesOf,
    fields: {
      name: t("item.name"),
      garment: { label: t("item.garment"), show: (garment) => t(`garments.${garment}`) },
      priceCents: { label: t("item.price"), show: money },
      colours: t("colours"),
      sizes: t("sizes"),
      fitNote: t("item.fitNote"),
      minimum: t("item.minimum"),
      articleNumber: t("item.articleNumber"),
      printNote: t("item.printNote"),
    },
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

export type ItemForm = Omit<ReturnType<typeof useItemForm>, "submit">;
