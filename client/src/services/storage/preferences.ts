import { LANGUAGES, type Language } from "@yearbook/common/schemas/basics";
import { deviceLanguages } from "../device/deviceLanguages";
import { createSavedStore } from "./store";

type AppearanceChoice = "system" | "light" | "dark";
export type LanguageChoice = "system" | Language;

export const appearanceStore = createSavedStore<AppearanceChoice>("appearance", "system");
export const languageStore = createSavedStore<LanguageChoice>("language", "system");

/** The classes whose first steps their organiser has hidden on this device. */
export const hiddenStepsStore = createSavedStore<string[]>("hiddenSteps", []);

export function resolveLanguage(choice: LanguageChoice): Language {
  if (choice !== "system") return choice;
  const spoken = deviceLanguages().map((code) => LANGUAGES.find((ours) => ours === code));
  return spoken.find(Boolean) ?? "en";
}
