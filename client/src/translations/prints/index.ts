import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const usePrintsText = defineTexts("prints", { en, de });
