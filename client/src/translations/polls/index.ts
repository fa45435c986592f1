import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const usePollsText = defineTexts("polls", { en, de });
