import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useProfilesText = defineTexts("profiles", { en, de });
