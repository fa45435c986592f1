import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { printedLength } from "@yearbook/common/rules/clothing/personalText";
import { orderSumFor, unitPriceFor } from "@yearbook/common/rules/clothing/price";
import { cleanLine } from "@yearbook/common/rules/text";
import type { ClothingItem, ItemOption } from "@yearbook/common/schemas/clothing";
import { orderChoiceSchema, type Order } from "@yearbook/common/schemas/orders";
import { z } from "zod";
import type { Write } from "../../../hooks/api/useWrites";
import { useEditForm } from "../../../hooks/forms/useEditForm";
import { useLeaveGuard } from "../../../hooks/forms/useLeaveGuard";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { available } from "../offer";

type Choice = Pick<Order, "sizeId" | "colourId" | "quantity" | "personalText">;

/** The form holds an option's id, which outlasts a rename; the request takes its name. */
function optionName(options: ItemOption[], text: string) {
  const names = new Map(available(options).map(({ id, name }) => [id, name]));
  return z
    .string()
    .refine((id) => names.has(id), { params: { text } })
    .transform((id) => names.get(id) ?? "");
}

const nameIn = (options: ItemOption[]) => (optionId: string) =>
  options.find(({ id }) => id === optionId)?.name ?? "";

/** A new order starts in the first colour, and with no size unless there is only one. */
export function firstChoice(item: ClothingItem): Choice {
  const [size, another] = available(item.sizeOptions);
  return {
    sizeId: size && !another ? size.id : "",
    colourId: available(item.colourOptions)[0]?.id ?? "",
    quantity: 1,
    personalText: null,
  };
}

export function useOrderForm(item: ClothingItem, order: Choice, isOpen: boolean) {
  const t = useClothingText();
  const kit = useKitText();
  const limit = item.personalText?.maxLength ?? 0;
  // The item may have stopped taking a text since one was typed.
  const printed = (typed: string) => (item.personalText ? cleanLine(typed) : "");
  const schema = z.object({
    size: optionName(item.sizeOptions, t("order.chooseSize")),
    colour: optionName(item.colourOptions, t("order.chooseColour")),
    quantity: orderChoiceSchema.shape.quantity,
    personalText: z
      .string()
      .transform(printed)
      .refine((text) => printedLength(text) <= limit, {
        params: { text: kit("form.tooLong", { limit: String(limit) }) },
      }),
  });
  const form = useEditForm(schema, order, {
    guard: false,
    valuesOf: ({ sizeId, colourId, quantity, personalText }) => ({
      size: sizeId,
      colour: colourId,
      quantity,
      personalText: personalText ?? "",
    }),
    fields: {
      size: { label: t("size"), show: nameIn(item.sizeOptions) },
      colour: { label: t("colour"), show: nameIn(item.colourOptions) },
      quantity: { label: t("quantity"), show: String },
      personalText: item.personalText?.label,
    },
  });
  const { errors, dirtyFields } = form.formState;
  // A tapped size is no loss, but a typed text is.
  useLeaveGuard(() => isOpen && !!dirtyFields.personalText && !form.isSubmitting);

  const choiceOf = ({ size, colour, quantity, personalText }: z.input<typeof schema>) => ({
    sizeId: size,
    colourId: colour,
    quantity,
    personalText: printed(personalText),
  });
  const shown = choiceOf(form.watch());
  const maxQuantity = item.withdrawn ? order.quantity : CLOTHING_LIMITS.piecesPerOrder;
  return {
    ...form,
    fieldProps: { item, control: form.control, maxQuantity, ...shown },
    // Shown by the button too, as the field may be below the fold.
    missing: errors.size?.message ?? errors.colour?.message,
    sumCents: orderSumFor(item, shown),
    /** Of the fields as they are now, which a save may have merged with another's change. */
    unitPriceCents: () => unitPriceFor(item, choiceOf(form.getValues())),
  };
}

export type OrderForm = ReturnType<typeof useOrderForm>;

export type OrderFieldProps = OrderForm["fieldProps"] & {
  /** While an order is unconfirmed, its choices must stay what was sent. */
  isFrozen: boolean;
};

/** The form locks at the tap, and stays so until it is known what became of the order. */
export const awaitsOutcome = (form: OrderForm, writes: readonly Write[]) =>
  form.isSubmitting || writes.some(({ status }) => status !== "failed");
