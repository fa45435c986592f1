import { formatInstant } from "@yearbook/common/rules/timeZones";
import { useDateLocale } from "../../translations/dateLocale";
import { useCurrentClass } from "./useSession";

/** Gives an instant as day and time on the class's wall clock. */
export function useClassTime() {
  const locale = useDateLocale();
  const { timeZone } = useCurrentClass();
  return (instant: string) => formatInstant(instant, timeZone, locale, "short");
}
