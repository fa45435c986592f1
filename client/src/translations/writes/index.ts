import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useWritesText = defineTexts("writes", { en, de });
