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

/** Printers also write 2XL as "2X". */
const rankOfWord = (word: string) => standardRank(word.replace(/^(\d)x$/, "$1xl"));

/** "YM" is a youth's M, "LS" a ladies' S. */
const CUT_AND_SIZE = /^([ykwl])(\dx[sl]|x*[sl]|m)$/;

/** The letters of "Women XS/S (34)": its cut is "women", and it lies between XS and S. */
function lettersIn(name: string): { cut: string; rank: number } | null {
  const words = name
    .toLowerCase()
    .replace(/\(.*?\)|['’]s\b/g, " ")
    .replace(/\b(extra|\d?x+)[\s-]+(?=(extra|small|large)\b)/g, "$1")
    .split(/[\s/,.:–-]+/)
    .flatMap((word) => CUT_AND_SIZE.exec(word)?.slice(1) ?? word);
  const isJoined = CUT_AND_SIZE.test(name.toLowerCase().split(/[\s/(]/)[0] ?? "");
  const cut = new Set(isJoined ? words.slice(0, 1) : []);
  const ranks: number[] = [];
  for (const word of words) {
    const rank = cut.has(word) ? null : rankOfWord(word);
    if (rank !== null) ranks.push(rank);
    else if (!/^(\d*(cm|in|")?)$/.test(word)) cut.add(word);
  }
  if (ranks.length === 0) return null;
  return { cut: [...cut].join(" "), rank: (Math.min(...ranks) + Math.max(...ranks)) / 2 };
}

/** Whether this reads as a size: "XL", "Women S", "128", "9-11 years". */
export const looksLikeSize = (name: string): boolean =>
  lettersIn(name) !== null || /^\d{1,3}\b/.test(name);

/** Numbers can be compared only where all are written alike, as in "140, 128" or "9-11, 7-8". */
function sortNumbered<Size extends { name: string }>(sizes: Size[]): Size[] {
  const patterns = new Set(sizes.map(({ name }) => name.toLowerCase().replace(/\d+/g, "#")));
  const number = ({ name }: Size) => Number(/\d+/.exec(name)?.[0] ?? 0);
  return patterns.size === 1 ? sizes.sort((a, b) => number(a) - number(b)) : sizes;
}

/** Lettered sizes from small to large, the plain cut first and the others as given; then the rest. */
export function sortSizes<Size extends { name: string }>(sizes: readonly Size[]): Size[] {
  const lettered = sizes.flatMap((size) => {
    const letters = standardRank(size.name);
    const place = letters === null ? lettersIn(size.name) : { cut: "", rank: letters };
    return place ? [{ size, ...place }] : [];
  });
  const cuts = ["", ...lettered.map(({ cut }) => cut)];
  const sorted = lettered
    .sort((a, b) => cuts.indexOf(a.cut) - cuts.indexOf(b.cut) || a.rank - b.rank)
    .map(({ size }) => size);
  return [...sorted, ...sortNumbered(sizes.filter((size) => !sorted.includes(size)))];
}

export const SIZE_PRESETS = {
  adults: ["XS", "S", "M", "L", "XL", "XXL", "3XL", "4XL", "5XL"],
  children: ["104", "116", "128", "140", "152", "164"],
};
