import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useMottosText = defineTexts("mottos", { en, de });
