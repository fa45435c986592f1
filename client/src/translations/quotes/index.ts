import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useQuotesText = defineTexts("quotes", { en, de });
