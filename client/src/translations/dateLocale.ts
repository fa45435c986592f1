import { englishIn, type DateLocale } from "@yearbook/common/rules/timeZones";
import { deviceRegion } from "../services/device/deviceLanguages";
import { useLanguage } from "./i18n";

let english: DateLocale | undefined;

/** For `formatInstant`. English dates are written as the device's region writes them. */
export const useDateLocale = (): DateLocale =>
  useLanguage() === "de" ? "de" : (english ??= englishIn(deviceRegion()));
