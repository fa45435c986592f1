import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useIdeasText = defineTexts("ideas", { en, de });
