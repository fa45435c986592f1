import { appearanceStore, languageStore } from "../services/preferences";
import { useStore } from "./useStore";

export const useAppearance = () => useStore(appearanceStore);
export const chooseAppearance = appearanceStore.save;

export const useLanguageChoice = () => useStore(languageStore);
export const chooseLanguage = languageStore.save;
