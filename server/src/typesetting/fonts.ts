import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { create, type Font } from "fontkit";

const { resolve } = createRequire(import.meta.url);

export interface Typeface {
  /** Tried in this order. */
  files: string[];
  /** Of the fonts that stand in for scripts which these files lack. */
  fallbackWeight: number;
}

const notoSans = (name: string): Typeface => ({
  files: [resolve(`@expo-google-fonts/noto-sans/${name}/NotoSans_${name}.ttf`)],
  fallbackWeight: 400,
});

/** For documents. */
export const NOTO_SANS = { regular: notoSans("400Regular"), bold: notoSans("700Bold") };

/** A face from a Fontsource package, which has a file for each of its scripts. */
export function displayFace(family: string, cut = "400-normal"): Typeface {
  const ending = `-${cut}.woff2`;
  const latin = resolve(`@fontsource/${family}/files/${family}-latin${ending}`);
  const folder = dirname(latin);
  const others = readdirSync(folder).filter((name) => name.endsWith(ending));
  const files = [latin, ...others.sort().map((name) => join(folder, name))];
  return { files: [...new Set(files), ...NOTO_SANS.bold.files], fallbackWeight: 600 };
}

/** For what Noto Sans lacks. Each package comes in slices, and only those needed are opened. */
const FAMILIES = [
  "noto-sans-arabic",
  "noto-sans-hebrew",
  "noto-sans-armenian",
  "noto-sans-georgian",
  "noto-sans-devanagari",
  "noto-sans-bengali",
  "noto-sans-tamil",
  "noto-sans-khmer",
  "noto-sans-thai",
  "noto-emoji",
  "noto-sans-sc",
  "noto-sans-kr",
];

/** Coarse, but it has a shape for nearly every character in use. */
const LAST_RESORT = "@fontsource/unifontex/files/unifontex-latin-400-normal.woff";

interface Slice {
  file: string;
  ranges: number[][];
}

function slicesOf(family: string): Slice[] {
  const folder = `@fontsource-variable/${family}`;
  const index = JSON.parse(readFileSync(resolve(`${folder}/unicode.json`), "utf8"));
  return Object.entries(index as Record<string, string>)
    .filter(([name]) => !/latin|cyrillic|greek|vietnamese/.test(name))
    .map(([name, ranges]) => ({
      file: resolve(`${folder}/files/${family}-${name.replace(/[[\]]/g, "")}-wght-normal.woff2`),
      ranges: ranges.split(",").map((range) => range.match(/[\da-f]+/gi)!.map(fromHex)),
    }));
}

const fromHex = (digits: string) => parseInt(digits, 16);

let slices: Slice[] | undefined;
const opened = new Map<string, Font>();

function open(file: string, weight?: number): Font {
  const key = `${file} ${weight}`;
  let font = opened.get(key);
  if (!font) {
    font = create(readFileSync(file)) as Font;
    if (weight) font = font.getVariation({ wght: weight });
    opened.set(key, font);
  }
  return font;
}

export const mainFont = ({ files }: Typeface): Font => open(files[0]!);

function* candidates(first: number, { files, fallbackWeight }: Typeface): Generator<Font> {
  for (const file of files) yield open(file);
  for (const { file, ranges } of (slices ??= FAMILIES.flatMap(slicesOf))) {
    if (ranges.some(([from = 0, to = from]) => from <= first && first <= to)) {
      yield open(file, fallbackWeight);
    }
  }
  yield open(resolve(LAST_RESORT));
}

export const hasAll = (font: Font, codePoints: readonly number[]): boolean =>
  codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint));

/** The first font that has all of these characters. */
export function fontFor(codePoints: readonly number[], face: Typeface): Font | undefined {
  for (const font of candidates(codePoints[0] ?? 0, face)) {
    if (hasAll(font, codePoints)) return font;
  }
}
