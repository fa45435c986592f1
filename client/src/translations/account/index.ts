import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useAccountText = defineTexts("account", { en, de });
