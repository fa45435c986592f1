const LETTERS = /^(?:(\d)x|(x*))([sl])$/;
const WORDS = { small: "s", medium: "m", large: "l", extra: "x" } as Record<string, string>;

const compact = (name: string) => name.toLowerCase().replace(/[\s-]/g, "");

/** 0 for M, 1 for L, 3 for both XXL and 2XL, negative below M. Null for any other size. */
export function standardRank(name: string): number | null {
  const letters = compact(name).replace(/small|medium|large|extra/g, (word) => WORDS[word] ?? "");
  if (letters === "m") return 0;
  const [, digit, crosses = "", end] = LETTERS.exec(letters) ?? [];
  if (!end) return null;
  return (1 + Number(digit ?? crosses.length)) * (end === "l" ? 1 : -1);
}

/** "xl" becomes "XL". Words, and sizes of other systems, stay as typed. */
export function spellSize(name: string): string {
  const letters = compact(name);
  return letters === "m" || LETTERS.test(letters) ? letters.toUpperCase() : name;
}

/** Standard sizes from small to large, then the others as given. */
export function sortSizes<Size extends { name: string }>(sizes: readonly Size[]): Size[] {
  const rank = ({ name }: Size) => standardRank(name) ?? Number.MAX_SAFE_INTEGER;
  return [...sizes].sort((a, b) => rank(a) - rank(b));
}

export const SIZE_PRESETS = {
  adults: ["XS", "S", "M", "L", "XL", "XXL", "3XL", "4XL", "5XL"],
  children: ["104", "116", "128", "140", "152", "164"],
};
