import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useBroadcastsText = defineTexts("broadcasts", { en, de });
