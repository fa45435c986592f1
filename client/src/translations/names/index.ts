import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useNamesText = defineTexts("names", { en, de });
