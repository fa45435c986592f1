import type { Font } from "fontkit";
import * as harfBuzz from "harfbuzzjs";

/** Whole letters from left to right: nothing to attach, reorder or hide. */
const SIMPLE = /^[ -~\u00a0-\u00ac\u00ae-\u024f\u0386-\u047f\u1e00-\u1eff\u2010-\u2027€−]*$/;

// Noto would draw "ị" as "i" and a dot, and a PDF knows only one meaning for the shape "i".
const FEATURES = [new harfBuzz.Feature("ccmp", 0)];

const word = new harfBuzz.Buffer();

/** What PDFKit reads of fontkit's `GlyphRun`. It scales the positions before it asks the width. */
class ShapedWord {
  constructor(
    readonly glyphs: { id: number; advanceWidth: number; codePoints: number[] }[],
    readonly positions: harfBuzz.GlyphPosition[],
  ) {}

  get advanceWidth(): number {
    return this.positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
  }
}

/** The same font, with simple words laid out by HarfBuzz: fontkit takes over ten times as long. */
export function withQuickLayout(font: Font, file: Buffer): Font {
  const shaper = new harfBuzz.Font(new harfBuzz.Face(new harfBuzz.Blob(file)));

  function layout(text: string) {
    if (!SIMPLE.test(text)) return font.layout(text);
    word.reset();
    word.addText(text);
    word.guessSegmentProperties();
    harfBuzz.shape(shaper, word, FEATURES);
    const glyphs = word.getGlyphInfos().map(({ codepoint: id, cluster }, at, all) => {
      const codePoints = [];
      const end = all[at + 1]?.cluster ?? text.length;
      for (let index = cluster; index < end; index++) codePoints.push(text.charCodeAt(index));
      return { id, advanceWidth: shaper.glyphHAdvance(id), codePoints };
    });
    return new ShapedWord(glyphs, word.getGlyphPositions());
  }

  return Object.create(font, { layout: { value: layout } });
}
