import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useReportsText = defineTexts("reports", { en, de });
