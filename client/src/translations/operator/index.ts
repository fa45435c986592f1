import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useOperatorText = defineTexts("operator", { en, de });
