import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useTextsText = defineTexts("texts", { en, de });
