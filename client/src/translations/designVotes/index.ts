import { defineTexts } from "../defineTexts";
import { de } from "./de";
import { en } from "./en";

export const useDesignVotesText = defineTexts("designVotes", { en, de });
