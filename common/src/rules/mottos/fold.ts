const PLAIN_LETTERS: Record<string, string> = { ß: "ss", æ: "a", œ: "o", ø: "o", ł: "l", ı: "i" };

/** Lower case without accents, with one space wherever something other than a letter or digit was. */
export const foldWords = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, "")
    .replace(/[ßæœøłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    // "ü", "ue" and "u" must meet, and only the shortest spelling can be reached from all three.
    .replace(/([aou])e+/g, "$1")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();

/** What searching and comparing see: "Über Lebende", "ueberlebende" and "uberlebende" are one. */
export const foldText = (text: string): string => foldWords(text).replaceAll(" ", "");

/**
 * Equal for the same text in another case or spacing, or with the quotes and dashes that a phone's
 * keyboard puts in. Unlike folding, it keeps "schön" from "schon".
 */
export const sameTextKey = (text: string): string =>
  text
    .normalize("NFKC")
    .toUpperCase()
    .toLowerCase()
    .replaceAll("ß", "ss")
    .replace(/[‘’‚`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015]/g, "-")
    .replace(/\s+/g, "");
