import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useSponsorsText = defineTexts("sponsors", { en, de });
