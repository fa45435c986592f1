import type { newItemSchema, OptionDraft } from "@yearbook/common/schemas/clothing";
import type { z } from "zod";
import { useClothingText } from "../../../translations/clothing";
import { useFormats } from "../useFormats";

type Item = z.input<typeof newItemSchema>;

/** An item's sizes, surcharges, size table and personal text, each in a line. */
export function useQuoteWording() {
  const t = useClothingText();
  const { surcharge } = useFormats();
  const priced = (sizes: OptionDraft[]) =>
    sizes
      .map(({ name, surchargeCents: cents }) => (cents ? `${name}\u00a0${surcharge(cents)}` : name))
      .join(", ");
  return {
    sizes: priced,
    surcharges: (sizes: OptionDraft[]) =>
      priced(sizes.filter(({ surchargeCents }) => surchargeCents)) || t("surcharges.none"),
    sizeTable: (table: Item["sizeTable"]) =>
      table ? table.rows.map(({ size }) => size).join(", ") : t("sizeTable.none"),
    personalText: (offer: Item["personalText"]) =>
      offer
        ? [
            offer.label,
            t("personalText.upTo", { count: offer.maxLength }),
            surcharge(offer.surchargeCents),
          ]
            .filter(Boolean)
            .join(" · ")
        : t("personalText.none"),
  };
}
