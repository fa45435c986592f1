import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useAboutText = defineTexts("about", { en, de });
