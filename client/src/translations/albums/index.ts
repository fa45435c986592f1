import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useAlbumsText = defineTexts("albums", { en, de });
