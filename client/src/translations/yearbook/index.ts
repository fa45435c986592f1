import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useYearbookText = defineTexts("yearbook", { en, de });
