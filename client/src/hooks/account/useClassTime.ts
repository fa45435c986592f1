import { formatInstant } from "@yearbook/common/rules/timeZones";
import { useLanguage } from "../../translations/i18n";
import { useCurrentClass } from "./useSession";

/** Gives an instant as day and time on the class's wall clock. */
export function useClassTime() {
  const language = useLanguage();
  const { timeZone } = useCurrentClass();
  return (instant: string) => formatInstant(instant, timeZone, language, "short");
}
