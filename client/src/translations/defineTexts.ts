import type { Language } from "@yearbook/common/schemas/basics";
import type { FlatNamespace, TFunction } from "i18next";
import { i18n, useLanguage } from "./i18n";

/** The keys of the English texts, no more and no fewer, with any wording. */
export type Translated<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translated<Texts[Key]>;
};

/** Registers a feature's texts when its chunk loads, and gives the hook that reads them. */
export function defineTexts<Name extends FlatNamespace>(
  name: Name,
  texts: Record<Language, object>,
): () => TFunction<Name> {
  for (const [language, bundle] of Object.entries(texts)) {
    i18n.addResourceBundle(language, name, bundle);
  }
  const readerIn = (language: Language) =>
    i18n.getFixedT<FlatNamespace>(language, name) as unknown as TFunction<Name>;
  const readers = { en: readerIn("en"), de: readerIn("de") };
  return function useTexts() {
    return readers[useLanguage()];
  };
}
