import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { Order } from "@yearbook/common/schemas/orders";
import { useMoney } from "../../hooks/account/useMoney";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useDateLocale } from "../../translations/dateLocale";
import { currentLanguage, useLanguage } from "../../translations/i18n";

/** Money in the person's language, and times on the class's wall clock. */
export function useFormats() {
  const language = useLanguage();
  const locale = useDateLocale();
  const { timeZone } = useCurrentClass();
  const money = useMoney();
  return {
    money,
    /** Empty for none. */
    surcharge: (cents?: number) => (cents ? `+${money(cents)}` : ""),
    measurement: (text: string) => (language === "de" ? text.replaceAll(".", ",") : text),
    when: (instant: string, style?: Parameters<typeof formatInstant>[3]) =>
      formatInstant(instant, timeZone, locale, style),
  };
}

/** "2 × M, Navy, “Lenchen”", with the item's name before the size if one is given. */
export function describeOrder(
  order: Pick<Order, "quantity" | "size" | "colour"> & { personalText?: string | null },
  itemName?: string,
) {
  const { quantity, size, colour, personalText } = order;
  const parts = [itemName, size, colour, personalText && quoted(personalText)];
  return `${quantity} × ${parts.filter(Boolean).join(", ")}`;
}

const quoted = (text: string) => (currentLanguage() === "de" ? `„${text}“` : `“${text}”`);
