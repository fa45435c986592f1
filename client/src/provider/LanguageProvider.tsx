import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { LanguageContext, currentLanguage } from "../translations/i18n";

/** The one subscription to i18next: `useTranslation` is too costly to mount in every row. */
export function LanguageProvider({ children }: PropsWithChildren) {
  useTranslation();
  return <LanguageContext value={currentLanguage()}>{children}</LanguageContext>;
}
