import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useExportsText = defineTexts("exports", { en, de });
