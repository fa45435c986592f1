import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const usePrinterText = defineTexts("printer", { en, de });
