import { formatInstant } from "@yearbook/common/rules/timeZones";
import type { Order } from "@yearbook/common/schemas/orders";
import { useMoney } from "../../hooks/account/useMoney";
import { useCurrentClass } from "../../hooks/account/useSession";
import { useLanguage } from "../../translations/i18n";

/** Money in the person's language, and times on the class's wall clock. */
export function useFormats() {
  const language = useLanguage();
  const { timeZone } = useCurrentClass();
  return {
    money: useMoney(),
    when: (instant: string, style?: Parameters<typeof formatInstant>[3]) =>
      formatInstant(instant, timeZone, language, style),
  };
}

/** "2 × M, Navy", with the item's name before the size if one is given. */
export const describeOrder = (
  { quantity, size, colour }: Pick<Order, "quantity" | "size" | "colour">,
  itemName?: string,
) => `${quantity} × ${[itemName, size, colour].filter(Boolean).join(", ")}`;
