import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {};
