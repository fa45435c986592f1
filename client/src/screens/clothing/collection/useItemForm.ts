import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import {
  centsSchema,
  garmentSchema,
  newItemSchema,
  optionDraftSchema,
} from "@yearbook/common/schemas/clothing";
import { z } from "zod";
import { useMoney } from "../../../hooks/account/useMoney";
import { useCollection } from "../../../hooks/clothing/useCollection";
import { useEditForm } from "../../../hooks/forms/useEditForm";
import { useClothingText } from "../../../translations/clothing";
import { useQuoteWording } from "./useQuoteWording";

const listOf = <Draft extends z.ZodType>(draft: Draft) =>
  z.array(draft).min(1).max(CLOTHING_LIMITS.optionsPerItem);

const itemFormSchema = newItemSchema.extend({
  garment: garmentSchema,
  // The server would keep a surcharge that is left out.
  sizes: listOf(optionDraftSchema.extend({ surchargeCents: centsSchema.default(0) })),
  colours: listOf(optionDraftSchema),
});
export type ItemValues = z.input<typeof itemFormSchema>;

export function useItemForm<Saved extends object>(
  item: Saved,
  valuesOf: (item: Saved) => Partial<ItemValues>,
  { itemId, roundId }: { itemId?: string; roundId?: string } = {},
) {
  const t = useClothingText();
  const money = useMoney();
  const wording = useQuoteWording();
  const others = useCollection(roundId).data?.filter(({ id }) => id !== itemId) ?? [];
  const namesOf = (ids?: string[]) =>
    others.flatMap(({ id, name }) => (ids?.includes(id) ? name : [])).join(", ");
  const form = useEditForm(itemFormSchema, item, {
    valuesOf,
    fields: {
      name: t("item.name"),
      garment: { label: t("item.garment"), show: (garment) => t(`garments.${garment}`) },
      priceCents: { label: t("item.price"), show: money },
      colours: t("colours"),
      sizes: { label: t("sizes"), show: wording.sizes },
      fitNote: t("item.fitNote"),
      minimum: t("item.minimum"),
      sharesMinimumWith: { label: t("item.sharesMinimum"), show: namesOf },
      sizeTable: { label: t("sizeTable.title"), show: wording.sizeTable },
      personalText: { label: t("personalText.title"), show: wording.personalText },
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
  return { ...form, others, errorText: form.errorText ?? colours?.message ?? sizes?.message };
}

export type ItemForm = Omit<ReturnType<typeof useItemForm>, "submit">;
