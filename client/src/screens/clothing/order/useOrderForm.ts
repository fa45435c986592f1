import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { unitPriceFor } from "@yearbook/common/rules/clothing/price";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import { orderChoiceSchema, type Order } from "@yearbook/common/schemas/orders";
import { z } from "zod";
import { useForm } from "../../../hooks/forms/useForm";
import { useClothingText } from "../../../translations/clothing";

const available = (options: ItemOption[]) => options.filter(({ unavailable }) => !unavailable);

/** The form holds an option's id, which outlasts a rename; the request takes its name. */
function optionName(options: ItemOption[], text: string) {
  const names = new Map(available(options).map(({ id, name }) => [id, name]));
  return z
    .string()
    .refine((id) => names.has(id), { params: { text } })
    .transform((id) => names.get(id) ?? "");
}

/** A new order starts in the first colour, and with no size unless there is only one. */
export function useOrderForm(item: ClothingItem, order?: Order) {
  const t = useClothingText();
  const sizes = available(item.sizeOptions);
  const schema = z.object({
    size: optionName(item.sizeOptions, t("order.chooseSize")),
    colour: optionName(item.colourOptions, t("order.chooseColour")),
    quantity: orderChoiceSchema.shape.quantity,
  });
  const form = useForm(
    schema,
    {
      size: order?.sizeId ?? (sizes.length === 1 ? sizes[0]?.id : undefined) ?? "",
      colour: order?.colourId ?? available(item.colourOptions)[0]?.id ?? "",
      quantity: order?.quantity ?? 1,
    },
    { guard: false },
  );
  const maxQuantity = item.withdrawn && order ? order.quantity : CLOTHING_LIMITS.piecesPerOrder;
  const { size, colour } = form.formState.errors;
  // Shown by the button too, as the field may be below the fold.
  const missing = size?.message ?? colour?.message;
  const unitPriceCents = unitPriceFor(item, { ...order, sizeId: form.watch("size") });
  const sumCents = form.watch("quantity") * unitPriceCents;
  return { ...form, maxQuantity, missing, unitPriceCents, sumCents };
}

export type OrderForm = ReturnType<typeof useOrderForm>;
