import type { Language } from "@yearbook/common/schemas/basics";
import {
  appearanceStore,
  hiddenStepsStore,
  languageStore,
  resolveLanguage,
  type LanguageChoice,
} from "../../services/storage/preferences";
import { useStore } from "./useStore";

export const useAppearance = () => useStore(appearanceStore);
export const chooseAppearance = appearanceStore.save;

export const useAreStepsHidden = (classId: string) => useStore(hiddenStepsStore).includes(classId);
export const hideSteps = (classId: string) =>
  hiddenStepsStore.save([...hiddenStepsStore.get(), classId]);

export const useLanguageChoice = () => useStore(languageStore);

/** Resolves to the language that the choice means on this device. */
export async function chooseLanguage(choice: LanguageChoice): Promise<Language> {
  await languageStore.save(choice);
  return resolveLanguage(choice);
}
