import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useRoundsText = defineTexts("rounds", { en, de });
