import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useForumText = defineTexts("forum", { en, de });
