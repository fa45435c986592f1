import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useKitText = defineTexts("kit", { en, de });
