import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useClothingText = defineTexts("clothing", { en, de });
