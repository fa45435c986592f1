import { formatMoney, type Currency } from "@yearbook/common/rules/money";
import { useLanguage } from "../../translations/i18n";
import { useSession } from "./useSession";

/** Euros for a class that the device stored before classes had a currency. */
export const useCurrency = (): Currency => useSession().schoolClass?.currency ?? "EUR";

/** Spells cents in the class's currency and the person's language. */
export function useMoney() {
  const currency = useCurrency();
  const language = useLanguage();
  return (cents: number) => formatMoney(cents, currency, language);
}
