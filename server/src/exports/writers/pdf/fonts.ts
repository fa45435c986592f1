import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create, type Font } from "fontkit";
import { withQuickLayout } from "./shaping";

export type Weight = "regular" | "bold";

const { resolve } = createRequire(import.meta.url);

const MAIN_FILES = {
  regular: "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf",
  bold: "@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf",
};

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
      file: `${folder}/files/${family}-${name.replace(/[[\]]/g, "")}-wght-normal.woff2`,
      ranges: ranges.split(",").map((range) => range.match(/[\da-f]+/gi)!.map(fromHex)),
    }));
}

const fromHex = (digits: string) => parseInt(digits, 16);

let slices: Slice[] | undefined;
const opened = new Map<string, Font>();

function open(file: string): Font {
  let font = opened.get(file);
  if (!font) {
    const bytes = readFileSync(resolve(file));
    font = create(bytes) as Font;
    if (Object.values(MAIN_FILES).includes(file)) font = withQuickLayout(font, bytes);
    const sliceName = /([^/]+)-wght/.exec(file)?.[1];
    if (sliceName) {
      font = font.getVariation({ wght: 400 });
      // The slices of a family share one name, and PDFKit takes equally named fonts for the same.
      Object.defineProperty(font, "postscriptName", { value: sliceName });
    }
    opened.set(file, font);
  }
  return font;
}

export const mainFont = (weight: Weight): Font => open(MAIN_FILES[weight]);

function* candidates(first: number, weight: Weight): Generator<Font> {
  yield mainFont(weight);
  for (const { file, ranges } of (slices ??= FAMILIES.flatMap(slicesOf))) {
    if (ranges.some(([from = 0, to = from]) => from <= first && first <= to)) {
      yield open(file);
    }
  }
  yield open(LAST_RESORT);
}

/** The first font that has all of these characters. */
export function fontFor(codePoints: readonly number[], weight: Weight): Font | undefined {
  for (const font of candidates(codePoints[0] ?? 0, weight)) {
    if (codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint))) return font;
  }
}
