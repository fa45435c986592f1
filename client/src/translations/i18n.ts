import type { Language } from "@yearbook/common/schemas/basics";
import { createInstance } from "i18next";
import { createContext, useContext } from "react";
import { initReactI18next } from "react-i18next";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: {},
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export const currentLanguage = (): Language => (i18n.language === "de" ? "de" : "en");

export const LanguageContext = createContext<Language>("en");

export const useLanguage = () => useContext(LanguageContext);
