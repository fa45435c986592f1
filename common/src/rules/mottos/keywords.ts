import { sameTextKey } from "./fold";
import { TAG_SEPARATOR } from "./themes";

/** Keywords as a person lists them in one field or cell. */
export const parseKeywords = (text: string): string[] =>
  text
    .split(TAG_SEPARATOR)
    .map((keyword) => keyword.trim())
    .filter(Boolean);

/** Keeps the first spelling of each keyword. */
export function distinctKeywords(keywords: readonly string[]): string[] {
  const keys = keywords.map(sameTextKey);
  return keywords.filter((keyword, at) => keys.indexOf(sameTextKey(keyword)) === at);
}
