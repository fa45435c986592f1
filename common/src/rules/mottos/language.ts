import type { Language } from "../../schemas/basics";

const GERMAN = /ABI|\bAbi(?!l|d)|[äöüÄÖÜß]|\b(?:[Dd](?:er|as)|[Ww]ir|und|uns|ist|nicht|eine?)\b/;

/** For an entry that names no language. */
export const likelyLanguage = (title: string, description: string): Language =>
  GERMAN.test(`${title} ${description}`) ? "de" : "en";
