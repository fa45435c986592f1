import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useSamplesText = defineTexts("samples", { en, de });
